import { validateSpecialDayDraft } from './specialDayDraft';

const draft = { label: 'Birthday', month: 3, window: 'unknown', headsUp: true };

test.each([
  ['labelMissing', { label: '  ' }],
  ['labelTooLong', { label: 'a'.repeat(61) }],
  ['monthMissing', { month: null }],
])('reports %s', (errorCode, changes) => {
  expect(validateSpecialDayDraft({ ...draft, ...changes })).toEqual({ errorCode });
});

test('trims the label', () => {
  expect(validateSpecialDayDraft({ ...draft, label: ' Birthday ' })).toEqual({ input: draft });
});

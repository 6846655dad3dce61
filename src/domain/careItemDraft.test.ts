import { validateCareItemDraft } from './careItemDraft';

const input = { category: 'like', partnerWords: 'Tea', topics: [], heardOn: null, note: 'Green' };
const draft = { ...input, isWithoutTopic: false };

test.each([
  ['categoryMissing', { category: null }],
  ['wordsMissing', { partnerWords: ' \n' }],
  ['wordsTooLong', { partnerWords: 'a'.repeat(281) }],
  ['topicsMissing', { category: 'boundary' }],
  ['noteTooLong', { note: 'a'.repeat(281) }],
])('reports %s', (errorCode, changes) => {
  expect(validateCareItemDraft({ ...draft, ...changes })).toEqual({ errorCode });
});

test('accepts words of 280 multi-code-point graphemes', () => {
  const partnerWords = '👩‍❤️‍👨'.repeat(280);

  expect(validateCareItemDraft({ ...draft, partnerWords }).errorCode).toBeUndefined();
});

test('trims the words and the note', () => {
  const paddedDraft = { ...draft, partnerWords: ' Tea\n', note: ' Green ' };

  expect(validateCareItemDraft(paddedDraft)).toEqual({ input });
});

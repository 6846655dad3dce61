import { screen } from '@testing-library/react-native';
import { createDoneRecord, createMission, splitRecords } from '../support/factories';
import { getDayButtons, openProgress } from '../support/progressFlows';
import { advanceTimers, renderApp } from '../support/renderApp';

test.each([
  ['US', 'Jan 10 – Jan 16', 0],
  ['DE', 'Jan 4 – Jan 10', 6],
  ['EG', 'Jan 9 – Jan 15', 1],
])('in region %s, Sunday 10 January is in the week %s', async (regionCode, dates, dayIndex) => {
  await openProgress([createDoneRecord({ date: '2027-01-10' })], {
    regionCode,
    now: '2027-01-10T09:00:00Z',
  });

  expect(screen.getByText(dates)).toBeOnTheScreen();
  expect(getDayButtons()[dayIndex]).toHaveAccessibleName(/^Sunday, 1 small act/);
});

test('in Arabic, the bars are drawn from the last day to the first', async () => {
  const records = ['2027-01-04', '2027-01-05'].map((date) => createDoneRecord({ date }));
  const { user } = await renderApp({ ...splitRecords(records), languageTags: ['ar'] });

  await user.press(screen.getAllByRole('tab').at(-1));
  await advanceTimers();

  const bars = screen.getAllByTestId(/^bar-/, { includeHiddenElements: true });
  expect(bars.map(({ props }) => props.testID)).toEqual(['bar-2027-01-05', 'bar-2027-01-04']);
});

test('the chart has seven labels, each with weekday and result', async () => {
  await openProgress(
    [
      createDoneRecord({ date: '2027-01-03', kind: 'care' }),
      createDoneRecord({ date: '2027-01-04', kind: 'repair', outcome: 'mixed' }),
      createDoneRecord({ date: '2027-01-05', outcome: 'not_done' }),
      { mission: createMission({ date: '2027-01-06', status: 'skipped' }), checkIn: null },
    ],
    { now: '2027-01-08T09:00:00Z' },
  );

  expect(getDayButtons().map(({ props }) => props.accessibilityLabel)).toEqual([
    'Sunday, 1 small act, Practical care, Went well',
    'Monday, 1 small act, Repair, Mixed',
    'Tuesday, Didn’t happen',
    'Wednesday, Skipped',
    'Thursday, A quiet day',
    'Friday, No check-in',
    'Saturday, Still to come',
  ]);
});

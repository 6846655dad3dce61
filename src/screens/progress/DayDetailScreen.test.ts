import { screen } from '@testing-library/react-native';
import { fillCheckIn } from '../../../test/support/checkInFlows';
import { createDoneRecord, createMission } from '../../../test/support/factories';
import { openProgress } from '../../../test/support/progressFlows';
import prompts from '../../i18n/locales/en/prompts.json';

const MONDAY_RECORD = createDoneRecord({ date: '2027-01-04', effort: 3, note: 'I waited.' });

async function openDay(weekday, record) {
  const app = await openProgress([record]);
  await app.pressButton(new RegExp(`^${weekday}`));
  return app;
}

test('shows the mission and its check-in', async () => {
  await openDay('Monday', MONDAY_RECORD);

  expect(screen.getByText(prompts[MONDAY_RECORD.mission.promptId].text)).toBeOnTheScreen();
  expect(screen.getByText('Went well')).toBeOnTheScreen();
  expect(screen.getByText('Effort 3 of 5')).toBeOnTheScreen();
  expect(screen.getByText('I waited.')).toBeOnTheScreen();
});

test('updates the chart after an edit', async () => {
  const { pressButton, pressRole } = await openDay('Monday', MONDAY_RECORD);

  await pressButton('Edit check-in');
  await pressRole('radio', 'Didn’t happen');
  await pressButton('Save');
  await pressButton('Back');

  expect(screen.getByRole('button', { name: 'Monday, Didn’t happen' })).toBeOnTheScreen();
});

test.each([
  ['today', 'Saturday', '2027-01-09'],
  ['yesterday', 'Friday', '2027-01-08'],
])('checks in the pending mission of %s', async (_, weekday, date) => {
  const app = await openDay(weekday, { mission: createMission({ date }), checkIn: null });

  await app.pressButton('Check in');
  await fillCheckIn(app, { outcome: 'Mixed' });
  await app.pressButton('Save');

  expect(screen.getByRole('heading', { name: 'Mixed' })).toBeOnTheScreen();
});

test.each([
  ['an older pending mission', 'Thursday', { date: '2027-01-07' }, 'No check-in'],
  ['a skipped mission', 'Friday', { date: '2027-01-08', status: 'skipped' }, 'Skipped'],
])('offers no check-in for %s', async (_, weekday, mission, expectedHeading) => {
  await openDay(weekday, { mission: createMission(mission), checkIn: null });

  expect(screen.getByRole('heading', { name: expectedHeading })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /check.in/i })).not.toBeOnTheScreen();
});

test('explains a day without a record', async () => {
  await openDay('Tuesday', MONDAY_RECORD);

  expect(screen.getByRole('heading', { name: 'A quiet day' })).toBeOnTheScreen();
});

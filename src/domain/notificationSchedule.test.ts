import { createFakeClock } from '../../test/fakes/createFakeClock';
import { createEntitlement, createSpecialDay, NOW } from '../../test/support/factories';
import { computeNotificationSchedule } from './notificationSchedule';

const EVERY_MONTH = Array.from({ length: 12 }, (_, index) =>
  createSpecialDay({ month: index + 1 }),
);

function computeSchedule(overrides) {
  const input = {
    settings: { reminderOn: false, reminderTime: '20:00' },
    history: [],
    specialDays: EVERY_MONTH,
    entitlement: createEntitlement(),
    ...overrides,
  };
  return computeNotificationSchedule(input, createFakeClock(NOW));
}

function listScheduledDates(overrides) {
  return computeSchedule(overrides).map(({ date }) => date);
}

test('schedules one heads-up for a month with two special days', () => {
  const specialDays = [createSpecialDay({ month: 3 }), createSpecialDay({ month: 3 })];

  expect(listScheduledDates({ specialDays })).toEqual(['2027-03-01']);
});

test('schedules nothing for a special day whose heads-up is off', () => {
  expect(listScheduledDates({ specialDays: [createSpecialDay({ headsUp: false })] })).toEqual([]);
});

test('ends heads-ups at the expiry of a cancelled subscription', () => {
  const entitlement = createEntitlement({ expiresAt: '2027-02-09T00:00:00Z', willRenew: false });

  expect(listScheduledDates({ entitlement })).toEqual(['2027-02-01']);
});

test('includes the first 1st after the expiry of a renewing subscription', () => {
  const entitlement = createEntitlement({ expiresAt: '2027-02-09T00:00:00Z', willRenew: true });

  expect(listScheduledDates({ entitlement })).toEqual(['2027-02-01', '2027-03-01']);
});

test('schedules no heads-up after a known lapse', () => {
  expect(listScheduledDates({ entitlement: createEntitlement({ isPro: false }) })).toEqual([]);
});

test('starts reminders tomorrow when today’s time has passed', () => {
  const settings = { reminderOn: true, reminderTime: '08:00' };

  expect(listScheduledDates({ settings, specialDays: [] })[0]).toBe('2027-01-10');
});

test('repeats only the last reminder', () => {
  const schedule = computeSchedule({ settings: { reminderOn: true, reminderTime: '20:00' } });

  expect(schedule.filter(({ repeatsDaily }) => repeatsDaily)).toEqual([schedule.at(-1)]);
});

import { createFakeClock } from '../../test/fakes/createFakeClock';
import { getDayStartEpochMs, getLocalEpochMs } from './clock';

const berlinClock = createFakeClock(0, 'Europe/Berlin');

test('moves a time that the clock change skips forward by the gap', () => {
  expect(getLocalEpochMs(berlinClock, '2027-03-28', '02:30')).toBe(
    Date.parse('2027-03-28T03:30+02:00'),
  );
});

test('resolves a time that the clock change repeats to its first occurrence', () => {
  expect(getLocalEpochMs(berlinClock, '2027-10-31', '02:30')).toBe(
    Date.parse('2027-10-31T02:30+02:00'),
  );
});

test('starts a day whose midnight is skipped at 01:00', () => {
  const havanaClock = createFakeClock(0, 'America/Havana');

  expect(getDayStartEpochMs(havanaClock, '2027-03-14')).toBe(Date.parse('2027-03-14T01:00-04:00'));
});

import { screen } from '@testing-library/react-native';
import { getWeekStart, listDates } from '../../src/domain/calendar';
import { createI18n } from '../../src/i18n/createI18n';
import { completeMission, fillCheckIn } from '../support/checkInFlows';
import { createMission } from '../support/factories';
import { advanceTimers, renderApp } from '../support/renderApp';

const NINTH_DONE_TENTH_PENDING = [
  { date: '2027-01-09', status: 'done' },
  { date: '2027-01-10', status: 'pending' },
];

test('resuming the next morning creates one new pending mission', async () => {
  const app = await renderApp();
  await completeMission(app);

  await app.resumeApp('2027-01-10T07:00Z');

  expect(app.readData().missions).toMatchObject(NINTH_DONE_TENTH_PENDING);
});

test('midnight in the foreground creates the new day’s mission', async () => {
  const { services } = await renderApp({ now: '2027-01-09T23:59:55Z' });

  services.clock.setTime('2027-01-10T00:00Z');
  await advanceTimers(5000);

  expect(screen.getByText('Sunday, January 10')).toBeOnTheScreen();
});

test('a day spent in the background gets no record', async () => {
  const { readData, resumeApp, services, setForeground } = await renderApp();
  await setForeground(false);
  services.clock.setTime('2027-01-10T12:00Z');
  await advanceTimers(120_000);

  await resumeApp('2027-01-11T12:00Z');

  expect(readData().missions.map(({ date }) => date)).toEqual(['2027-01-09', '2027-01-11']);
});

test('a check-in opened at 23:58 and saved at 00:02 belongs to the earlier day', async () => {
  const app = await renderApp({ now: '2027-01-09T23:58Z' });
  await app.pressButton('Done');
  await fillCheckIn(app);
  app.services.clock.setTime('2027-01-10T00:02Z');
  await advanceTimers(240_000);

  await app.pressButton('Save');

  expect(app.readData().missions).toMatchObject(NINTH_DONE_TENTH_PENDING);
});

test('travelling back into a completed date shows its unchanged record', async () => {
  const app = await renderApp({ now: '2027-01-09T09:00+09:00', timeZone: 'Asia/Tokyo' });
  await completeMission(app);
  await app.resumeApp('2027-01-10T09:00+09:00');
  await completeMission(app);
  const expectedData = app.readData();

  app.services.clock.setTimeZone('America/Los_Angeles');
  await app.resumeApp();

  expect(screen.getByText('Saturday, January 9')).toBeOnTheScreen();
  expect(app.readData()).toEqual(expectedData);
});

test('in Berlin at 00:30 after the clock change, yesterday is 28 March', async () => {
  const { pressButton } = await renderApp({
    now: '2027-03-29T00:30+02:00',
    timeZone: 'Europe/Berlin',
    missions: [createMission({ date: '2027-03-27' }), createMission({ date: '2027-03-28' })],
  });

  await pressButton(/Check in for yesterday/);

  expect(screen.getByText('Sunday, March 28')).toBeOnTheScreen();
});

test('the week of the clock change has 7 distinct dates', () => {
  const dates = listDates(getWeekStart('2027-03-28', 1), 7);

  expect(dates).toEqual([22, 23, 24, 25, 26, 27, 28].map((day) => `2027-03-${day}`));
});

describe('on a device with a non-Gregorian calendar', () => {
  test.each(['th-TH', 'fa-IR', 'en-US-u-ca-islamic'])(
    'the app and the widget use the Gregorian key in %s',
    async (languageTag) => {
      const { readData, services } = await renderApp({ languageTags: [languageTag] });

      expect(readData().missions[0].date).toBe('2027-01-09');
      expect(services.widget.snapshot.date).toBe('2027-01-09');
    },
  );

  test('months are Gregorian, as special days store them', () => {
    const { formatDate } = createI18n({
      languageTags: ['ar-SA'],
      regionCode: 'SA',
      uses24HourClock: false,
    });

    expect(formatDate('2027-01-09', 'month')).toBe('يناير');
  });
});

import { screen } from '@testing-library/react-native';
import { completeMission } from '../support/checkInFlows';
import { createTestServices } from '../support/createTestServices';
import { launchApp, renderApp } from '../support/renderApp';

const settings = { reminderOn: true, reminderTime: '20:00' };

function listFirstTimestamps({ notifications }) {
  return notifications.schedule.slice(0, 2).map(({ epochMs }) => new Date(epochMs).toISOString());
}

async function openSettingsWithoutPermission() {
  const services = await createTestServices({ settings });
  services.notifications.isPermitted = false;
  const app = await launchApp(services);
  await app.pressButton('Settings');
  return app;
}

test('20:00 in Berlin follows the clock change', async () => {
  const { services } = await renderApp({
    settings,
    now: '2027-03-27T09:00Z',
    timeZone: 'Europe/Berlin',
  });

  expect(listFirstTimestamps(services)).toEqual([
    '2027-03-27T19:00:00.000Z',
    '2027-03-28T18:00:00.000Z',
  ]);
});

test('a reminder set in Berlin fires at 20:00 New York time after travel', async () => {
  const { resumeApp, services } = await renderApp({ settings, timeZone: 'Europe/Berlin' });

  services.clock.setTimeZone('America/New_York');
  await resumeApp();

  expect(services.notifications.schedule[0].epochMs).toBe(Date.parse('2027-01-09T20:00-05:00'));
});

test('a done day has no reminder, and the next day has one', async () => {
  const app = await renderApp({ settings });

  await completeMission(app);

  expect(listFirstTimestamps(app.services)).toEqual([
    '2027-01-10T20:00:00.000Z',
    '2027-01-11T20:00:00.000Z',
  ]);
});

test('a skipped day has no reminder', async () => {
  const { pressButton, services } = await renderApp({ settings });

  await pressButton('Skip');

  expect(listFirstTimestamps(services)[0]).toBe('2027-01-10T20:00:00.000Z');
});

test('the denied banner opens the system settings', async () => {
  const { pressButton, services } = await openSettingsWithoutPermission();

  await pressButton('Open system settings');

  expect(services.notifications.openSystemSettings).toHaveBeenCalledTimes(1);
});

test('granting permission in the system settings takes effect on resume', async () => {
  const { resumeApp, services } = await openSettingsWithoutPermission();

  services.notifications.isPermitted = true;
  await resumeApp();

  expect(screen.queryByText(/Notifications are off/)).not.toBeOnTheScreen();
  expect(listFirstTimestamps(services)[0]).toBe('2027-01-09T20:00:00.000Z');
});

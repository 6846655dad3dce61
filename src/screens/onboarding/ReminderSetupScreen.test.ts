import { fireEvent, screen } from '@testing-library/react-native';
import { acceptDisclaimer } from '../../../test/support/onboardingFlows';
import { renderApp } from '../../../test/support/renderApp';

async function openReminderSetup() {
  const app = await renderApp({ isFreshInstall: true });
  await acceptDisclaimer(app);
  return app;
}

test('schedules the reminder at the picked time', async () => {
  const { pressButton, services } = await openReminderSetup();
  await pressButton(/^Time/);
  await fireEvent.changeText(screen.getByLabelText('time picker'), '20:30');

  await pressButton('Remind me');

  expect(services.notifications.schedule[0].epochMs).toBe(Date.parse('2027-01-09T20:30Z'));
});

test('asks for no permission after "Not now"', async () => {
  const { pressButton, services } = await openReminderSetup();

  await pressButton('Not now');

  expect(services.notifications.permissionRequestCount).toBe(0);
});

test('continues to Today when permission is denied', async () => {
  const { pressButton, services } = await openReminderSetup();
  services.notifications.isPermitted = false;

  await pressButton('Remind me');

  expect(screen.getByRole('button', { name: 'Done' })).toBeOnTheScreen();
});

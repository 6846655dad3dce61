import { screen } from '@testing-library/react-native';
import { openSettings } from '../../../test/support/settingsFlows';

test.each([
  { appLockOn: false, result: 'authenticated', checked: true },
  { appLockOn: false, result: 'denied', checked: false },
  { appLockOn: true, result: 'authenticated', checked: false },
  { appLockOn: true, result: 'denied', checked: true },
  { appLockOn: true, result: 'unavailable', checked: false },
])(
  'toggling from $appLockOn with the result $result gives $checked',
  async ({ appLockOn, result, checked }) => {
    const { pressRole, services } = await openSettings({ appLockOn });
    services.deviceAuthentication.authenticate.mockResolvedValue(result);

    await pressRole('switch', 'App lock');

    expect(screen.getByRole('switch', { name: 'App lock', checked })).toBeOnTheScreen();
  },
);

describe('on a device without a passcode', () => {
  async function turnOnAppLock() {
    const app = await openSettings();
    app.services.deviceAuthentication.authenticate.mockResolvedValue('unavailable');
    await app.pressRole('switch', 'App lock');
    return app;
  }

  test('says that a passcode is required', async () => {
    await turnOnAppLock();

    expect(screen.getByRole('heading', { name: 'Set a passcode first' })).toBeOnTheScreen();
  });

  test('stays off', async () => {
    const { pressButton } = await turnOnAppLock();

    await pressButton('OK');

    expect(screen.getByRole('switch', { name: 'App lock' })).not.toBeChecked();
  });
});

test('locks the next launch once it is on', async () => {
  const { pressRole, relaunchApp, services } = await openSettings();
  await pressRole('switch', 'App lock');
  services.deviceAuthentication.authenticate.mockResolvedValue('denied');

  await relaunchApp();

  expect(screen.getByRole('heading')).toHaveTextContent('Locked');
});

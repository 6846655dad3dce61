import { screen } from '@testing-library/react-native';
import { renderSettings } from '../../../test/support/settingsFlows';

test.each([
  { appLockOn: false, result: 'authenticated', checked: true },
  { appLockOn: false, result: 'denied', checked: false },
  { appLockOn: true, result: 'authenticated', checked: false },
  { appLockOn: true, result: 'denied', checked: true },
  { appLockOn: true, result: 'unavailable', checked: false },
])(
  'toggling from $appLockOn with the result $result gives $checked',
  async ({ appLockOn, result, checked }) => {
    const { pressRole, services } = await renderSettings({ appLockOn });
    services.deviceAuthentication.authenticate.mockResolvedValue(result);

    await pressRole('switch', 'App lock');

    expect(screen.getByRole('switch', { name: 'App lock', checked })).toBeOnTheScreen();
  },
);

test('stays off and says why on a device without a passcode', async () => {
  const { pressButton, pressRole, services } = await renderSettings();
  services.deviceAuthentication.authenticate.mockResolvedValue('unavailable');

  await pressRole('switch', 'App lock');

  expect(screen.getByRole('heading', { name: 'Set a passcode first' })).toBeOnTheScreen();
  await pressButton('OK');
  expect(screen.getByRole('switch', { name: 'App lock' })).not.toBeChecked();
});

test('locks the next launch once it is on', async () => {
  const { pressRole, relaunchApp, services } = await renderSettings();
  await pressRole('switch', 'App lock');
  services.deviceAuthentication.authenticate.mockResolvedValue('denied');

  await relaunchApp();

  expect(screen.getByRole('heading')).toHaveTextContent('Locked');
});

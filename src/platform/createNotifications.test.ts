import notifyKit, { AuthorizationStatus } from 'react-native-notify-kit';
import { createNotifications } from './createNotifications';

jest.mock('react-native-notify-kit', () => ({
  __esModule: true,
  AuthorizationStatus: { DENIED: 0, AUTHORIZED: 1 },
  default: {
    getChannels: jest.fn(),
    getNotificationSettings: jest.fn(),
    onBackgroundEvent: jest.fn(),
    onForegroundEvent: jest.fn(),
  },
}));

const { AUTHORIZED, DENIED } = AuthorizationStatus;

test.each([
  [false, 'the app is not authorized', DENIED, []],
  [true, 'no channel exists', AUTHORIZED, []],
  [true, 'one channel is still enabled', AUTHORIZED, [{ blocked: true }, { blocked: false }]],
  [false, 'every channel is blocked', AUTHORIZED, [{ blocked: true }]],
])('hasPermission is %s when %s', async (expected, _condition, authorizationStatus, channels) => {
  notifyKit.getNotificationSettings.mockResolvedValue({ authorizationStatus });
  notifyKit.getChannels.mockResolvedValue(channels);

  await expect(createNotifications().hasPermission()).resolves.toBe(expected);
});

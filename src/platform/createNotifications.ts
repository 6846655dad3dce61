import { Linking, Platform } from 'react-native';
import notifyKit, {
  AlarmType,
  AuthorizationStatus,
  EventType,
  RepeatFrequency,
  TriggerType,
  type Event,
  type NotificationSettings,
} from 'react-native-notify-kit';
import type { Notifications, ScheduledNotification } from '../services/Notifications';

/** The library throws for a timestamp that has passed by the time it validates it. */
const MIN_LEAD_TIME_MS = 1000;

/** An Android app stays authorized when the user blocks its channels. iOS has no channels. */
async function canNotify({ authorizationStatus }: NotificationSettings): Promise<boolean> {
  if (authorizationStatus < AuthorizationStatus.AUTHORIZED) return false;
  const channels = await notifyKit.getChannels();
  return channels.length === 0 || channels.some(({ blocked }) => !blocked);
}

async function scheduleNotification(notification: ScheduledNotification): Promise<void> {
  const { id, channelId, channelName, title, body, epochMs, repeatsDaily } = notification;
  // Creating an existing channel updates its name. On iOS, this does nothing.
  await notifyKit.createChannel({ id: channelId, name: channelName, sound: 'default' });
  if (epochMs < Date.now() + MIN_LEAD_TIME_MS) return;
  await notifyKit.createTriggerNotification(
    {
      id,
      title,
      body,
      android: { channelId, smallIcon: 'ic_notification' },
      ios: { sound: 'default' },
    },
    {
      type: TriggerType.TIMESTAMP,
      timestamp: epochMs,
      repeatFrequency: repeatsDaily ? RepeatFrequency.DAILY : RepeatFrequency.NONE,
      // An inexact alarm needs no permission.
      alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
    },
  );
}

/** Call it while the entry file loads: Android delivers background events before any component. */
export function createNotifications(): Notifications {
  const pressListeners = new Set<() => void>();

  async function handleEvent({ type }: Event): Promise<void> {
    if (type === EventType.PRESS) pressListeners.forEach((listener) => listener());
  }

  notifyKit.onForegroundEvent(handleEvent);
  notifyKit.onBackgroundEvent(handleEvent);

  return {
    hasPermission: async () => canNotify(await notifyKit.getNotificationSettings()),
    requestPermission: async () => canNotify(await notifyKit.requestPermission({ badge: false })),
    async replaceSchedule(notifications) {
      // The app is in use, so a delivered notification has served its purpose.
      await notifyKit.cancelDisplayedNotifications();
      await notifyKit.cancelTriggerNotifications();
      for (const notification of notifications) await scheduleNotification(notification);
    },
    onPress(listener) {
      pressListeners.add(listener);
      return () => pressListeners.delete(listener);
    },
    openSystemSettings: () =>
      Platform.OS === 'android' ? notifyKit.openNotificationSettings() : Linking.openSettings(),
  };
}

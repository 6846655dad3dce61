import { displayName } from '../../../app.json';
import type { Clock } from '../../domain/clock';
import { computeNotificationSchedule } from '../../domain/notificationSchedule';
import type { ScheduledNotification } from '../../services/Notifications';
import type { Unsubscribe } from '../../services/Unsubscribe';
import type { AppState } from '../AppState';
import type { Store } from '../createStore';
import { runOnForeground } from './runOnForeground';
import { syncOutput } from './syncOutput';

export function listNotifications(state: AppState, clock: Clock): ScheduledNotification[] {
  if (state.hasNotificationPermission === false) return [];
  const { t } = state.i18n;
  const textByType = {
    reminder: {
      channelName: t('notifications.reminder.channelName'),
      body: t('notifications.reminder.body'),
    },
    headsUp: {
      channelName: t('notifications.headsUp.channelName'),
      body: t('notifications.headsUp.body'),
    },
  };
  return computeNotificationSchedule(state, clock).map(({ type, date, epochMs, repeatsDaily }) => ({
    id: `${type}-${date}`,
    channelId: type,
    title: displayName,
    ...textByType[type],
    epochMs,
    repeatsDaily,
  }));
}

/** Keeps the permission in the state and the system's schedule current. */
export function syncNotifications(store: Store): Unsubscribe {
  const { clock, logError, notifications } = store.services;

  function refreshPermission(): void {
    notifications
      .hasPermission()
      .then((hasNotificationPermission) => store.setState({ hasNotificationPermission }))
      .catch(logError);
  }

  refreshPermission();
  const unsubscribeFromForeground = runOnForeground(store, refreshPermission);
  const unsubscribeFromState = syncOutput(
    store,
    (state) => listNotifications(state, clock),
    (schedule) => notifications.replaceSchedule(schedule),
  );
  return () => {
    unsubscribeFromForeground();
    unsubscribeFromState();
  };
}

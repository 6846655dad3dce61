import type { Unsubscribe } from './Unsubscribe';

export interface ScheduledNotification {
  id: string;
  /** Android notification channel. */
  channelId: 'reminder' | 'headsUp';
  channelName: string;
  title: string;
  body: string;
  epochMs: number;
  /** Repeats every day from `epochMs`, so reminders continue while the app stays closed. */
  repeatsDaily: boolean;
}

export interface Notifications {
  hasPermission(): Promise<boolean>;
  /** Shows the system prompt if it still can be shown. Resolves to whether permission is granted. */
  requestPermission(): Promise<boolean>;
  /** Makes `notifications` the only scheduled ones. Callers must not overlap calls. */
  replaceSchedule(notifications: readonly ScheduledNotification[]): Promise<void>;
  onPress(listener: () => void): Unsubscribe;
  openSystemSettings(): Promise<void>;
}

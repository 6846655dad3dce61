import type { Clock } from '../domain/clock';
import type { AppLifecycle } from './AppLifecycle';
import type { BackupFiles } from './BackupFiles';
import type { Billing } from './Billing';
import type { Database } from './Database';
import type { DateTimePicker } from './DateTimePicker';
import type { DeviceAuthentication } from './DeviceAuthentication';
import type { Localization } from './Localization';
import type { Notifications } from './Notifications';
import type { Widget } from './Widget';

/** Everything that the app needs from the device. Each entry point builds its own set. */
export interface Services {
  openDatabase(): Database;
  openUrl(url: string): Promise<void>;
  playHaptic(): void;
  /** Records a handled `error` in the device's local log. */
  logError(error: unknown): void;
  appLifecycle: AppLifecycle;
  backupFiles: BackupFiles;
  billing: Billing;
  clock: Clock;
  deviceAuthentication: DeviceAuthentication;
  localization: Localization;
  notifications: Notifications;
  widget: Widget;
  DateTimePicker: DateTimePicker;
}

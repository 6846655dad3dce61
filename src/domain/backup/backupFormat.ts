import type { CalendarDate } from '../calendar';
import type { Entitlement, UserData } from '../schemas';

export const BACKUP_APP_ID = 'care-habit';
export const BACKUP_SCHEMA_VERSION = 1;
export const MAX_BACKUP_MEGABYTE_COUNT = 32;
export const MAX_BACKUP_BYTE_COUNT = MAX_BACKUP_MEGABYTE_COUNT * 1024 * 1024;

/** Today offers an export once this many days have a record that is in no backup. */
export const BACKUP_OFFER_DAY_COUNT = 14;

export interface Backup {
  /** An ISO timestamp. */
  exportedAt: string;
  data: UserData;
}

export function getBackupFileName(date: CalendarDate): string {
  return `${BACKUP_APP_ID}-${date}.json`;
}

/** Returns the file's text, in which `settings.lastBackupAt` equals `exportedAt`. */
export function serializeBackup(
  { exportedAt, data }: Backup,
  entitlement: Entitlement | null,
): string {
  const file = {
    app: BACKUP_APP_ID,
    schemaVersion: BACKUP_SCHEMA_VERSION,
    exportedAt,
    entitlement,
    ...data,
    settings: { ...data.settings, lastBackupAt: exportedAt },
  };
  return JSON.stringify(file, null, 2);
}

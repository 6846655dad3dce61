import { CATALOG_LOOKUPS } from '../../catalog/lookups';
import { readUserData, replaceUserData } from '../../database/userData';
import {
  getBackupFileName,
  MAX_BACKUP_BYTE_COUNT,
  serializeBackup,
  type Backup,
} from '../../domain/backup/backupFormat';
import { parseBackup, type ParseResult } from '../../domain/backup/parseBackup';
import { getLocalDate, getTimestamp } from '../../domain/clock';
import { readStoredState } from '../AppState';
import { commitChanges } from '../commitChanges';
import type { Store } from '../createStore';
import { selectUsesNotifications } from '../selectors';
import { requestNotificationPermission } from './notificationPermission';
import { updateSettings } from './settings';

export type PickBackupResult = ParseResult | { status: 'tooLarge' } | { status: 'cancelled' };

/** Saves every record to a location that the user picks. Only then does `lastBackupAt` change. */
export async function exportBackup(store: Store): Promise<{ status: 'saved' | 'cancelled' }> {
  const { backupFiles, clock } = store.services;
  const backup = { exportedAt: getTimestamp(clock), data: readUserData(store.database) };
  const status = await backupFiles.saveFile(
    getBackupFileName(getLocalDate(clock)),
    serializeBackup(backup, store.getState().entitlement),
  );
  if (status === 'saved') updateSettings(store, { lastBackupAt: backup.exportedAt });
  return { status };
}

/** Opens the system's file picker and validates the picked file. Changes no data. */
export async function pickBackup(store: Store): Promise<PickBackupResult> {
  const file = await store.services.backupFiles.pickFile(MAX_BACKUP_BYTE_COUNT);
  return file.status === 'picked' ? parseBackup(file.text, CATALOG_LOOKUPS) : file;
}

/** Replaces all user data with `backup`, a valid result of `pickBackup`, in one transaction. */
export function importBackup(store: Store, backup: Backup): void {
  commitChanges(store, ({ today }) => {
    replaceUserData(store.database, backup.data);
    return readStoredState(store.database, today);
  });
  if (selectUsesNotifications(store.getState())) void requestNotificationPermission(store);
}

import { readFileSync } from 'node:fs';
import path from 'node:path';
import { UserDataSchema } from '../../src/domain/schemas';
import { importBackup, pickBackup } from '../../src/store/commands/backup';

export const BACKUP_V1_TEXT = readFileSync(
  path.join(__dirname, '../fixtures/backup-v1.json'),
  'utf8',
);

/** The records that `backup-v1.json` and `database-v1.sqlite` both hold. */
export const V1_USER_DATA = Object.fromEntries(
  Object.entries(JSON.parse(BACKUP_V1_TEXT)).filter(([key]) => key in UserDataSchema.entries),
);

/** When the fixtures were saved. On a later date, opening one adds that date's mission. */
export const V1_SAVED_AT = '2027-01-02T18:30:00.000Z';

/** Returns the fixture's text after `mutateFile` has changed its parsed content in place. */
export function editBackup(mutateFile) {
  const file = JSON.parse(BACKUP_V1_TEXT);
  mutateFile(file);
  return JSON.stringify(file);
}

/** Picks a file that holds `fileText` and imports it if it is valid. Returns the pick result. */
export async function importText(store, fileText) {
  store.services.backupFiles.fileText = fileText;
  const result = await pickBackup(store);
  if (result.status === 'valid') importBackup(store, result.backup);
  return result;
}

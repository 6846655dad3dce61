import { screen } from '@testing-library/react-native';
import { readUserData } from '../../src/database/userData';
import { BACKUP_V1_TEXT, importText, V1_SAVED_AT, V1_USER_DATA } from '../support/backupFixture';
import { createTestStore } from '../support/createTestStore';
import { createCareItem, createDoneRecord, splitRecords } from '../support/factories';
import {
  confirmDeleteAllData,
  exportFile,
  importFile,
  importFileOnFirstRun,
  openSettings,
} from '../support/settingsFlows';

function reverseKeys(_key, value) {
  const isObject = value !== null && typeof value === 'object' && !Array.isArray(value);
  return isObject ? Object.fromEntries(Object.entries(value).reverse()) : value;
}

test('emoji, quotes, newlines and template syntax are displayed as typed after a round trip', async () => {
  const careItem = createCareItem({ partnerWords: 'Чай ☕ 👩‍❤️‍👨 "a" \'b\'\n{{count}} $t(x) <b>' });
  const app = await openSettings({ careItems: [careItem] });
  await exportFile(app);
  await confirmDeleteAllData(app);

  await importFileOnFirstRun(app, app.services.backupFiles.fileText);
  await app.openTab('Care Plan');

  expect(app.readData().careItems).toEqual([careItem]);
  expect(screen.getByText(`“${careItem.partnerWords}”`)).toBeOnTheScreen();
});

test('a cancelled save keeps lastBackupAt and shows no message', async () => {
  const app = await openSettings({ settings: { lastBackupAt: V1_SAVED_AT } });
  jest.spyOn(app.services.backupFiles, 'saveFile').mockResolvedValue('cancelled');

  await exportFile(app);

  expect(app.readData().settings.lastBackupAt).toBe(V1_SAVED_AT);
  expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
});

test('a failed save keeps lastBackupAt and shows an error', async () => {
  const app = await openSettings({ settings: { lastBackupAt: V1_SAVED_AT } });
  jest.spyOn(app.services.backupFiles, 'saveFile').mockRejectedValue(new Error('ENOSPC'));

  await exportFile(app);

  expect(app.readData().settings.lastBackupAt).toBe(V1_SAVED_AT);
  expect(screen.getByRole('alert')).toHaveTextContent(/backup couldn’t be completed/);
});

test.each([
  ['a byte order mark', `\ufeff${BACKUP_V1_TEXT}`],
  ['CRLF', `${BACKUP_V1_TEXT}\n`.replaceAll('\n', '\r\n')],
  ['tab indentation', JSON.stringify(JSON.parse(BACKUP_V1_TEXT), null, '\t')],
  ['reordered keys', JSON.stringify(JSON.parse(BACKUP_V1_TEXT, reverseKeys))],
  ['timestamps without milliseconds', BACKUP_V1_TEXT.replaceAll('.000Z', '+00:00')],
])('a file resaved with %s imports like the original', async (_name, fileText) => {
  const store = await createTestStore({ now: V1_SAVED_AT });

  await importText(store, fileText);

  expect(readUserData(store.database)).toEqual(V1_USER_DATA);
});

test('only the imported reminder time is scheduled', async () => {
  const app = await openSettings({ settings: { reminderOn: true, reminderTime: '08:00' } });

  await importFile(app, BACKUP_V1_TEXT);

  const { schedule } = app.services.notifications;
  const hours = schedule.map(({ epochMs }) => new Date(epochMs).getUTCHours());
  expect(new Set(hours)).toEqual(new Set([21]));
});

test('an import refreshes the widget', async () => {
  const app = await openSettings(splitRecords([createDoneRecord()]));

  await importFile(app, BACKUP_V1_TEXT);

  const { date, kind } = app.readData().missions.at(-1);
  expect(app.services.widget.snapshot).toMatchObject({ date, kind, done: false });
});

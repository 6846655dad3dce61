import { fireEvent, screen } from '@testing-library/react-native';
import { BACKUP_V1_TEXT, editBackup } from '../../../test/support/backupFixture';
import { createCareItems } from '../../../test/support/factories';
import { renderApp } from '../../../test/support/renderApp';
import {
  importFile,
  importFileOnFirstRun,
  pickFile,
  openSettings,
} from '../../../test/support/settingsFlows';
import { MAX_BACKUP_BYTE_COUNT } from '../../domain/backup/backupFormat';

test('shows the backup’s date before replacing', async () => {
  await pickFile(await openSettings(), BACKUP_V1_TEXT);

  expect(screen.getByText(/saved on January 2, 2027/)).toBeOnTheScreen();
});

test('shows the backup’s record counts beside the current ones', async () => {
  await pickFile(await openSettings({ careItems: createCareItems(2) }), BACKUP_V1_TEXT);

  expect(screen.getByLabelText('Care Plan, Now: 2, In the backup: 4')).toBeOnTheScreen();
});

test('changes nothing when the confirmation is cancelled', async () => {
  const app = await openSettings({ careItems: createCareItems(2) });
  const expectedData = app.readData();
  await pickFile(app, BACKUP_V1_TEXT);

  await app.pressButton('Cancel');

  expect(app.readData()).toEqual(expectedData);
});

test('is busy before it writes to the database', async () => {
  const app = await openSettings();
  await pickFile(app, BACKUP_V1_TEXT);
  const execute = jest.spyOn(app.services.database, 'execute');

  await fireEvent.press(screen.getByRole('button', { name: 'Replace all data' }));

  expect(screen.getByRole('button', { name: /^Import a backup/ })).toBeBusy();
  expect(execute).not.toHaveBeenCalled();
});

test('confirms an imported backup', async () => {
  await importFile(await openSettings(), BACKUP_V1_TEXT);

  expect(screen.getByRole('alert')).toHaveTextContent('Your backup was imported.');
});

test('continues to Today after an import on first run', async () => {
  await importFileOnFirstRun(await renderApp({ isFreshInstall: true }), BACKUP_V1_TEXT);

  expect(screen.getByRole('heading', { name: 'Today' })).toBeOnTheScreen();
});

test('can start again after the picker is cancelled', async () => {
  await pickFile(await openSettings(), null);

  expect(screen.getByRole('button', { name: 'Import a backup' })).toBeEnabled();
});

test('shows an error when the file cannot be read', async () => {
  const { pressButton, services } = await openSettings();
  jest.spyOn(services.backupFiles, 'pickFile').mockRejectedValue(new Error('EIO'));

  await pressButton('Import a backup');

  expect(screen.getByRole('alert')).toHaveTextContent(/file couldn’t be opened/);
});

test.each([
  ['It’s larger than 32 MB', BACKUP_V1_TEXT.padEnd(MAX_BACKUP_BYTE_COUNT + 1)],
  ['It’s damaged', '{ "app": '],
  ['It wasn’t made by Care Habit', '{ "habits": [] }'],
  ['Update the app', editBackup((file) => (file.schemaVersion = 99))],
  ['Part of the backup is missing', editBackup((file) => delete file.missions)],
  ['Check-in 3 in the file isn’t valid', editBackup((file) => (file.checkIns[2].effort = 9))],
])('explains a refusal with “%s”', async (message, fileText) => {
  await pickFile(await openSettings(), fileText);

  expect(screen.getByText(message, { exact: false })).toBeOnTheScreen();
});

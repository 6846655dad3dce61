import { readFileSync, writeFileSync } from 'node:fs';
import { expect, test } from '../support/fixtures';
import { BACKUP_FIXTURE_PATH, openSettings, pickBackupFile } from '../support/settingsFlows';

/** Exports from Settings and returns the downloaded file's path. */
async function downloadBackup(app, page) {
  const download = page.waitForEvent('download');
  await app.pressRow('Export a backup');
  await app.pressButton('Choose where to save');
  return (await download).path();
}

/** Returns the file's content without the timestamps that each export sets. */
function readRecords(filePath) {
  return JSON.parse(readFileSync(filePath, 'utf8'), (key, value) =>
    ['exportedAt', 'lastBackupAt'].includes(key) ? undefined : value,
  );
}

async function importOnFirstRun(app, page, filePath) {
  await app.pressButton('Continue');
  await app.pressButton('Continue');
  await pickBackupFile(app, page, filePath);
  await app.pressButton('Import');
  await page.getByText('Your backup was imported.').click();
}

test('export, delete and import bring every record back', async ({ app, page }) => {
  await openSettings(app, { scenario: 'pro-year' });
  const filePath = await downloadBackup(app, page);
  await app.pressButton('Delete all data');
  await page.getByRole('textbox').fill('delete');
  await app.pressButton('Delete all data');

  await importOnFirstRun(app, page, filePath);

  await app.pressButton('Settings');
  await expect(page.getByText('Last saved 14 January')).toBeVisible();
  expect(readRecords(filePath).careItems).toHaveLength(30);
  expect(readRecords(await downloadBackup(app, page))).toEqual(readRecords(filePath));
});

test('a corrupted file shows an error and changes nothing', async ({ app, page }, testInfo) => {
  const corruptedPath = testInfo.outputPath('corrupted.json');
  writeFileSync(corruptedPath, readFileSync(BACKUP_FIXTURE_PATH).subarray(0, 2000));
  await openSettings(app);
  const expectedRecords = readRecords(await downloadBackup(app, page));

  await pickBackupFile(app, page, corruptedPath);

  await expect(page.getByRole('alertdialog')).toContainText('It’s damaged');
  await app.pressButton('OK');
  expect(readRecords(await downloadBackup(app, page))).toEqual(expectedRecords);
});

test('a backup resaved by Notepad imports and survives a reload', async ({
  app,
  page,
}, testInfo) => {
  const resavedPath = testInfo.outputPath('backup.txt');
  const fixtureText = readFileSync(BACKUP_FIXTURE_PATH, 'utf8');
  writeFileSync(resavedPath, `\ufeff${fixtureText.replaceAll('\n', '\r\n')}`);
  await app.openPreview();

  await importOnFirstRun(app, page, resavedPath);

  await openSettings(app, {});
  const { checkIns } = readRecords(await downloadBackup(app, page));
  expect(checkIns).toEqual(JSON.parse(fixtureText).checkIns);
});

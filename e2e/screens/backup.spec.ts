import { readFileSync, writeFileSync } from 'node:fs';
import { completeMission } from '../support/checkIn';
import { test } from '../support/fixtures';
import { BACKUP_FIXTURE_PATH, openSettings, pickBackupFile } from '../support/settingsFlows';

test('export', async ({ app }) => {
  await openSettings(app);
  await app.pressRow(app.t('backup.export.title'));
  await app.captureScreen('backup-export-notice');
  await app.pressButton(app.t('backup.export.confirm'));
  await app.captureScreen('backup-exported');
});

test('import @main', async ({ app, page }) => {
  await openSettings(app, { scenario: 'pro-decade' });
  const fileChooser = page.waitForEvent('filechooser');
  await app.pressRow(app.t('backup.import.title'));
  await app.captureScreen('backup-import-busy');
  await (await fileChooser).setFiles(BACKUP_FIXTURE_PATH);
  await app.captureScreen('backup-import-confirm');
  await app.pressButton(app.t('backup.import.confirm'));
  await app.captureScreen('backup-imported');
});

test('refused files', async ({ app, page }, testInfo) => {
  const fixtureText = readFileSync(BACKUP_FIXTURE_PATH, 'utf8');
  const textByFault = {
    damaged: fixtureText.slice(0, 500),
    'other-app': '{ "habits": [] }',
    'unknown-version': fixtureText.replace('"schemaVersion": 1', '"schemaVersion": 99'),
    incomplete: fixtureText.replace('"careItems"', '"items"'),
    'invalid-record': fixtureText.replace('"month": 4', '"month": 13'),
    'too-large': ' '.repeat(33 * 1024 * 1024),
  };
  await openSettings(app);
  for (const [fault, text] of Object.entries(textByFault)) {
    const filePath = testInfo.outputPath(`${fault}.json`);
    writeFileSync(filePath, text);
    await pickBackupFile(app, page, filePath);
    await app.captureScreen(`backup-refused-${fault}`);
    await app.pressButton(app.t('common.confirm'));
  }
});

test('import on first run', async ({ app, page }) => {
  await app.openPreview();
  await app.pressButton(app.t('common.continue'));
  await app.pressButton(app.t('common.continue'));
  await app.captureScreen('backup-first-run');
  await pickBackupFile(app, page, BACKUP_FIXTURE_PATH);
  await app.captureScreen('backup-first-run-confirm');
});

test('offer on Today', async ({ app, page }) => {
  const { t } = app;
  await app.openPreview({ scenario: 'free-month' });
  await completeMission(app, { outcome: 'mixed', effort: 3 });
  await page.getByText(t('backup.offer.description')).scrollIntoViewIfNeeded();
  await app.captureScreen('backup-offer');
});

import path from 'node:path';

export const BACKUP_FIXTURE_PATH = path.join(__dirname, '../../test/fixtures/backup-v1.json');

export async function openSettings(app, parameters = { scenario: 'free-month' }) {
  await app.openPreview(parameters);
  await app.pressButton(app.t('common.settings'));
}

export async function pickBackupFile(app, page, filePath) {
  const fileChooser = page.waitForEvent('filechooser');
  await app.pressRow(app.t('backup.import.title'));
  await (await fileChooser).setFiles(filePath);
}

/** Emulates a change of the page's visibility, which the preview reports as the app's state. */
export function setForeground(page, isForeground) {
  return page.evaluate(
    (value) => {
      Object.defineProperty(document, 'visibilityState', { value, configurable: true });
      document.dispatchEvent(new Event('visibilitychange'));
    },
    isForeground ? 'visible' : 'hidden',
  );
}

import { expect, test } from '../support/fixtures';
import { openSettings, setForeground } from '../support/settingsFlows';

test('settings @main', async ({ app, page }) => {
  const { t } = app;
  await openSettings(app);
  await app.pressRole('switch', t('settings.reminder.title'));
  await app.captureScreen('settings');
  await page.mouse.wheel(0, 5000);
  await app.captureScreen('settings-end');
  await app.pressRow(t('settings.widgetTips.title'));
  await app.captureScreen('settings-widget-tips');
});

test('denied notification permission', async ({ app }) => {
  await openSettings(app, { scenario: 'pro-week', notifications: 'denied' });
  await app.pressRole('switch', app.t('settings.reminder.title'));
  await app.captureScreen('settings-permission-denied');
});

test('nothing to restore', async ({ app, page }) => {
  await openSettings(app);
  await app.pressRow(app.t('settings.pro.restore'));
  await app.captureScreen('settings-restoring');
  await page.getByRole('alertdialog').waitFor();
  await app.captureScreen('settings-nothing-to-restore');
});

test('deleting all data @main', async ({ app, page }) => {
  const { t } = app;
  await openSettings(app);
  await app.pressButton(t('settings.deleteData.title'));
  await app.captureScreen('settings-delete');
  await page.getByRole('textbox').fill(t('settings.deleteData.confirmationWord'));
  await app.captureScreen('settings-delete-confirmed');
  await app.pressButton(t('settings.deleteData.title'));
  await app.captureScreen('settings-deleted');
});

test('lock screen @main', async ({ app, page }) => {
  const name = app.t('settings.lock.title');
  await openSettings(app);
  page.once('dialog', (dialog) => dialog.accept());
  await app.pressRole('switch', name);
  await expect(page.getByRole('switch', { name })).toBeChecked();
  await setForeground(page, false);
  await app.captureScreen('settings-locked');
});

test('app lock without a passcode', async ({ app }) => {
  await openSettings(app, { scenario: 'free-month', passcode: 'none' });
  await app.pressRole('switch', app.t('settings.lock.title'));
  await app.captureScreen('settings-no-passcode');
});

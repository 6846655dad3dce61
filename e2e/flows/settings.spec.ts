import { expect, test } from '../support/fixtures';
import { openSettings, setForeground } from '../support/settingsFlows';

async function lockWithOpenCheckIn(app, page) {
  await openSettings(app);
  page.once('dialog', (dialog) => dialog.accept());
  await app.pressRole('switch', 'App lock');
  await app.pressButton('Back');
  await app.pressButton('Done');
  await page.getByRole('textbox').fill('Half a thought');
  await setForeground(page, false);
  await page.getByRole('button', { name: 'Unlock' }).last().waitFor();
}

test('locking takes the keyboard focus from a form', async ({ app, page }) => {
  await lockWithOpenCheckIn(app, page);

  await expect(page.getByRole('textbox', { includeHidden: true })).not.toBeFocused();
});

test('a half-written note survives a cancelled prompt and unlocking', async ({ app, page }) => {
  await lockWithOpenCheckIn(app, page);
  page.once('dialog', (dialog) => dialog.dismiss());
  await setForeground(page, true);
  await expect(page.getByRole('textbox')).toHaveCount(0);

  page.once('dialog', (dialog) => dialog.accept());
  await app.pressButton('Unlock');

  await expect(page.getByRole('textbox')).toHaveValue('Half a thought');
});

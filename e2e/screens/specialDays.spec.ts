import { SAMPLE_SPECIAL_DAYS } from '../../dev/scenarios/sampleText';
import { openSpecialDays } from '../support/carePlan';
import { test } from '../support/fixtures';
import { scrollToElement } from '../support/gestures';

test('list and editing @main', async ({ app }) => {
  await openSpecialDays(app, { scenario: 'free-month' });
  await app.captureScreen('special-days-list');
  await app.pressRow(SAMPLE_SPECIAL_DAYS[0].label);
  await app.captureScreen('special-days-form');
  await app.pressButton(app.t('common.delete'));
  await app.captureScreen('special-days-delete');
});

test('first special day @main', async ({ app, page }) => {
  await openSpecialDays(app, { scenario: 'first-day' });
  await app.captureScreen('special-days-empty');
  await app.pressButton(app.t('specialDays.add'));
  await app.captureScreen('special-days-form-empty');
  await page.getByRole('textbox').fill('The evening that we missed the last train and walked home');
  await page.getByRole('radio').nth(8).click();
  await app.pressButton(app.t('common.save'));
  await app.captureScreen('special-days-saved');
});

test('label over the limit', async ({ app, page }) => {
  await openSpecialDays(app, { scenario: 'pro-week' });
  await app.pressButton(app.t('specialDays.add'));
  await page.getByRole('textbox').fill('The day we met. '.repeat(4));
  await app.captureScreen('special-days-form-too-long');
});

test('denied permission', async ({ app }) => {
  await openSpecialDays(app, { scenario: 'pro-week', notifications: 'denied' });
  await app.captureScreen('special-days-denied');
});

test('hint on Today', async ({ app, page }) => {
  await app.openPreview({ scenario: 'pro-week' });
  await scrollToElement(page.getByText(app.t('specialDays.hintTitle')));
  await app.captureScreen('special-days-hint');
});

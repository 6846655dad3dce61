import { SAMPLE_SPECIAL_DAYS } from '../../dev/scenarios/sampleText';
import { openSpecialDays } from '../support/carePlan';
import { expect, test } from '../support/fixtures';
import { swipeElement } from '../support/gestures';

test('a day added for this month produces the hint on Today', async ({ app, page }) => {
  const { t } = app;
  await openSpecialDays(app, { scenario: 'first-day' });

  await app.pressButton(t('specialDays.add'));
  await page.getByRole('textbox').fill('Anniversary');
  await app.pressRole('radio', 'January');
  await app.pressButton(t('common.save'));
  await app.pressButton(t('common.back'));
  await app.openTab(t('common.tabs.today'));

  const hintRow = page.getByRole('button', { name: t('specialDays.hintTitle') });
  await expect(hintRow).toContainText(t('specialDays.hints.thisMonth'));
});

test('a swipe deletes a day after confirmation', async ({ app, page }) => {
  const [deletedDay, keptDay] = SAMPLE_SPECIAL_DAYS;
  await openSpecialDays(app, { scenario: 'pro-week' });

  await swipeElement(page.getByRole('button', { name: deletedDay.label }), { offsetX: -130 });
  await app.pressButton(app.t('common.delete'));

  await expect(page.getByRole('button', { name: keptDay.label })).toBeVisible();
  await expect(page.getByText(deletedDay.label)).toHaveCount(0);
});

import { expect, test } from '../support/fixtures';

test.use({ viewport: { width: 320, height: 568 }, fontScale: 2, locale: 'de-DE' });

test('no tab clips German text at twice the size on a 320-point screen', async ({ app }) => {
  await app.openPreview({ scenario: 'pro-year' });

  for (const tab of ['today', 'help', 'carePlan', 'progress']) {
    await app.openTab(app.t(`common.tabs.${tab}`));
    await app.captureScreen(tab);
  }
});

test('every button of the daily loop is reachable at that size', async ({ app, page }) => {
  const { t } = app;
  await app.openPreview({ scenario: 'first-day' });

  for (const key of ['actions.anotherChoice', 'actions.skip', 'skipped.undo', 'actions.done']) {
    await app.pressButton(t(`today.${key}`));
  }
  await app.pressRole('radio', t('common.outcomes.well'));
  await app.pressRole('radio', t('today.checkIn.effortValue', { effort: 5, maxEffort: 5 }));
  await app.pressButton(t('common.save'));

  await expect(page.getByRole('heading', { name: t('today.done.title') })).toBeVisible();
});

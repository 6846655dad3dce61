import { expect, test } from '../support/fixtures';

test('first run @main', async ({ app }) => {
  const { t } = app;
  await app.openPreview();
  for (const page of ['1-purpose', '2-respect', '3-privacy']) {
    await app.captureScreen(`onboarding-${page}`);
    await app.pressButton(t('common.continue'));
  }
  await app.captureScreen('onboarding-4-disclaimer');
  await app.pressButton(t('onboarding.disclaimer.accept'));
  await app.captureScreen('onboarding-5-reminder');
});

test('failed launch', async ({ app }) => {
  await app.openPreview({ storage: 'unavailable' });
  await app.captureScreen('error');
  // React logs the error that its boundary caught.
  expect(app.pageFaults.splice(0)).toEqual([expect.stringContaining('Storage is unavailable')]);
});

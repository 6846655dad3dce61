import { expect, test } from '../support/fixtures';
import { finishFirstRun } from '../support/onboarding';
import { exhaustAlternates, openProFromSettings } from '../support/proSheet';

test('a purchase survives a reload', async ({ app, page }) => {
  await app.openPreview();
  await finishFirstRun(app);
  await exhaustAlternates(app);
  await app.pressButton('Subscribe');
  await expect(page.getByRole('heading', { name: 'Welcome to Pro' })).toBeVisible();

  await app.openPreview();
  await openProFromSettings(app);

  await expect(page.getByRole('heading', { name: 'You have Pro' })).toBeVisible();
});

test('both prices and Subscribe fit a small phone without scrolling', async ({ app, page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await app.openPreview({ scenario: 'first-day' });

  await exhaustAlternates(app);

  await expect(page.getByRole('radiogroup')).toBeInViewport({ ratio: 1 });
  await expect(page.getByRole('button', { name: 'Subscribe' })).toBeInViewport({ ratio: 1 });
});

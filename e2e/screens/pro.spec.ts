import { expect, test } from '../support/fixtures';
import { exhaustAlternates, openProFromSettings } from '../support/proSheet';

const REQUEST_TIMEOUT_MS = 15_000;

async function openOffer(app, parameters) {
  await app.openPreview({ scenario: 'first-day', ...parameters });
  await exhaustAlternates(app);
}

async function waitForHeading(page, name) {
  await expect(page.getByRole('heading', { name })).toBeVisible();
}

test('offer @main', async ({ app, page }) => {
  await openOffer(app);
  await app.captureScreen('pro-offer');
  await page.getByRole('button', { name: app.t('legal.privacy.title') }).scrollIntoViewIfNeeded();
  await app.captureScreen('pro-offer-end');
});

test('offer at the Care Plan limit', async ({ app }) => {
  await app.openPreview({ scenario: 'free-month' });
  await app.openTab(app.t('common.tabs.carePlan'));
  await app.pressButton(app.t('common.add'));
  await app.captureScreen('pro-offer-care-items');
});

test('successful purchase @main', async ({ app, page }) => {
  await openOffer(app);
  await app.pressButton(app.t('pro.subscribe'));
  await app.captureScreen('pro-purchasing');
  await waitForHeading(page, app.t('pro.success.title'));
  await app.captureScreen('pro-success');
});

test('slow store', async ({ app, page }) => {
  await openOffer(app, { billing: 'slow' });
  await app.captureScreen('pro-loading');
  await page.clock.fastForward(REQUEST_TIMEOUT_MS);
  await page.getByRole('button', { name: app.t('common.retry') }).scrollIntoViewIfNeeded();
  await app.captureScreen('pro-timed-out');
});

test('unreachable store @main', async ({ app }) => {
  await openOffer(app, { billing: 'unreachable' });
  await app.captureScreen('pro-unavailable');
  await app.pressButton(app.t('pro.subscribe'));
  await app.captureScreen('pro-unavailable-dialog');
});

for (const [billing, titleKey] of [
  ['pending', 'pro.pending.title'],
  ['failed', 'pro.notices.failed.title'],
]) {
  test(`${billing} purchase`, async ({ app, page }) => {
    await openOffer(app, { billing });
    await app.pressButton(app.t('pro.subscribe'));
    await waitForHeading(page, app.t(titleKey));
    await app.captureScreen(`pro-${billing}`);
  });
}

test('nothing to restore', async ({ app, page }) => {
  await openOffer(app);
  await app.pressButton(app.t('pro.restore'));
  await app.captureScreen('pro-restoring');
  await waitForHeading(page, app.t('pro.notices.notFound.title'));
  await app.captureScreen('pro-nothing-to-restore');
});

test('existing subscription', async ({ app }) => {
  await app.openPreview({ scenario: 'pro-week' });
  await openProFromSettings(app);
  await app.captureScreen('pro-active');
  await app.pressButton(app.t('pro.active.manage'));
  await app.captureScreen('pro-active-not-renewing');
});

test('terms and privacy @main', async ({ app }) => {
  await openOffer(app);
  for (const legalPage of ['terms', 'privacy']) {
    await app.pressButton(app.t(`legal.${legalPage}.title`));
    await app.captureScreen(`legal-${legalPage}`);
    await app.pressButton(app.t('common.back'));
  }
});

test('disclaimer', async ({ app }) => {
  await app.openPreview({ scenario: 'first-day' });
  await app.pressButton(app.t('common.settings'));
  await app.pressRow(app.t('legal.disclaimer.title'));
  await app.captureScreen('legal-disclaimer');
});

import { test as baseTest, expect } from '@playwright/test';
import { createI18n } from '../../src/i18n/createI18n';
import { findBrokenWords } from './findBrokenWords';
import { findLayoutFaults } from './findLayoutFaults';

/** A Thursday. */
const NOW = '2027-01-14T09:41:00Z';
const ANIMATION_DURATION_MS = 450;

/** Collects console warnings, uncaught errors and requests that leave `baseURL`. */
function recordPageFaults(page, baseURL) {
  const faults = [];
  page.on('pageerror', (error) => faults.push(error.message));
  page.on('console', (message) => {
    if (['error', 'warning'].includes(message.type())) faults.push(message.text());
  });
  page.on('request', (request) => {
    if (new URL(request.url()).origin !== baseURL) faults.push(`Request to ${request.url()}`);
  });
  return faults;
}

async function emulateSafeArea(page) {
  const hasHomeIndicator = page.viewportSize().height > 700;
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', {
    insets: hasHomeIndicator ? { top: 47, bottom: 24 } : { top: 20, bottom: 0 },
  });
}

export const test = baseTest.extend({
  fontScale: [1, { option: true }],
  savesScreenshots: [false, { option: true }],

  /** Drives the preview. A test fails if `pageFaults` is not empty when it ends. */
  app: async ({ page, baseURL, locale, fontScale, savesScreenshots }, provideFixture, testInfo) => {
    const pageFaults = recordPageFaults(page, baseURL);
    const { t } = createI18n({ languageTags: [locale], regionCode: 'GB', uses24HourClock: true });
    await page.clock.setSystemTime(NOW);

    const pressRole = (role, name) => page.getByRole(role, { name, exact: true }).last().click();

    await provideFixture({
      t,
      pageFaults,
      pressRole,
      pressButton: (name) => pressRole('button', name),
      /** A row's name also holds its value and description, so `title` matches a part of it. */
      pressRow: (title) =>
        page
          .getByRole('button')
          .filter({ has: page.getByText(title, { exact: true }) })
          .first()
          .click(),
      openTab: (name) => pressRole('tab', name),

      /** `parameters` are the preview's query parameters, such as `{ scenario: 'pro-year' }`. */
      async openPreview(parameters = {}) {
        await emulateSafeArea(page);
        await page.goto(`/?${new URLSearchParams({ ...parameters, fontScale })}`);
        await page.getByRole('heading').first().waitFor({ timeout: 90_000 });
      },

      /** Checks the layout and, under `npm run screenshots`, saves the picture `name`. */
      async captureScreen(name) {
        await page.evaluate(() => document.fonts.ready);
        await page.waitForTimeout(ANIMATION_DURATION_MS);
        if (savesScreenshots) {
          await page.screenshot({ path: `build/screenshots/${testInfo.project.name}/${name}.png` });
        }
        expect.soft(await page.evaluate(findLayoutFaults), name).toEqual([]);
        // At twice the size, a long word can be wider than the whole screen.
        if (fontScale === 1) expect.soft(await page.evaluate(findBrokenWords), name).toEqual([]);
      },
    });

    expect(pageFaults).toEqual([]);
  },
});

export { expect };

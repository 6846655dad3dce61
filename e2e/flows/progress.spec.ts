import { completeMission } from '../support/checkIn';
import { expect, test } from '../support/fixtures';
import { getCenter } from '../support/gestures';
import { openProgress } from '../support/progress';

/** Returns how many different heights the first bar has in the 1.5 seconds after `runAction`. */
async function countBarHeights(page, runAction) {
  const heights = await page.evaluateHandle(() => {
    const values = new Set();
    new MutationObserver(() => {
      const bar = document.querySelector('[data-testid^=bar-]');
      if (bar) values.add(bar.offsetHeight);
    }).observe(document.body, { subtree: true, childList: true, attributes: true });
    return values;
  });
  await runAction();
  await page.waitForTimeout(1500);
  return heights.evaluate((values) => values.size);
}

test.describe('in Arabic', () => {
  test.use({ locale: 'ar-EG' });

  test('the only bar is above Monday’s label', async ({ app, page }) => {
    const { t } = app;
    await page.clock.setSystemTime('2027-01-11T09:00:00Z');
    await app.openPreview({ scenario: 'first-day' });
    await completeMission(app);
    await app.openTab(t('common.tabs.progress'));

    const bar = await getCenter(page.getByTestId(/^bar-/));
    const label = await getCenter(page.getByRole('button', { name: 'الاثنين' }).getByText('ن'));

    expect(bar.x).toBeCloseTo(label.x, 0);
    expect(bar.y).toBeLessThan(label.y);
    expect(bar.x).toBeGreaterThan(page.viewportSize().width / 2);
  });
});

test('bars grow on opening and not on paging', async ({ app, page }) => {
  await app.openPreview({ scenario: 'free-month' });
  const openTab = () => app.openTab(app.t('common.tabs.progress'));
  const pressPreviousWeek = () => app.pressButton(app.t('progress.week.previous'));

  expect(await countBarHeights(page, openTab)).toBeGreaterThan(1);
  expect(await countBarHeights(page, pressPreviousWeek)).toBe(1);
});

test('bars do not grow with reduced motion', async ({ app, page }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await app.openPreview({ scenario: 'free-month' });

  expect(await countBarHeights(page, () => app.openTab(app.t('common.tabs.progress')))).toBe(1);
  // Reanimated reports the setting in development builds.
  expect(app.pageFaults.splice(0)).toEqual([expect.stringContaining('Reduced motion')]);
});

test('choosing a week in the year scrolls to its chart', async ({ app, page }) => {
  await openProgress(app, page, { scenario: 'pro-year' });

  await app.pressButton(/^June 2026/);
  await app.pressButton(/^8 Jun – 14 Jun/);

  await expect(page.getByRole('alertdialog')).toBeHidden();
  await expect(page.getByText('8 Jun – 14 Jun')).toBeInViewport();
});

test('scrolling the notes loads older pages', async ({ app, page }) => {
  await openProgress(app, page, { scenario: 'pro-year' });
  await app.pressButton(app.t('progress.notes.title'));

  await expect(async () => {
    await page.getByTestId('notes').evaluate((list) => list.scrollBy(0, 2000));
    expect(await page.getByRole('heading', { name: 'June 2026' }).count()).toBe(1);
  }).toPass({ intervals: [200] });
});

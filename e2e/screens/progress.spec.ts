import { fillCheckIn } from '../support/checkIn';
import { test } from '../support/fixtures';
import { scrollToElement } from '../support/gestures';
import { openProgress } from '../support/progress';

function scrollToHeading(page, name) {
  return scrollToElement(page.getByRole('heading', { name }));
}

/** Presses the first day of the week chart whose label includes `result`. */
function pressDay(page, result) {
  return page.getByTestId('chart').getByRole('button', { name: result }).first().click();
}

test('week, day and notes @main', async ({ app, page }) => {
  const { t } = app;
  await openProgress(app, page, { scenario: 'free-month' });
  await app.captureScreen('progress-this-week');
  await app.pressButton(t('progress.week.previous'));
  await app.captureScreen('progress-last-week');
  await page.getByText(t('progress.year.title')).scrollIntoViewIfNeeded();
  await app.captureScreen('progress-links');
  await app.pressRow(t('progress.notes.title'));
  await app.captureScreen('progress-notes');
  await page.getByTestId('notes').getByRole('button').first().click();
  await app.captureScreen('progress-day');
  await page.getByText(t('progress.day.note'), { exact: true }).last().scrollIntoViewIfNeeded();
  await app.captureScreen('progress-day-check-in');
});

test('weekly review @main', async ({ app, page }) => {
  const { t } = app;
  await app.openPreview({ scenario: 'free-month' });
  await app.pressRow(t('progress.review.title'));
  await app.captureScreen('progress-review');
  await scrollToHeading(page, t('progress.review.effort'));
  await app.captureScreen('progress-review-effort');
  await scrollToHeading(page, t('progress.review.idea'));
  await app.captureScreen('progress-review-idea');
});

test('year at a glance @main', async ({ app, page }) => {
  await openProgress(app, page, { scenario: 'pro-year' });
  await app.captureScreen('progress-pro');
  await scrollToHeading(page, app.t('progress.year.title'));
  await app.captureScreen('progress-year');
  await page.getByTestId('chart').last().getByRole('button').nth(6).click();
  await app.captureScreen('progress-year-month');
});

test('first week of Pro', async ({ app, page }) => {
  await openProgress(app, page, { scenario: 'pro-week' });
  await app.captureScreen('progress-learning-hint');
  await scrollToHeading(page, app.t('progress.year.title'));
  await app.captureScreen('progress-year-first-week');
});

test('empty week', async ({ app, page }) => {
  const { t } = app;
  await openProgress(app, page, { scenario: 'pro-week' });
  await app.pressButton(t('progress.week.previous'));
  await app.pressButton(t('progress.week.previous'));
  await app.captureScreen('progress-empty-week');
  await app.pressButton(t('progress.review.title'));
  await app.captureScreen('progress-review-empty');
  await app.pressButton(t('common.back'));
  await pressDay(page, t('progress.results.empty'));
  await app.captureScreen('progress-day-empty');
});

test('first day @main', async ({ app, page }) => {
  const { t } = app;
  await openProgress(app, page, { scenario: 'first-day' });
  await app.captureScreen('progress-first-day');
  await pressDay(page, t('progress.results.pending'));
  await app.captureScreen('progress-day-pending');
  await app.pressButton(t('progress.day.checkIn'));
  await fillCheckIn(app, { outcome: 'not_done', effort: 1 });
  await app.pressButton(t('common.save'));
  await app.captureScreen('progress-day-not-done');
  await app.pressButton(t('common.back'));
  await app.pressButton(t('progress.review.title'));
  await app.captureScreen('progress-review-current-week');
  await app.pressButton(t('common.back'));
  await app.pressButton(t('progress.notes.title'));
  await app.captureScreen('progress-notes-empty');
});

test('skipped day @main', async ({ app, page }) => {
  const { t } = app;
  await app.openPreview({ scenario: 'free-month' });
  await app.pressButton(t('today.actions.skip'));
  await scrollToHeading(page, t('progress.thisWeek'));
  await app.captureScreen('progress-today-week-strip');
  await app.openTab(t('common.tabs.progress'));
  await pressDay(page, t('progress.results.skipped'));
  await app.captureScreen('progress-day-skipped');
});

test('review that leaves the free range', async ({ app, page }) => {
  await app.openPreview({ scenario: 'free-month' });
  await app.pressRow(app.t('progress.review.title'));
  await page.clock.fastForward(4 * 24 * 60 * 60 * 1000);
  await page.getByText(app.t('progress.review.olderWeeks')).waitFor();
  await app.captureScreen('progress-review-out-of-range');
});

import { openFilledCheckIn } from '../support/checkIn';
import { expect, test } from '../support/fixtures';

test('daily loop @main', async ({ app, page }) => {
  const { t } = app;
  await app.openPreview({ scenario: 'free-month' });
  await app.captureScreen('today-pending');
  await openFilledCheckIn(app, { effort: 2 });
  await page.getByRole('textbox').fill('I wanted to jump in with advice. Waited.');
  await app.captureScreen('today-check-in');
  await app.pressButton(t('common.save'));
  await app.captureScreen('today-done');
});

test('first day and skipping', async ({ app }) => {
  await app.openPreview({ scenario: 'first-day' });
  await app.captureScreen('today-first-day');
  await app.pressButton(app.t('today.actions.skip'));
  await app.captureScreen('today-skipped');
});

test('note over the limit', async ({ app, page }) => {
  await app.openPreview({ scenario: 'first-day' });
  await app.pressButton(app.t('today.actions.done'));
  await page.getByRole('textbox').fill('We talked for a long time. '.repeat(19));
  await app.captureScreen('today-check-in-too-long');
  await app.pressButton(app.t('common.close'));
  await app.captureScreen('today-check-in-discard');
});

test('storage that refuses writes', async ({ app }) => {
  await app.openPreview({ scenario: 'first-day', storage: 'read-only' });
  await app.captureScreen('today-empty');
  await app.pressButton(app.t('today.empty.action'));
  await app.captureScreen('today-write-failed');
  // SQLite logs the refused write at launch and at the retry.
  expect(app.pageFaults.splice(0)).toEqual(
    Array(2).fill(expect.stringContaining('SQLITE_READONLY')),
  );
});

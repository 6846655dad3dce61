import { SITUATIONS } from '../../src/domain/enums';
import { expect, test } from '../support/fixtures';

async function openHelp(app, scenario, parameters = {}) {
  await app.openPreview({ scenario, ...parameters });
  await app.openTab(app.t('common.tabs.help'));
}

function startFlow(app, situation) {
  return app.pressButton(app.t(`help.situations.${situation}`));
}

async function advanceToQuestion(app, page) {
  const nextButton = page.getByRole('button', { name: app.t('help.flow.next'), exact: true });
  do await nextButton.click();
  while (await nextButton.isVisible());
}

test('flow from the grid to saving @main', async ({ app, page }) => {
  const { t } = app;
  await openHelp(app, 'free-month');
  await app.captureScreen('help-grid');
  await startFlow(app, 'argued');
  await app.captureScreen('help-breathing');
  await app.pressButton(t('help.flow.next'));
  await app.captureScreen('help-card');
  await app.pressButton(t('help.partnerWords.title'));
  await app.captureScreen('help-partner-words');
  await app.pressButton(t('help.partnerWords.return'));
  await advanceToQuestion(app, page);
  await app.pressRole('checkbox', t('helpCards.observations.listenedFully'));
  await app.pressRole('checkbox', t('helpCards.observations.pausingHelped'));
  await app.captureScreen('help-notice');
  await app.pressButton(t('common.save'));
  await app.captureScreen('help-saved');
});

test('empty saved list', async ({ app }) => {
  await openHelp(app, 'first-day');
  await app.captureScreen('help-empty');
});

test('first two cards of each situation', async ({ app }) => {
  await openHelp(app, 'first-day');
  for (const situation of SITUATIONS) {
    await startFlow(app, situation);
    await app.captureScreen(`help-${situation}-1`);
    await app.pressButton(app.t('help.flow.next'));
    await app.captureScreen(`help-${situation}-2`);
    await app.pressButton(app.t('common.close'));
  }
});

test('breathing cue after the inhalation', async ({ app, page }) => {
  await openHelp(app, 'first-day');
  await startFlow(app, 'upset');
  const exhaleCue = page.getByText(app.t('help.breathing.exhale'), { exact: true }).locator('..');
  await expect(exhaleCue).toHaveCSS('opacity', '1');
  await app.captureScreen('help-breathing-out');
});

test('reduced motion', async ({ app, page }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await openHelp(app, 'first-day');
  await startFlow(app, 'stressed');
  await expect(page.getByText(app.t('help.breathing.static'), { exact: true })).toBeVisible();
  await app.captureScreen('help-reduced-motion');
  // Reanimated reports the setting once in development builds.
  expect(app.pageFaults.splice(0)).toEqual([expect.stringContaining('Reduced motion setting')]);
});

test('free limit after a lapse @main', async ({ app, page }) => {
  await openHelp(app, 'lapsed');
  await startFlow(app, 'upset');
  await advanceToQuestion(app, page);
  await app.pressButton(app.t('common.save'));
  await app.captureScreen('help-limit');
  await page.getByRole('radio').first().click();
  await app.captureScreen('help-limit-selected');
});

test('memory and its deletion @main', async ({ app, page }) => {
  await openHelp(app, 'free-month');
  await page.getByRole('button', { name: app.t('helpCards.observations.pausingHelped') }).click();
  await app.captureScreen('help-memory');
  await page.getByText(app.t('help.flow.step', { step: 5, stepCount: 5 })).scrollIntoViewIfNeeded();
  await app.captureScreen('help-memory-steps');
  await app.pressButton(app.t('common.delete'));
  await app.captureScreen('help-memory-delete');
});

test('ten years of records', async ({ app, page }) => {
  await openHelp(app, 'pro-decade');
  const memoryRows = page.getByRole('button', {
    name: app.t('helpCards.observations.pausingHelped'),
  });
  // Every fifth memory matches, so a seventh match comes from the second page.
  await expect(async () => {
    await memoryRows.last().scrollIntoViewIfNeeded();
    expect(await memoryRows.count()).toBeGreaterThan(6);
  }).toPass();
  await app.captureScreen('help-saved-many');
  await startFlow(app, 'distant');
  await app.pressButton(app.t('help.partnerWords.title'));
  await app.captureScreen('help-partner-words-many');
});

test('storage that refuses writes', async ({ app, page }) => {
  await openHelp(app, 'first-day', { storage: 'read-only' });
  await startFlow(app, 'saidWrong');
  await advanceToQuestion(app, page);
  await app.pressButton(app.t('common.save'));
  await app.captureScreen('help-save-failed');
  // SQLite logs the refused write at launch and at Save.
  expect(app.pageFaults.splice(0)).toEqual(
    Array(2).fill(expect.stringContaining('SQLITE_READONLY')),
  );
});

test('crisis screen @main', async ({ app }) => {
  await openHelp(app, 'first-day');
  await app.pressButton(app.t('help.crisis.link'));
  await app.captureScreen('help-crisis');
});

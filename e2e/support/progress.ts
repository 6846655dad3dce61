const BAR_ANIMATION_DURATION_MS = 500;

/** Opens the preview with the query `parameters`, then Progress, and waits for its bars to grow. */
export async function openProgress(app, page, parameters) {
  await app.openPreview(parameters);
  await app.openTab(app.t('common.tabs.progress'));
  await page.getByTestId('bars').waitFor();
  await page.waitForTimeout(BAR_ANIMATION_DURATION_MS);
}

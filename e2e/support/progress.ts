/** Opens the preview with the query `parameters`, then the Progress tab. */
export async function openProgress(app, parameters) {
  await app.openPreview(parameters);
  await app.openTab(app.t('common.tabs.progress'));
}

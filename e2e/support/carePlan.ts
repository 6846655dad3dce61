/** `parameters` are the preview's query parameters. */
export async function openCarePlan(app, parameters) {
  await app.openPreview(parameters);
  await app.openTab(app.t('common.tabs.carePlan'));
}

export async function openSpecialDays(app, parameters) {
  await openCarePlan(app, parameters);
  await app.pressRow(app.t('specialDays.title'));
}

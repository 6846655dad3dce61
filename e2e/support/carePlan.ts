const SWIPE_STEP_COUNT = 10;

/** `parameters` are the preview's query parameters. */
export async function openCarePlan(app, parameters) {
  await app.openPreview(parameters);
  await app.openTab(app.t('common.tabs.carePlan'));
}

export async function openSpecialDays(app, parameters) {
  await openCarePlan(app, parameters);
  await app.pressRow(app.t('specialDays.title'));
}

/** Drags a finger from the center of `locator` by `offsetX` and `offsetY` points. */
export async function swipeElement(locator, { offsetX = 0, offsetY = 0 }) {
  const page = locator.page();
  const session = await page.context().newCDPSession(page);
  await locator.tap({ trial: true });
  const { x, y, width, height } = await locator.boundingBox();

  for (let stepIndex = 0; stepIndex <= SWIPE_STEP_COUNT; stepIndex++) {
    const progress = stepIndex / SWIPE_STEP_COUNT;
    await session.send('Input.dispatchTouchEvent', {
      type: stepIndex === 0 ? 'touchStart' : 'touchMove',
      touchPoints: [
        { x: x + width / 2 + offsetX * progress, y: y + height / 2 + offsetY * progress },
      ],
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

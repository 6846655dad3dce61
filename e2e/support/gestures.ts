const SWIPE_STEP_COUNT = 10;

export async function getCenter(locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

/** Aligns `locator` with the top of its scroll container, even if it is already visible. */
export function scrollToElement(locator) {
  return locator.evaluate((element) => element.scrollIntoView());
}

/** Drags the mouse from the point `start` to the point `end`. */
export async function dragPointer(page, start, end) {
  await page.mouse.move(start.x, start.y);
  await page.mouse.down();
  await page.mouse.move(end.x, end.y, { steps: SWIPE_STEP_COUNT });
  await page.mouse.up();
}

/** Drags a finger from the center of `locator` by `offsetX` and `offsetY` points. */
export async function swipeElement(locator, { offsetX = 0, offsetY = 0 }) {
  const page = locator.page();
  const session = await page.context().newCDPSession(page);
  await locator.tap({ trial: true });
  const { x, y } = await getCenter(locator);

  for (let stepIndex = 0; stepIndex <= SWIPE_STEP_COUNT; stepIndex++) {
    const progress = stepIndex / SWIPE_STEP_COUNT;
    await session.send('Input.dispatchTouchEvent', {
      type: stepIndex === 0 ? 'touchStart' : 'touchMove',
      touchPoints: [{ x: x + offsetX * progress, y: y + offsetY * progress }],
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

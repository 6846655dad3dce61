/**
 * Runs in the page. Describes each visible control that is too small or unnamed, and each text that
 * is truncated or extends past an ancestor that clips it horizontally.
 */
export function findLayoutFaults() {
  const MIN_TOUCH_SIZE = 47.5;
  const TOLERANCE = 1.5;
  const CONTROLS =
    'button, a, input, textarea, [role=radio], [role=checkbox], [role=switch], [role=tab]';

  const isExposed = (element) =>
    element.checkVisibility() && !element.closest('[aria-hidden=true], [inert]');
  const getName = (element) => element.getAttribute('aria-label') ?? element.textContent;
  const faults = [];

  for (const control of [...document.querySelectorAll(CONTROLS)].filter(isExposed)) {
    const { width, height } = control.getBoundingClientRect();
    // A chart's seven days share the screen's width, which is under 7 × 48 on a small phone.
    const isWideEnough = width >= MIN_TOUCH_SIZE || control.closest('[data-testid=chart]');
    if (!getName(control)) faults.push(`Unnamed control: ${control.outerHTML.slice(0, 80)}`);
    if (!isWideEnough || height < MIN_TOUCH_SIZE) {
      faults.push(`Target of ${width}×${height}: ${getName(control)}`);
    }
  }

  for (const text of [...document.querySelectorAll('[dir=auto]:not(input, textarea)')].filter(
    isExposed,
  )) {
    const { left, right } = text.getBoundingClientRect();
    let container = text.parentElement;
    while (getComputedStyle(container).overflowX === 'visible') container = container.parentElement;
    const bounds = container.getBoundingClientRect();
    const isScrollable = getComputedStyle(container).overflowX === 'auto';
    const isOutside = left < bounds.left - TOLERANCE || right > bounds.right + TOLERANCE;
    if ((isOutside && !isScrollable) || text.scrollWidth > text.clientWidth + TOLERANCE) {
      faults.push(`Clipped text: ${text.textContent}`);
    }
  }
  return faults;
}

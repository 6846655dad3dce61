import { Dimensions } from 'react-native';
import { MAX_FONT_SCALE } from '../../src/ui/theme/fontScale';

/** react-native-web ignores `maxFontSizeMultiplier`, so each cap is applied by selector. */
const MAX_SCALE_BY_SELECTOR = {
  body: Infinity,
  h1: MAX_FONT_SCALE.heading,
  '[role=tab]': MAX_FONT_SCALE.tabLabel,
  '[data-testid=chip]': MAX_FONT_SCALE.chip,
  '[data-testid=chart]': MAX_FONT_SCALE.chartLabel,
  '[data-testid=illustration]': MAX_FONT_SCALE.illustration,
};

/** Imitates the phone's text size setting. Takes effect in Chromium's mobile emulation only. */
export function applyFontScale(fontScale: number): void {
  Object.assign(Dimensions.get('window'), { fontScale });
  const styleSheet = new CSSStyleSheet();
  for (const [selector, maxScale] of Object.entries(MAX_SCALE_BY_SELECTOR)) {
    styleSheet.insertRule(
      `${selector} { text-size-adjust: ${100 * Math.min(fontScale, maxScale)}% }`,
    );
  }
  document.adoptedStyleSheets = [styleSheet];
}

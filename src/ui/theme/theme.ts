import { createContext, use } from 'react';
import { useWindowDimensions } from 'react-native';
import tokens from './tokens.json';

export const { spacing, radius, typography } = tokens;

export const MIN_TOUCH_SIZE = 48;
export const MAX_CONTENT_WIDTH = 560;
export const SERIF_FONT_FAMILY = 'Literata-Medium';
export const MOTION_DURATION_MS = 240;

const LIGHT_COLORS = {
  ...tokens.light,
  scrim: 'rgba(20, 25, 27, 0.6)',
  shadow: 'rgba(74, 58, 34, 0.07)',
  pressed: 'rgba(128, 128, 128, 0.18)',
};

export type Colors = typeof LIGHT_COLORS;

const DARK_COLORS: Colors = {
  ...tokens.dark,
  scrim: 'rgba(0, 0, 0, 0.7)',
  shadow: 'rgba(0, 0, 0, 0.2)',
  pressed: 'rgba(128, 128, 128, 0.24)',
};

/** Provided once, so that components do not each subscribe to the system's color scheme. */
export const IsDarkContext = createContext(false);

export function useIsDark(): boolean {
  return use(IsDarkContext);
}

export function getColors(isDark: boolean): Colors {
  return isDark ? DARK_COLORS : LIGHT_COLORS;
}

export function useColors(): Colors {
  return getColors(useIsDark());
}

const MIN_SIDE_BY_SIDE_WIDTH = 290;

/** Returns whether the text is so large for the window that controls must stack vertically. */
export function useIsLargeText(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return Math.min(width, MAX_CONTENT_WIDTH) / fontScale < MIN_SIDE_BY_SIDE_WIDTH;
}

/** Caps on the system font scale, for text that is already large or whose width is fixed. */
export const MAX_FONT_SCALE = {
  heading: 1.3,
  chip: 1.5,
  tabLabel: 1.1,
  chartLabel: 1.2,
  illustration: 1,
};

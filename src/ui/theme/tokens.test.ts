import { hex as getContrastRatio } from 'wcag-contrast';
import { KINDS } from '../../domain/enums';
import tokens from './tokens.json';

function listTextColorPairs(colors) {
  const tints = [...KINDS, 'boundary'].map((name) => colors[name]);
  const backgrounds = [
    colors.background,
    colors.surface,
    colors.surfaceVariant,
    colors.primaryContainer,
    ...tints.map(({ container }) => container),
  ];
  return [
    ...[colors.text, colors.textSecondary, colors.primary, colors.error].flatMap((text) =>
      backgrounds.map((background) => [text, background]),
    ),
    ...tints.map(({ accent, container }) => [accent, container]),
    ...KINDS.map((kind) => [colors.text, colors[kind].fill]),
    [colors.onPrimary, colors.primary],
    [colors.textSecondary, colors.divider],
  ];
}

test.each(['light', 'dark'])(
  'every text color of the %s theme has a contrast of at least 4.5:1',
  (theme) => {
    const weakPairs = listTextColorPairs(tokens[theme]).filter(
      (pair) => getContrastRatio(...pair) < 4.5,
    );

    expect(weakPairs).toEqual([]);
  },
);

import type { TextStyle } from 'react-native';
import { useI18n } from '../../i18n/I18nContext';
import type { Locale } from '../../i18n/locales';
import { SERIF_FONT_FAMILY, typography } from './theme';

export type TextVariant = keyof typeof typography;

/** The serif lacks these scripts. They use the system font, with this line height multiplier. */
const LINE_HEIGHT_SCALE_BY_LOCALE: Partial<Record<Locale, number>> = {
  ar: 1.2,
  hi: 1.2,
  ja: 1.1,
  ko: 1.1,
  'zh-Hans': 1.1,
  'zh-Hant': 1.1,
};

export function useTextStyle(variant: TextVariant): TextStyle {
  const { family, size, lineHeight } = typography[variant];
  const lineHeightScale = LINE_HEIGHT_SCALE_BY_LOCALE[useI18n().locale];
  const style = { fontSize: size, lineHeight: Math.round(lineHeight * (lineHeightScale ?? 1)) };
  if (family === 'system') return style;
  return lineHeightScale
    ? { ...style, fontWeight: '600' }
    : { ...style, fontFamily: SERIF_FONT_FAMILY };
}

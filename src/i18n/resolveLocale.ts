import { LOCALES, type Locale } from './locales';

export interface ResolvedLocale {
  /** Selects the translation. */
  locale: Locale;
  /** The device's own tag for that language. Its region selects date and number formats. */
  formatTag: string;
}

const TRADITIONAL_CHINESE_SUBTAGS = ['hant', 'tw', 'hk', 'mo'];

function matchLocale(languageTag: string): Locale | undefined {
  const [language, ...subtags] = languageTag.toLowerCase().split('-');
  if (language === 'zh') {
    const isTraditional =
      !subtags.includes('hans') &&
      subtags.some((subtag) => TRADITIONAL_CHINESE_SUBTAGS.includes(subtag));
    return isTraditional ? 'zh-Hant' : 'zh-Hans';
  }
  if (language === 'pt') return 'pt-BR';
  return LOCALES.find((locale) => locale === language);
}

/** Returns the translation for the first supported tag of `languageTags`, or English. */
export function resolveLocale(languageTags: readonly string[]): ResolvedLocale {
  for (const languageTag of languageTags) {
    const locale = matchLocale(languageTag);
    // Extensions such as `-u-ca-islamic` are removed, because all dates are Gregorian.
    if (locale) return { locale, formatTag: languageTag.replace(/-u-.*/, '') };
  }
  return { locale: 'en', formatTag: 'en' };
}

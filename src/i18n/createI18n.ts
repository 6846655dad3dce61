// Hermes has no Intl.PluralRules.
import 'intl-pluralrules';
import { createInstance, type TFunction } from 'i18next';
import { getWeekStartByRegion } from 'weekstart';
import type { Weekday } from '../domain/calendar';
import type { LocalePreferences } from '../services/Localization';
import { createFormatters, type Formatters } from './formatters';
import { loadTranslation } from './loadTranslation';
import { getDirection, type Direction, type Locale } from './locales';
import { resolveLocale } from './resolveLocale';

/** Translation and formatting for one set of preferences. A language change creates a new one. */
export interface I18n extends Formatters {
  preferences: LocalePreferences;
  locale: Locale;
  direction: Direction;
  weekStartsOn: Weekday;
  /** Never pass the user's text as a key or a value. */
  t: TFunction;
  /** Wraps `text` in the locale's quotation marks, unless it was typed with its own. */
  formatQuote(text: string): string;
  formatList(items: readonly string[]): string;
}

const QUOTED_TEXT_PATTERN = /^["“„«「][^"“”«»「」]*["”“»」]$/;

export function createI18n(preferences: LocalePreferences): I18n {
  const { locale, formatTag } = resolveLocale(preferences.languageTags);
  const formatters = createFormatters(formatTag, preferences.uses24HourClock);

  const instance = createInstance();
  void instance.init({
    lng: locale,
    fallbackLng: 'en',
    load: 'currentOnly',
    initAsync: false,
    resources: {
      en: { translation: loadTranslation('en') },
      [locale]: { translation: loadTranslation(locale) },
    },
    interpolation: { escapeValue: false },
  });
  instance.services.formatter?.add('number', formatters.formatNumber);
  const { t } = instance;

  return {
    ...formatters,
    preferences,
    locale,
    direction: getDirection(locale),
    weekStartsOn: getWeekStartByRegion(preferences.regionCode),
    t,
    formatQuote: (text) =>
      QUOTED_TEXT_PATTERN.test(text)
        ? text
        : t('common.openingQuote') + text + t('common.closingQuote'),
    formatList: (items) => items.join(t('common.listSeparator')),
  };
}

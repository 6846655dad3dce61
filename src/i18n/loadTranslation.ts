/* eslint-disable @typescript-eslint/no-require-imports -- `require` defers evaluation until a locale is used. */
import type { Locale } from './locales';
import english from './locales/en';

export type Translation = typeof english;

const LOADER_BY_LOCALE: Record<Locale, () => Translation> = {
  en: () => english,
  es: () => require('./locales/es').default,
  fr: () => require('./locales/fr').default,
  de: () => require('./locales/de').default,
  it: () => require('./locales/it').default,
  'pt-BR': () => require('./locales/pt-BR').default,
  nl: () => require('./locales/nl').default,
  pl: () => require('./locales/pl').default,
  tr: () => require('./locales/tr').default,
  ru: () => require('./locales/ru').default,
  ar: () => require('./locales/ar').default,
  hi: () => require('./locales/hi').default,
  id: () => require('./locales/id').default,
  vi: () => require('./locales/vi').default,
  ja: () => require('./locales/ja').default,
  ko: () => require('./locales/ko').default,
  'zh-Hans': () => require('./locales/zh-Hans').default,
  'zh-Hant': () => require('./locales/zh-Hant').default,
};

export function loadTranslation(locale: Locale): Translation {
  return LOADER_BY_LOCALE[locale]();
}

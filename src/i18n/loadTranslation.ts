import type { Locale } from './locales';
import english from './locales/en';

export type Translation = typeof english;

const LOADERS: Partial<Record<Locale, () => Translation>> = {};

export function loadTranslation(locale: Locale): Translation {
  return LOADERS[locale]?.() ?? english;
}

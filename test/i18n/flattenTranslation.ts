import { readFileSync } from 'node:fs';
import { loadTranslation } from '../../src/i18n/loadTranslation';

export const PLURAL_SUFFIX_PATTERN = /_(zero|one|two|few|many|other)$/;

function listEntries(node, prefix) {
  return Object.entries(node).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : listEntries(value, `${prefix}${key}.`),
  );
}

/** Returns every string of `locale`, the native ones included, by its dotted key. */
export function flattenTranslation(locale) {
  const native = JSON.parse(readFileSync(`src/i18n/locales/${locale}/native.json`, 'utf8'));
  return Object.fromEntries(listEntries({ ...loadTranslation(locale), native }, ''));
}

import { getTextLength } from '../../src/domain/textLength';
import { LOCALES } from '../../src/i18n/locales';
import { flattenTranslation, PLURAL_SUFFIX_PATTERN } from './flattenTranslation';
import sharedTextsByLocale from './textsSharedWithEnglish.json';

const PLACEHOLDER_PATTERN = /{{.*?}}/g;
const english = flattenTranslation('en');

function getEnglishText(key) {
  return english[key] ?? english[key.replace(PLURAL_SUFFIX_PATTERN, '_other')];
}

describe.each(LOCALES)('%s', (locale) => {
  const translation = flattenTranslation(locale);
  const hasWideGlyphs = /^(ja|ko|zh)/.test(locale);

  function findKeys(predicate) {
    return Object.keys(translation).filter((key) => predicate(key, translation[key]));
  }

  test('has exactly the English keys, with each plural form of its language', () => {
    const { pluralCategories } = new Intl.PluralRules(locale).resolvedOptions();
    const expectedKeys = Object.keys(english).flatMap((key) =>
      pluralCategories.map((category) => key.replace(PLURAL_SUFFIX_PATTERN, `_${category}`)),
    );

    expect(Object.keys(translation).sort()).toEqual([...new Set(expectedKeys)].sort());
  });

  test('keeps every placeholder', () => {
    function joinPlaceholders(key, text) {
      const placeholders = new Set(text.match(PLACEHOLDER_PATTERN));
      // Arabic expresses 0, 1 and 2 through the noun's form.
      if (locale === 'ar' && /_(zero|one|two)$/.test(key)) placeholders.delete('{{count, number}}');
      return [...placeholders].sort().join();
    }

    const changedKeys = findKeys(
      (key, text) => joinPlaceholders(key, text) !== joinPlaceholders(key, getEnglishText(key)),
    );

    expect(changedKeys).toEqual([]);
  });

  test('has no blank text', () => {
    expect(findKeys((_key, text) => text.trim() === '')).toEqual([]);
  });

  test('has no exclamation mark', () => {
    expect(findKeys((_key, text) => /[!！¡]/.test(text))).toEqual([]);
  });

  test('gives each prompt its own text', () => {
    const texts = findKeys((key) => /^prompts\..*\.text$/.test(key)).map((key) => translation[key]);

    expect(new Set(texts).size).toBe(texts.length);
  });

  test.each([
    ['widget texts', /\.widgetText$/, 40],
    ['topic labels', /^carePlan\.topics\./, 20],
    ['tab labels', /^common\.tabs\./, 12],
  ])('keeps %s within their length limit', (_name, keyPattern, maxNarrowLength) => {
    const maxLength = hasWideGlyphs ? maxNarrowLength / 2 : maxNarrowLength;

    expect(
      findKeys((key, text) => keyPattern.test(key) && getTextLength(text) > maxLength),
    ).toEqual([]);
  });
});

test.each(LOCALES.slice(1))('%s leaves no text untranslated', (locale) => {
  const sharedTexts = ['Pro', ...(sharedTextsByLocale[locale] ?? [])];

  const untranslatedEntries = Object.entries(flattenTranslation(locale)).filter(
    ([key, text]) =>
      text === getEnglishText(key) &&
      /\p{L}/u.test(text.replace(PLACEHOLDER_PATTERN, '')) &&
      !sharedTexts.includes(text),
  );

  expect(untranslatedEntries).toEqual([]);
});

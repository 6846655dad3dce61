const APOSTROPHES = /['‘’ʼ`´′＇]/g;

/** Anything but letters, combining marks and digits. Devanagari vowel signs are combining marks. */
const WORD_SEPARATORS = /[^\p{L}\p{M}\p{N}]+/gu;

/** Listed by script, because removing all of `\p{M}` would change Hindi and Japanese words. */
const IGNORED_CHARACTER_PATTERNS = [
  /[\u0300-\u036f]/g, // Latin and Cyrillic diacritics, including those of İ and ё
  /[\u064b-\u065f\u0670]/g, // Arabic vowel marks, and the hamza or madda of a decomposed letter
  /\u0640/g, // Arabic tatweel
  /\u093c/g, // Devanagari nukta
  /[\u00ad\u200c-\u200f]/g, // Soft hyphen, zero-width joiners and direction marks
  /[\ufe00-\ufe0f]/g, // Variation selectors
];

/** Spelling variants that Unicode decomposition does not unify. */
const REPLACEMENT_BY_CHARACTER = new Map([
  ['ı', 'i'],
  ['ß', 'ss'],
  ['ł', 'l'],
  ['đ', 'd'],
  ['œ', 'oe'],
  ['æ', 'ae'],
  ['\u0671', '\u0627'], // Arabic alef wasla to alef
  ['\u0649', '\u064a'], // Arabic alef maksura to yeh
  ['\u0629', '\u0647'], // Arabic teh marbuta to heh
  ['\u0901', '\u0902'], // Devanagari candrabindu to anusvara
]);

/**
 * Returns `text` in a form for comparison, not for display: lowercase words without diacritics or
 * apostrophes, separated by single spaces. The result does not depend on the device's locale.
 */
export function normalizeText(text: string): string {
  // NFKD separates diacritics from their letters and unifies full-width and half-width forms.
  const decomposedText = text.replace(APOSTROPHES, '').normalize('NFKD').toLowerCase();
  const foldedText = replaceSpellingVariants(removeIgnoredCharacters(decomposedText));
  // NFC restores voiced kana and Hangul syllables, so that a substring cannot match part of one.
  return foldedText.normalize('NFC').replace(WORD_SEPARATORS, ' ').trim();
}

/** Returns `text` with a space in place of each apostrophe. */
export function replaceApostrophesWithSpaces(text: string): string {
  return text.replace(APOSTROPHES, ' ');
}

function removeIgnoredCharacters(text: string): string {
  return IGNORED_CHARACTER_PATTERNS.reduce((result, pattern) => result.replace(pattern, ''), text);
}

function replaceSpellingVariants(text: string): string {
  return [...text]
    .map((character) => REPLACEMENT_BY_CHARACTER.get(character) ?? character)
    .join('');
}

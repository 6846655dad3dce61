import { countGraphemes } from 'unicode-segmenter/grapheme';

export const MAX_CHECK_IN_NOTE_LENGTH = 500;
export const MAX_PARTNER_WORDS_LENGTH = 280;
export const MAX_CARE_NOTE_LENGTH = 280;
export const MAX_SPECIAL_DAY_LABEL_LENGTH = 60;

/** Returns the length of `text` in graphemes, the unit of every text limit. */
export function getTextLength(text: string): number {
  return countGraphemes(text);
}

/** Returns whether `text` has only whitespace and invisible format characters. */
export function isBlankText(text: string): boolean {
  return /^[\s\p{Cf}]*$/u.test(text);
}

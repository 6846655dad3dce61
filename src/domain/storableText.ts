const SURROGATE_PAIR_OR_UNSTORABLE_UNIT = /[\ud800-\udbff][\udc00-\udfff]|[\0\ud800-\udfff]/g;

/**
 * Returns `text` with U+FFFD in place of each lone surrogate, which UTF-8 cannot encode, and of each
 * NUL, at which SQLite's string functions stop.
 */
export function replaceUnstorableCharacters(text: string): string {
  return text.replace(SURROGATE_PAIR_OR_UNSTORABLE_UNIT, (match) =>
    match.length === 2 ? match : '\ufffd',
  );
}

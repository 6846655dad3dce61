import { TOPICS, type Topic } from './enums';
import { normalizeText, replaceApostrophesWithSpaces } from './normalizeText';

/**
 * `wordPrefix` matches a keyword where a word begins. `substring` matches it anywhere, for
 * languages that omit spaces or attach particles to words (ja, zh, ko, ar).
 */
export type MatchMode = 'wordPrefix' | 'substring';

export interface KeywordList {
  /**
   * Comma-separated words or phrases. In either `matchMode`, a keyword that ends in `$` matches
   * whole words only: `tea$` matches "tea" but not "team".
   */
  readonly keywordsByTopic: Readonly<Record<Topic, string>>;
  readonly matchMode: MatchMode;
}

/** The Latin, full-width, ideographic and Arabic commas. */
const KEYWORD_SEPARATOR = /[,，、\u060c]/;
const WHOLE_WORD_SUFFIX = '$';

/**
 * Returns a function that lists, in `TOPICS` order, the topics for which `text` contains a keyword
 * from any of `keywordLists`. Keywords are normalized once, so reuse it between keystrokes.
 */
export function createTopicMatcher(
  keywordLists: readonly KeywordList[],
): (text: string) => Topic[] {
  const topicEntries = TOPICS.map((topic) => ({
    topic,
    searchTerms: keywordLists.flatMap(({ keywordsByTopic, matchMode }) =>
      parseSearchTerms(keywordsByTopic[topic], matchMode),
    ),
  }));

  return (text) => {
    const searchableText = createSearchableText(text);
    return topicEntries
      .filter(({ searchTerms }) => searchTerms.some((term) => searchableText.includes(term)))
      .map(({ topic }) => topic);
  };
}

/** Returns each non-empty keyword normalized, with a space wherever it requires a word boundary. */
function parseSearchTerms(keywords: string, matchMode: MatchMode): string[] {
  return keywords.split(KEYWORD_SEPARATOR).flatMap((keyword) => {
    const term = normalizeText(keyword);
    if (term === '') {
      return [];
    }
    if (keyword.trim().endsWith(WHOLE_WORD_SUFFIX)) {
      return [` ${term} `];
    }
    return [matchMode === 'wordPrefix' ? ` ${term}` : term];
  });
}

/**
 * Returns two normalized, space-padded lines, because an apostrophe can be part of a word ("don't"
 * must match `dont`) or a word boundary ("l'argent" must match `argent`).
 */
function createSearchableText(text: string): string {
  return ` ${normalizeText(text)} \n ${normalizeText(replaceApostrophesWithSpaces(text))} `;
}

import type { Topic } from '../domain/enums';
import { createTopicMatcher, type KeywordList } from '../domain/topicMatching';
import { loadTranslation } from './loadTranslation';
import type { Locale } from './locales';

/** Locales that omit spaces between words or attach particles to them. */
const SUBSTRING_LOCALES: readonly Locale[] = ['ja', 'ko', 'zh-Hans', 'zh-Hant', 'ar'];

/** Returns a topic matcher for the keywords of `locale` and of English. */
export function createLocaleTopicMatcher(locale: Locale): (text: string) => Topic[] {
  const keywordLocales: readonly Locale[] = locale === 'en' ? ['en'] : [locale, 'en'];
  return createTopicMatcher(keywordLocales.map(loadKeywordList));
}

function loadKeywordList(locale: Locale): KeywordList {
  return {
    keywordsByTopic: loadTranslation(locale).topicKeywords,
    matchMode: SUBSTRING_LOCALES.includes(locale) ? 'substring' : 'wordPrefix',
  };
}

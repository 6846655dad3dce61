import { readdirSync, readFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import { TOPICS } from '../../src/domain/enums';
import { createLocaleTopicMatcher } from '../../src/i18n/createLocaleTopicMatcher';
import { LOCALES } from '../../src/i18n/locales';

/** Holds one `<locale>.json` of model-written, model-labelled sentences, keyed by topic. */
const FIXTURE_DIRECTORY = join(__dirname, '../fixtures/boundarySentences');
const MIN_RECALL = 0.9;

const fixtureLocales = readdirSync(FIXTURE_DIRECTORY)
  .filter((fileName) => fileName.endsWith('.json'))
  .map((fileName) => basename(fileName, '.json'));

describe.each(fixtureLocales)('boundary sentences in %s', (locale) => {
  const sentencesByTopic = JSON.parse(
    readFileSync(join(FIXTURE_DIRECTORY, `${locale}.json`), 'utf8'),
  );

  test('the fixture is named after a supported locale', () => {
    expect(LOCALES).toContain(locale);
  });

  test('the fixture has sentences for every topic', () => {
    expect(TOPICS.filter((topic) => !sentencesByTopic[topic]?.length)).toEqual([]);
  });

  test('the expected topic is preselected for at least 90% of the sentences', () => {
    const matchTopics = createLocaleTopicMatcher(locale);
    const samples = TOPICS.flatMap((topic) =>
      sentencesByTopic[topic].map((sentence) => ({ topic, sentence })),
    );

    const matchedSamples = samples.filter(({ topic, sentence }) =>
      matchTopics(sentence).includes(topic),
    );

    expect(matchedSamples.length / samples.length).toBeGreaterThanOrEqual(MIN_RECALL);
  });
});

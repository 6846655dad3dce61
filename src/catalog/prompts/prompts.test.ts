import { KINDS, TOPICS } from '../../domain/enums';
import englishPrompts from '../../i18n/locales/en/prompts.json';
import { getPrompt, hasPrompt, PROMPTS } from './index';

const EFFORT_LEVELS = [0, 1, 2];
const TEXT_FIELDS = ['text', 'reason', 'widgetText'] as const;
const MAX_WORD_OVERLAP = 0.5;

const entries = Object.entries(englishPrompts).map(([id, entry]) => ({ id, ...entry }));
const allStrings = entries.flatMap((entry) => TEXT_FIELDS.map((field) => entry[field]));
const widgetTexts = entries.map((entry) => entry.widgetText);

function getWords(text: string): Set<string> {
  return new Set(text.toLowerCase().match(/[a-z’]+/g));
}

/** Returns the Jaccard index of two word sets: 0 if disjoint, 1 if equal. */
function getWordOverlap(first: Set<string>, second: Set<string>): number {
  const sharedCount = [...first].filter((word) => second.has(word)).length;
  return sharedCount / (first.size + second.size - sharedCount);
}

describe('prompt lookup', () => {
  test('getPrompt returns the prompt with the given id', () => {
    expect(getPrompt('repair-07')).toMatchObject({ id: 'repair-07', kind: 'repair' });
  });

  test('getPrompt throws an error that names an unknown id', () => {
    expect(() => getPrompt('listen-99')).toThrow('listen-99');
  });

  test('hasPrompt is true for a catalog id', () => {
    expect(hasPrompt('listen-01')).toBe(true);
  });

  test('hasPrompt is false for an unknown id', () => {
    expect(hasPrompt('listen-99')).toBe(false);
  });
});

describe('catalog structure', () => {
  const promptIds = PROMPTS.map((prompt) => prompt.id);

  test('ids are unique', () => {
    expect(new Set(promptIds).size).toBe(promptIds.length);
  });

  test('ids match the keys of the English text', () => {
    expect(Object.keys(englishPrompts).sort()).toEqual([...promptIds].sort());
  });

  test('durations are between 2 and 30 minutes', () => {
    const outOfRange = PROMPTS.filter(
      (prompt) => prompt.durationMinutes < 2 || prompt.durationMinutes > 30,
    );
    expect(outOfRange).toEqual([]);
  });

  test.each(TOPICS)('at least 3 prompts have the topic %s', (topic) => {
    const matches = PROMPTS.filter((prompt) => prompt.topics.includes(topic));
    expect(matches.length).toBeGreaterThanOrEqual(3);
  });
});

describe.each(KINDS)('%s prompts', (kind) => {
  const prompts = PROMPTS.filter((prompt) => prompt.kind === kind);
  const distancePrompts = prompts.filter((prompt) => !prompt.requiresProximity);
  const unrestrictedPrompts = distancePrompts.filter(
    (prompt) => prompt.topics.length === 0 && prompt.needsCareCategory === null,
  );

  test('ids run from 01 to 50', () => {
    const expectedIds = Array.from(
      { length: 50 },
      (_, index) => `${kind}-${String(index + 1).padStart(2, '0')}`,
    );
    expect(prompts.map((prompt) => prompt.id)).toEqual(expectedIds);
  });

  test('at least 10 use a Care Item', () => {
    const matches = prompts.filter((prompt) => prompt.needsCareCategory !== null);
    expect(matches.length).toBeGreaterThanOrEqual(10);
  });

  test.each(['like', 'ask', 'dislike'])('at least 3 use the Care category %s', (category) => {
    const matches = prompts.filter((prompt) => prompt.needsCareCategory === category);
    expect(matches.length).toBeGreaterThanOrEqual(3);
  });

  test('at least 20 work at a distance', () => {
    expect(distancePrompts.length).toBeGreaterThanOrEqual(20);
  });

  test('at least 12 are unrestricted: no proximity, topic or Care Item', () => {
    expect(unrestrictedPrompts.length).toBeGreaterThanOrEqual(12);
  });

  test.each(EFFORT_LEVELS)('at least 10 have effort level %i', (effortLevel) => {
    const matches = prompts.filter((prompt) => prompt.effortLevel === effortLevel);
    expect(matches.length).toBeGreaterThanOrEqual(10);
  });

  test.each(EFFORT_LEVELS)('an unrestricted prompt has effort level %i', (effortLevel) => {
    expect(unrestrictedPrompts.map((prompt) => prompt.effortLevel)).toContain(effortLevel);
  });
});

describe('topic tags', () => {
  test.each([
    ['touch', /\b(touch|hug|kiss|massage|dance)\b/i],
    ['surprises', /\bsurprises?\b/i],
    ['messaging', /\b(send|messages?|voice note|a call)\b/i],
    ['family', /\b(family|relatives?)\b/i],
    ['friends', /\bfriends?\b/i],
    ['money', /\b(money|bill|spending)\b/i],
    ['food', /\b(meal|snack|drink|eat|cooked)\b/i],
    ['photos', /\b(photos?|a picture)\b/i],
    ['jokes', /\b(jokes?|funny|teasing)\b/i],
  ] as const)('a text that mentions %s has that topic', (topic, pattern) => {
    const untagged = entries.filter(
      (entry) => pattern.test(entry.text) && !getPrompt(entry.id).topics.includes(topic),
    );
    expect(untagged).toEqual([]);
  });
});

describe('English wording', () => {
  test.each([
    ['text', 120],
    ['reason', 95],
    ['widgetText', 36],
  ] as const)('%s has 1 to %i characters', (field, maxLength) => {
    const values = entries.map((entry) => entry[field]);
    expect(values.filter((value) => value === '' || value.length > maxLength)).toEqual([]);
  });

  test.each([
    ['gendered words', /\b(he|she|him|his|hers?|(him|her)self|(wo)?m[ae]n|(boy|girl)friend)\b/i],
    ['marriage words', /\b(husband|wife|spouse|marry|married|marriage|wedding)\b/i],
    ['words for children', /\b(child|children|kids?|baby|sons?|daughters?)\b/i],
    ['alcohol words', /\b(alcohol|wine|beer|cocktails?|champagne|bar|pub)\b/i],
    ['car words', /\b(cars?|drive|driving|parking)\b/i],
    ['scoring language', /\b(scores?|streaks?|badges?|good time to ask)\b/i],
    ['claims of proof', /\b(proven|studies|science|research shows)\b/i],
    ['exclamation marks', /!/],
    ['em or en dashes', /[—–]/],
    ['straight quotes', /['"]/],
    ['placeholders', /[{}<>[\]]/],
  ])('no string contains %s', (_description, pattern) => {
    expect(allStrings.filter((value) => pattern.test(value))).toEqual([]);
  });

  test('widgetText does not reveal a partner or relationship', () => {
    const pattern =
      /\b(partner|relationship|couple|love|they|them|their|together|date|hug|kiss)s?\b/i;
    expect(widgetTexts.filter((value) => pattern.test(value))).toEqual([]);
  });

  test('widgetText has no final period', () => {
    expect(widgetTexts.filter((value) => value.endsWith('.'))).toEqual([]);
  });

  test.each(TEXT_FIELDS)('%s has no duplicates', (field) => {
    const values = entries.map((entry) => entry[field]);
    expect(values.filter((value, index) => values.indexOf(value) !== index)).toEqual([]);
  });

  test('no two texts are near-duplicates by word overlap', () => {
    const texts = entries.map((entry) => ({ id: entry.id, words: getWords(entry.text) }));
    const similarPairs = texts.flatMap((first, index) =>
      texts
        .slice(index + 1)
        .filter((second) => getWordOverlap(first.words, second.words) > MAX_WORD_OVERLAP)
        .map((second) => [first.id, second.id]),
    );
    expect(similarPairs).toEqual([]);
  });
});

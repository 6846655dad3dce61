import { SITUATIONS } from '../../domain/enums';
import { OBSERVATIONS } from '../../domain/help/observations';
import englishText from '../../i18n/locales/en/helpCards.json';
import { getHelpCard, hasHelpCard, HELP_CARDS, OBSERVATIONS_BY_SITUATION } from './index';

const cardIds = HELP_CARDS.map((card) => card.id);

describe('Help catalog', () => {
  test('has unique card ids', () => {
    expect(cardIds).toEqual([...new Set(cardIds)]);
  });

  test('offers every observation in some situation', () => {
    expect(new Set(Object.values(OBSERVATIONS_BY_SITUATION).flat())).toEqual(new Set(OBSERVATIONS));
  });

  test.each([
    ['argued-pause', true],
    ['argued-unknown', false],
  ])('hasHelpCard(%j) returns %j', (id, expected) => {
    expect(hasHelpCard(id)).toBe(expected);
  });

  test('getHelpCard returns the card with the id', () => {
    expect(getHelpCard('argued-pause').id).toBe('argued-pause');
  });

  test('getHelpCard throws for an unknown id', () => {
    expect(() => getHelpCard('argued-unknown')).toThrow('Unknown Help card id: argued-unknown');
  });
});

describe.each(SITUATIONS)('situation %s', (situation) => {
  const cards = HELP_CARDS.filter((card) => card.situation === situation);
  const observations = OBSERVATIONS_BY_SITUATION[situation];

  test('has 8 or 9 cards', () => {
    expect([8, 9]).toContain(cards.length);
  });

  test('has 5 or 6 distinct observations', () => {
    expect([5, 6]).toContain(new Set(observations).size);
  });

  test('has kebab-case card ids that start with the situation', () => {
    const prefix = situation.replace(/[A-Z]/g, '-$&').toLowerCase();
    const idPattern = new RegExp(`^${prefix}(-[a-z]+)+$`);

    expect(cards.filter((card) => !idPattern.test(card.id))).toEqual([]);
  });

  test('has a card without topics in every stage that it uses', () => {
    const topicFreeCards = cards.filter((card) => card.topics.length === 0);

    expect(new Set(topicFreeCards.map((card) => card.stage))).toEqual(
      new Set(cards.map((card) => card.stage)),
    );
  });

  test('offers an observation that marks each card as helpful', () => {
    const unmarkableCards = cards.filter(
      (card) => !card.helpfulObservations.some((observation) => observations.includes(observation)),
    );

    expect(unmarkableCards).toEqual([]);
  });

  test('offers an observation that marks no card as helpful', () => {
    const helpfulObservations = cards.flatMap((card) => card.helpfulObservations);

    expect(
      observations.filter((observation) => !helpfulObservations.includes(observation)),
    ).not.toEqual([]);
  });
});

describe('English Help text', () => {
  const cardTexts = Object.values(englishText.cards);
  const titles = cardTexts.map((text) => text.title);
  const bodies = cardTexts.map((text) => text.body);
  const scripts = cardTexts.flatMap((text) => ('say' in text ? [text.say] : []));
  const observationLabels = Object.values(englishText.observations);
  const allTexts = [...titles, ...bodies, ...scripts, ...observationLabels];

  test('has an entry for each card', () => {
    expect(Object.keys(englishText.cards)).toEqual(cardIds);
  });

  test('has a label for each observation', () => {
    expect(Object.keys(englishText.observations)).toEqual(OBSERVATIONS);
  });

  test('has a script exactly where hasScript is true', () => {
    const mismatches = Object.entries(englishText.cards).filter(
      ([id, text]) => getHelpCard(id).hasScript !== Object.keys(text).includes('say'),
    );

    expect(mismatches).toEqual([]);
  });

  test('has no duplicate text', () => {
    expect(allTexts).toEqual([...new Set(allTexts)]);
  });

  test.each([
    ['titles', 50, titles],
    ['bodies', 150, bodies],
    ['scripts', 100, scripts],
    ['observation labels', 40, observationLabels],
  ])('limits %s to %d characters', (_name, maxLength, texts) => {
    expect(texts.filter((text) => text.length > maxLength)).toEqual([]);
  });

  test.each([
    ['exclamation marks', /!/],
    ['em or en dashes', /[—–]/],
    ['straight apostrophes', /'/],
    ['quotation marks', /["“”]/],
    ['gendered words', /\b(he|she|him|his|hers?|husband|wife|boyfriend|girlfriend)\b/i],
    ['therapy jargon', /\b(validat|trigger|regulat|toxic|attachment|hold space)/i],
    ['claims of proof', /\b(proven|research|studies|science|experts?)\b/i],
  ])('contains no %s', (_name, pattern) => {
    expect(allTexts.filter((text) => pattern.test(text))).toEqual([]);
  });
});

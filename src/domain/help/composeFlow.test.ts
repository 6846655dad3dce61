import fc from 'fast-check';

import { HELP_CARDS } from '../../catalog/help';
import { SITUATIONS, TOPICS } from '../enums';
import { composeFlow, rebuildFlow, type SavedFlow } from './composeFlow';
import { HELP_STAGES, type HelpCard } from './helpCard';
import { OBSERVATIONS } from './observations';

const PROPERTY_PARAMETERS = { seed: 1, numRuns: 500 };

const UPSET_MEMORY: SavedFlow = {
  situation: 'upset',
  stepIds: ['upset-nothing-to-fix', 'upset-attention', 'upset-check', 'upset-hug'],
  noticed: ['heardNeed'],
};

/** `getRandom` selects the first candidate of each stage. None of those is in `UPSET_MEMORY`. */
const UPSET_OPTIONS = {
  cards: HELP_CARDS,
  situation: 'upset',
  blockedTopics: [],
  memories: [],
  getRandom: () => 0,
} as const;

const memoryArbitrary = fc.record({
  situation: fc.constantFrom(...SITUATIONS),
  stepIds: fc.shuffledSubarray(getIds(HELP_CARDS)),
  noticed: fc.subarray([...OBSERVATIONS]),
});

const optionsArbitrary = fc.record({
  cards: fc.constant(HELP_CARDS),
  situation: fc.constantFrom(...SITUATIONS),
  blockedTopics: fc.subarray([...TOPICS]),
  memories: fc.array(memoryArbitrary),
  memory: memoryArbitrary,
  getRandom: fc
    .infiniteStream(fc.nat(99))
    .map((percentages) => () => percentages.next().value / 100),
});

function getIds(cards: readonly HelpCard[]) {
  return cards.map((card) => card.id);
}

describe.each([
  ['composeFlow', composeFlow],
  ['rebuildFlow', rebuildFlow],
])('%s, for any blocked topics and memories,', (_name, createFlow) => {
  test('returns 3 to 5 cards', () => {
    fc.assert(
      fc.property(optionsArbitrary, (options) => {
        const flow = createFlow(options);

        expect(flow.length).toBeGreaterThanOrEqual(3);
        expect(flow.length).toBeLessThanOrEqual(5);
      }),
      PROPERTY_PARAMETERS,
    );
  });

  test('returns no card with a blocked topic', () => {
    fc.assert(
      fc.property(optionsArbitrary, (options) => {
        const topics = createFlow(options).flatMap((card) => card.topics);

        expect(topics.filter((topic) => options.blockedTopics.includes(topic))).toEqual([]);
      }),
      PROPERTY_PARAMETERS,
    );
  });

  test('starts with a settle card', () => {
    fc.assert(
      fc.property(optionsArbitrary, (options) => {
        expect(createFlow(options)[0]).toMatchObject({ stage: 'settle' });
      }),
      PROPERTY_PARAMETERS,
    );
  });

  test('returns stages in strictly ascending order', () => {
    fc.assert(
      fc.property(optionsArbitrary, (options) => {
        const stages = createFlow(options).map((card) => card.stage);

        expect(stages).toEqual(HELP_STAGES.filter((stage) => stages.includes(stage)));
      }),
      PROPERTY_PARAMETERS,
    );
  });
});

describe('composeFlow', () => {
  test('returns only cards of the situation', () => {
    fc.assert(
      fc.property(optionsArbitrary, (options) => {
        const situations = composeFlow(options).map((card) => card.situation);

        expect(new Set(situations)).toEqual(new Set([options.situation]));
      }),
      PROPERTY_PARAMETERS,
    );
  });

  test.each(SITUATIONS)('reaches every %s card as the random value varies', (situation) => {
    const selectedCards = [0, 0.5, 0.999].flatMap((randomValue) =>
      composeFlow({ ...UPSET_OPTIONS, situation, getRandom: () => randomValue }),
    );

    const expectedCards = HELP_CARDS.filter((card) => card.situation === situation);
    expect(new Set(selectedCards)).toEqual(new Set(expectedCards));
  });

  test.each([0, 0.5, 0.999])('keeps a helpful card when the random value is %d', (randomValue) => {
    const flow = composeFlow({
      ...UPSET_OPTIONS,
      memories: [UPSET_MEMORY],
      getRandom: () => randomValue,
    });

    expect(getIds(flow)).toContain('upset-hug');
  });

  test('does not keep a saved card that no observation marks as helpful', () => {
    const flow = composeFlow({
      ...UPSET_OPTIONS,
      memories: [{ ...UPSET_MEMORY, noticed: ['hardToStayCalm'] }],
    });

    expect(flow).toEqual(composeFlow(UPSET_OPTIONS));
  });

  test('excludes a helpful card whose topic is blocked', () => {
    const flow = composeFlow({
      ...UPSET_OPTIONS,
      memories: [UPSET_MEMORY],
      blockedTopics: ['touch'],
    });

    expect(getIds(flow)).not.toContain('upset-hug');
  });

  test('omits a stage whose cards are all blocked', () => {
    const cards = HELP_CARDS.filter((card) => UPSET_MEMORY.stepIds.includes(card.id));

    const flow = composeFlow({ ...UPSET_OPTIONS, cards, blockedTopics: ['touch'] });

    expect(getIds(flow)).toEqual(['upset-nothing-to-fix', 'upset-attention', 'upset-check']);
  });
});

describe('rebuildFlow', () => {
  test('returns the saved steps while the blocked topics are unchanged', () => {
    fc.assert(
      fc.property(optionsArbitrary, (options) => {
        const flow = composeFlow(options);
        const memory = { situation: options.situation, stepIds: getIds(flow), noticed: [] };

        expect(rebuildFlow({ ...options, memory })).toEqual(flow);
      }),
      PROPERTY_PARAMETERS,
    );
  });

  test('replaces only the step that is now blocked', () => {
    const flow = rebuildFlow({ cards: HELP_CARDS, memory: UPSET_MEMORY, blockedTopics: ['touch'] });

    expect(getIds(flow)).toEqual([
      'upset-nothing-to-fix',
      'upset-attention',
      'upset-check',
      'upset-ask-need',
    ]);
  });

  test('replaces a step that is missing from the catalog', () => {
    const cards = HELP_CARDS.filter((card) => card.id !== 'upset-attention');

    const flow = rebuildFlow({ cards, memory: UPSET_MEMORY, blockedTopics: [] });

    expect(getIds(flow)).toEqual(['upset-nothing-to-fix', 'upset-ask', 'upset-check', 'upset-hug']);
  });
});

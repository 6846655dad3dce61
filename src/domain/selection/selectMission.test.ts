import {
  createCareItem,
  createDoneRecord,
  createMission,
  TODAY,
} from '../../../test/support/factories';
import { getPrompt, PROMPTS } from '../../catalog/prompts';
import { getWeekday, listDates } from '../calendar';
import { INITIAL_WEIGHT_BY_KIND } from '../learning/kindWeight';
import { getConstraints } from './constraints';
import { selectMission } from './selectMission';

function createInput({ careItems = [], ...overrides } = {}) {
  return {
    date: TODAY,
    alternateIndex: 0,
    randomSeed: 1,
    prompts: PROMPTS,
    constraints: getConstraints(careItems, { blockedTopics: [], isApart: false }),
    weightByKind: INITIAL_WEIGHT_BY_KIND,
    history: [],
    isPro: false,
    ...overrides,
  };
}

function sampleSelections(options) {
  return Array.from({ length: 1000 }, (_, randomSeed) =>
    selectMission(createInput({ ...options, randomSeed })),
  );
}

function getShare(options, predicate) {
  return sampleSelections(options).filter(predicate).length / 1000;
}

function simulateYear(careItems) {
  const history = [];
  for (const date of listDates(TODAY, 365)) {
    const selection = selectMission(createInput({ careItems, date, history }));
    history.push({ mission: createMission({ date, ...selection }), checkIn: null });
  }
  return history.map(({ mission }) => mission);
}

const hasFoodTopic = ({ promptId }) => getPrompt(promptId).topics.includes('food');

test('returns the same selection for the same input', () => {
  expect(selectMission(createInput())).toEqual(selectMission(createInput()));
});

test('picks a kind in proportion to its weight', () => {
  const weightByKind = { ...INITIAL_WEIGHT_BY_KIND, repair: 3 };

  expect(getShare({ weightByKind }, ({ kind }) => kind === 'repair')).toBeCloseTo(3 / 7, 1);
});

test('quotes a Care Item in about one mission of three over a year', () => {
  const careItems = ['like', 'ask', 'dislike'].map((category) => createCareItem({ category }));

  const quotingMissions = simulateYear(careItems).filter(({ careItemId }) => careItemId);

  expect(quotingMissions.length / 365).toBeCloseTo(1 / 3, 1);
});

test('quotes every item of a category before it repeats one', () => {
  const careItems = [createCareItem(), createCareItem(), createCareItem(), createCareItem()];

  const quotedIds = simulateYear(careItems).flatMap(({ careItemId }) => careItemId ?? []);

  expect(new Set(quotedIds.slice(0, 4)).size).toBe(4);
});

test('makes a disliked topic rare', () => {
  const careItems = [createCareItem({ category: 'dislike', topics: ['food'] })];

  expect(getShare({ careItems }, hasFoodTopic)).toBeLessThan(getShare({}, hasFoodTopic) / 3);
});

test('makes a liked topic more frequent', () => {
  const careItems = [createCareItem({ category: 'like', topics: ['food'] })];

  expect(getShare({ careItems }, hasFoodTopic)).toBeGreaterThan(getShare({}, hasFoodTopic) * 1.3);
});

test('gives no personal reason without a Care Plan or check-ins', () => {
  expect(getShare({ isPro: true }, ({ selectionReason }) => selectionReason)).toBe(0);
});

describe('with a history in which Saturdays took effort and only listening went well', () => {
  const history = listDates('2026-11-01', 56).map((date, index) =>
    createDoneRecord({
      date,
      kind: index % 2 ? 'listen' : 'care',
      outcome: index % 2 ? 'well' : 'mixed',
      effort: getWeekday(date) === 6 ? 5 : 2,
    }),
  );

  test('Pro prefers light prompts on a Saturday', () => {
    const isLight = ({ promptId }) => getPrompt(promptId).effortLevel === 0;

    expect(getShare({ history, isPro: true }, isLight)).toBeGreaterThan(0.9);
  });

  test('Pro picks listening more often than the stored weights alone', () => {
    const isListening = ({ kind }) => kind === 'listen';

    expect(getShare({ history, isPro: true }, isListening)).toBeGreaterThan(
      1.5 * getShare({ history }, isListening),
    );
  });

  test('says that a kind went well only for listening', () => {
    const selections = sampleSelections({ history, isPro: true, date: '2027-01-10' });

    const kinds = selections
      .filter(({ selectionReason }) => selectionReason === 'kindWentWell')
      .map(({ kind }) => kind);

    expect(new Set(kinds)).toEqual(new Set(['listen']));
  });

  test('never tells a free user that the weekday shaped the choice', () => {
    expect(
      getShare({ history }, ({ selectionReason }) => selectionReason === 'lighterWeekday'),
    ).toBe(0);
  });
});

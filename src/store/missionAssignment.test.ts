import fc from 'fast-check';
import { createTestStore } from '../../test/support/createTestStore';
import { createEntitlement, NOW, TODAY } from '../../test/support/factories';
import { storedDataArbitrary } from '../../test/support/storedDataArbitrary';
import { getPrompt } from '../catalog/prompts';
import { readUserData } from '../database/userData';
import { listDates } from '../domain/calendar';
import { KINDS, TOPICS } from '../domain/enums';
import { chooseAlternate, refreshToday, saveCheckIn } from './commands/missions';
import { selectTodayRecord } from './selectors';

const PROPERTY_OPTIONS = { seed: 20270109, numRuns: 40 };

/** Opens the app on `dayCount` consecutive days. Returns the missions offered on each. */
function simulateDays(store, dayCount, alternateCount) {
  return listDates(TODAY, dayCount).map((date) => {
    store.services.clock.setTime(`${date}T09:00:00Z`);
    refreshToday(store);
    const offers = [selectTodayRecord(store.getState()).mission];
    for (let index = 0; index < alternateCount; index++) {
      chooseAlternate(store);
      offers.push(selectTodayRecord(store.getState()).mission);
    }
    saveCheckIn(store, date, { outcome: 'well', effort: 2, note: '' });
    return offers;
  });
}

function checkSimulatedWeeks(checkOffers) {
  const property = fc.asyncProperty(storedDataArbitrary, async (data) => {
    checkOffers(simulateDays(await createTestStore(data), 7, 2), data);
  });
  return fc.assert(property, PROPERTY_OPTIONS);
}

function listBlockedTopics({ careItems, settings }) {
  const boundaries = careItems.filter(({ category }) => category === 'boundary');
  return [...settings.blockedTopics, ...boundaries.flatMap(({ topics }) => topics)];
}

test('offers only prompts of the mission’s own, valid kind', () =>
  checkSimulatedWeeks((days) => {
    for (const { kind, promptId } of days.flat()) {
      expect(KINDS).toContain(kind);
      expect(getPrompt(promptId).kind).toBe(kind);
    }
  }));

test('never offers the final kind of the previous date', () =>
  checkSimulatedWeeks((days) => {
    days.slice(1).forEach((offers, previousIndex) => {
      expect(offers.map(({ kind }) => kind)).not.toContain(days[previousIndex].at(-1).kind);
    });
  }));

test('never offers a blocked topic, alternates included', () =>
  checkSimulatedWeeks((days, data) => {
    const topics = days.flat().flatMap(({ promptId }) => getPrompt(promptId).topics);
    expect(topics.filter((topic) => listBlockedTopics(data).includes(topic))).toEqual([]);
  }));

test('never quotes a boundary or an item with a blocked topic', () =>
  checkSimulatedWeeks((days, data) => {
    const quotedIds = days.flat().map(({ careItemId }) => careItemId);
    for (const item of data.careItems.filter(({ id }) => quotedIds.includes(id))) {
      expect(item.category).not.toBe('boundary');
      expect(item.topics.filter((topic) => listBlockedTopics(data).includes(topic))).toEqual([]);
    }
  }));

test('offers an allowed mission every day with every topic blocked and the couple apart', async () => {
  const property = fc.asyncProperty(storedDataArbitrary, async (data) => {
    const settings = { ...data.settings, blockedTopics: [...TOPICS], isApart: true };
    const store = await createTestStore({ ...data, settings });

    for (const { promptId } of simulateDays(store, 100, 2).flat()) {
      expect(getPrompt(promptId)).toMatchObject({ topics: [], requiresProximity: false });
    }
  });
  await fc.assert(property, { ...PROPERTY_OPTIONS, numRuns: 5 });
});

test.each([1, 2, 3])(
  'repeats no prompt within 60 days over a year (seed %i)',
  async (randomSeed) => {
    const store = await createTestStore({ settings: { randomSeed } });

    const promptIds = simulateDays(store, 365, 0).map(([{ promptId }]) => promptId);

    const repeats = promptIds.filter((id, index) =>
      promptIds.slice(index + 1, index + 61).includes(id),
    );
    expect(repeats).toEqual([]);
  },
);

test('returns to no prompt already shown today while another remains', async () => {
  const store = await createTestStore({ entitlement: createEntitlement() });

  const [offers] = simulateDays(store, 1, 150);

  expect(new Set(offers.map(({ promptId }) => promptId)).size).toBe(151);
});

test('keeps changing the prompt after every allowed one was shown today', async () => {
  const store = await createTestStore({ entitlement: createEntitlement() });

  const [offers] = simulateDays(store, 1, 300);

  expect(offers.filter((offer, index) => offer.promptId === offers[index + 1]?.promptId)).toEqual(
    [],
  );
});

test('stores one mission for each visited date under any clock and zone changes', async () => {
  const changeArbitrary = fc.record({
    hourOffset: fc.integer({ min: -100, max: 100 }),
    timeZone: fc.constantFrom(
      'Pacific/Kiritimati',
      'Asia/Kathmandu',
      'Europe/Berlin',
      'Pacific/Pago_Pago',
    ),
  });
  const property = fc.asyncProperty(
    fc.array(changeArbitrary, { maxLength: 30 }),
    async (changes) => {
      const store = await createTestStore();
      const visitedDates = new Set([TODAY]);

      for (const { hourOffset, timeZone } of changes) {
        const instant = new Date(Date.parse(NOW) + hourOffset * 3_600_000);
        store.services.clock.setTime(instant);
        store.services.clock.setTimeZone(timeZone);
        refreshToday(store);
        visitedDates.add(instant.toLocaleDateString('sv-SE', { timeZone }));
      }

      expect(readUserData(store.database).missions.map(({ date }) => date)).toEqual([
        ...visitedDates,
      ]);
    },
  );
  await fc.assert(property, PROPERTY_OPTIONS);
});

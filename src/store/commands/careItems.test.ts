import { createTestStore } from '../../../test/support/createTestStore';
import {
  createCareItem,
  createCareItems,
  createEntitlement,
  createMission,
  NOW,
} from '../../../test/support/factories';
import { PROMPTS } from '../../catalog/prompts';
import { readStoredState } from '../AppState';
import { selectTodayRecord } from '../selectors';
import { addCareItem, deleteCareItem, updateCareItem } from './careItems';

const INPUT = { category: 'like', partnerWords: 'Tea', topics: [], heardOn: null, note: '' };
const LIKE_PROMPT = PROMPTS.find(({ needsCareCategory }) => needsCareCategory === 'like');
const TOUCH_PROMPT = PROMPTS.find(
  ({ topics, needsCareCategory }) => topics.includes('touch') && !needsCareCategory,
);

function readDatabaseState(store) {
  return readStoredState(store.database, store.getState().today);
}

function getTodayMission(store) {
  return selectTodayRecord(store.getState()).mission;
}

async function createStoreQuotingItem(missionOverrides) {
  const careItem = createCareItem();
  const mission = createMission({
    kind: LIKE_PROMPT.kind,
    promptId: LIKE_PROMPT.id,
    careItemId: careItem.id,
    alternatesUsed: 1,
    ...missionOverrides,
  });
  const store = await createTestStore({ careItems: [careItem], missions: [mission] });
  return { store, careItem, mission };
}

/** Matches the same day's pending mission with another prompt and an equal count of alternates. */
function createReplacementMatcher({ id, promptId, alternatesUsed }) {
  return { id, alternatesUsed, status: 'pending', promptId: expect.not.stringMatching(promptId) };
}

describe('addCareItem', () => {
  test('stores the item with its timestamps', async () => {
    const store = await createTestStore();

    addCareItem(store, INPUT);

    expect(readDatabaseState(store).careItems).toEqual([
      { ...INPUT, id: expect.any(String), createdAt: NOW, updatedAt: NOW },
    ]);
  });

  test('refuses a fourth item for a free user', async () => {
    const store = await createTestStore({ careItems: createCareItems(3) });

    expect(addCareItem(store, INPUT)).toEqual({ status: 'limitReached' });
    expect(readDatabaseState(store).careItems).toHaveLength(3);
  });

  test('accepts a fourth item for a Pro user', async () => {
    const store = await createTestStore({
      careItems: createCareItems(3),
      entitlement: createEntitlement(),
    });

    expect(addCareItem(store, INPUT)).toEqual({ status: 'added' });
  });

  test('rejects blank words', async () => {
    const store = await createTestStore();

    expect(() => addCareItem(store, { ...INPUT, partnerWords: ' ' })).toThrow('Text is blank');
  });

  test('replaces a pending mission that a new boundary blocks', async () => {
    const mission = createMission({ kind: TOUCH_PROMPT.kind, promptId: TOUCH_PROMPT.id });
    const store = await createTestStore({ missions: [mission] });

    addCareItem(store, { ...INPUT, category: 'boundary', topics: ['touch'] });

    expect(getTodayMission(store)).toMatchObject(createReplacementMatcher(mission));
  });
});

describe('updateCareItem', () => {
  test('changes the fields and updatedAt, and keeps createdAt', async () => {
    const careItem = createCareItem();
    const store = await createTestStore({ careItems: [careItem] });
    const updatedAt = '2027-01-09T15:00:00.000Z';
    store.services.clock.setTime(updatedAt);

    updateCareItem(store, careItem.id, INPUT);

    expect(readDatabaseState(store).careItems).toEqual([{ ...careItem, ...INPUT, updatedAt }]);
  });

  test('rejects an unknown careItemId', async () => {
    const store = await createTestStore();

    expect(() => updateCareItem(store, 'unknown', INPUT)).toThrow('careItemId unknown');
  });

  test('replaces the pending mission whose item changes category', async () => {
    const { store, careItem, mission } = await createStoreQuotingItem();

    updateCareItem(store, careItem.id, { ...INPUT, category: 'dislike' });

    expect(getTodayMission(store)).toMatchObject(createReplacementMatcher(mission));
  });

  test('keeps the pending mission whose item is only reworded', async () => {
    const { store, careItem, mission } = await createStoreQuotingItem();

    updateCareItem(store, careItem.id, INPUT);

    expect(getTodayMission(store)).toEqual(mission);
  });
});

describe('deleteCareItem', () => {
  test('replaces the pending mission that quotes the item', async () => {
    const { store, careItem, mission } = await createStoreQuotingItem();

    deleteCareItem(store, careItem.id);

    expect(getTodayMission(store)).toMatchObject(createReplacementMatcher(mission));
  });

  test('nulls careItemId of a past mission in memory as in the database', async () => {
    const { store, careItem, mission } = await createStoreQuotingItem({ date: '2027-01-05' });

    deleteCareItem(store, careItem.id);

    expect(store.getState().history[0].mission).toEqual({ ...mission, careItemId: null });
    expect(store.getState()).toMatchObject(readDatabaseState(store));
  });
});

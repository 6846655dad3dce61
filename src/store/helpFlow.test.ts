import { createTestStore } from '../../test/support/createTestStore';
import { createCareItem, createHelpMemory, TODAY } from '../../test/support/factories';
import { listDates } from '../domain/calendar';
import { createHelpFlow } from './helpFlow';

const HUG_MEMORY = createHelpMemory({
  situation: 'upset',
  stepIds: ['upset-nothing-to-fix', 'upset-attention', 'upset-check', 'upset-hug'],
  noticed: ['heardNeed'],
});

/** Returns the distinct ids of the last card of "upset" over 30 daily visits. */
function collectLastCardIds(store) {
  const cardIds = listDates(TODAY, 30).map((date) => {
    store.services.clock.setTime(date);
    return createHelpFlow(store, 'upset').cards.at(-1).id;
  });
  return new Set(cardIds);
}

test('varies the cards between visits', async () => {
  expect(collectLastCardIds(await createTestStore())).toEqual(
    new Set(['upset-ask-need', 'upset-acknowledge', 'upset-hug']),
  );
});

test('keeps a card that a memory marks as helpful', async () => {
  const store = await createTestStore({ helpMemories: [HUG_MEMORY] });

  expect(collectLastCardIds(store)).toEqual(new Set(['upset-hug']));
});

test.each([
  ['a boundary', { careItems: [createCareItem({ category: 'boundary', topics: ['touch'] })] }],
  ['a topic to avoid', { settings: { blockedTopics: ['touch'] } }],
])('omits even a helpful card when %s blocks it', async (_source, options) => {
  const store = await createTestStore({ helpMemories: [HUG_MEMORY], ...options });

  expect(collectLastCardIds(store)).not.toContain('upset-hug');
});

test('takes lastNoticed from the latest memory of the same situation', async () => {
  const store = await createTestStore({
    helpMemories: [
      createHelpMemory({ noticed: ['pausingHelped'], savedAt: '2027-01-05T12:00:00.000Z' }),
      createHelpMemory({ noticed: ['notTalkedYet'], savedAt: '2027-01-01T12:00:00.000Z' }),
      HUG_MEMORY,
    ],
  });

  expect(createHelpFlow(store, 'argued').lastNoticed).toEqual(['pausingHelped']);
});

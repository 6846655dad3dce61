import { createTestStore } from '../../../test/support/createTestStore';
import { createEntitlement, createHelpMemory, NOW } from '../../../test/support/factories';
import { helpMemoriesTable } from '../../database/helpMemories';
import { deleteHelpMemory, replaceHelpMemory, saveHelpMemory } from './helpMemories';

const INPUT = { id: 'new', situation: 'upset', stepIds: ['upset-breathe'], noticed: ['heardNeed'] };

function createStoreWithMemories(ids, options) {
  return createTestStore({ helpMemories: ids.map((id) => createHelpMemory({ id })), ...options });
}

function readIds({ database }) {
  return helpMemoriesTable.selectRows(database).map(({ id }) => id);
}

describe('saveHelpMemory', () => {
  test('stores the input with the current time', async () => {
    const store = await createTestStore();

    saveHelpMemory(store, INPUT);

    expect(helpMemoriesTable.selectRows(store.database)).toEqual([{ ...INPUT, savedAt: NOW }]);
  });

  test('refuses a fourth memory on the free plan', async () => {
    const store = await createStoreWithMemories(['a', 'b', 'c']);

    expect(saveHelpMemory(store, INPUT)).toEqual({ status: 'limitReached' });
    expect(readIds(store)).toEqual(['a', 'b', 'c']);
  });

  test('stores a fourth memory with Pro', async () => {
    const store = await createStoreWithMemories(['a', 'b', 'c'], {
      entitlement: createEntitlement(),
    });

    saveHelpMemory(store, INPUT);

    expect(readIds(store)).toEqual(['a', 'b', 'c', 'new']);
  });

  test('does not report the limit when the third memory is saved twice', async () => {
    const store = await createStoreWithMemories(['a', 'b']);
    saveHelpMemory(store, INPUT);

    expect(saveHelpMemory(store, INPUT)).toEqual({ status: 'saved' });
  });

  test('rejects an unknown observation', async () => {
    const store = await createTestStore();

    expect(() => saveHelpMemory(store, { ...INPUT, noticed: ['unknown'] })).toThrow('"unknown"');
  });
});

describe('replaceHelpMemory', () => {
  test('keeps the count of a user who is over the limit', async () => {
    const store = await createStoreWithMemories(['a', 'b', 'c', 'd', 'e']);

    replaceHelpMemory(store, 'b', INPUT);

    expect(readIds(store)).toEqual(['a', 'c', 'd', 'e', 'new']);
  });

  test('deletes nothing more once the input is stored', async () => {
    const store = await createStoreWithMemories(['a', 'b', 'c']);
    replaceHelpMemory(store, 'a', INPUT);

    replaceHelpMemory(store, 'b', INPUT);

    expect(readIds(store)).toEqual(['b', 'c', 'new']);
  });

  test('rolls back the deletion when the insert fails', async () => {
    const store = await createStoreWithMemories(['a', 'b', 'c']);
    store.database.failWhen((sql) => sql.includes('INSERT INTO helpMemories'));

    expect(() => replaceHelpMemory(store, 'a', INPUT)).toThrow('Injected failure');
    expect(readIds(store)).toEqual(['a', 'b', 'c']);
  });

  test('rejects an unknown replacedId, which would exceed the limit', async () => {
    const store = await createStoreWithMemories(['a', 'b', 'c']);

    expect(() => replaceHelpMemory(store, 'unknown', INPUT)).toThrow('replacedId unknown');
  });
});

test('deleteHelpMemory removes only the memory with the id', async () => {
  const store = await createStoreWithMemories(['a', 'b']);

  deleteHelpMemory(store, 'a');

  expect(readIds(store)).toEqual(['b']);
});

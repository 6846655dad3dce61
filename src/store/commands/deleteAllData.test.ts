import { generateUserData } from '../../../dev/scenarios/generateUserData';
import { V1_USER_DATA } from '../../../test/support/backupFixture';
import { createTestStore } from '../../../test/support/createTestStore';
import { createEntitlement, NOW, TODAY } from '../../../test/support/factories';
import { readUserData } from '../../database/userData';
import { createInitialUserData } from '../../domain/initialUserData';
import { deleteAllData } from './deleteAllData';

test('leaves the data of a fresh install', async () => {
  const store = await createTestStore(V1_USER_DATA);

  deleteAllData(store);

  expect(readUserData(store.database)).toEqual(createInitialUserData(expect.any(Number), NOW));
});

test('keeps the entitlement', async () => {
  const store = await createTestStore({ entitlement: createEntitlement() });

  deleteAllData(store);

  expect(store.getState()).toMatchObject({ isPro: true, entitlement: createEntitlement() });
});

test('keeps the app lock', async () => {
  const store = await createTestStore({ appLockOn: true });

  deleteAllData(store);

  expect(store.getState().deviceSettings.appLockOn).toBe(true);
});

test('leaves none of the deleted text in the database’s bytes', async () => {
  const data = generateUserData(TODAY, { dayCount: 365, careItemCount: 30, helpMemoryCount: 5 }, 1);
  const overflowPageText = '👩‍❤️‍👨';
  data.checkIns[0].note = overflowPageText.repeat(500);
  const texts = [
    overflowPageText,
    ...data.checkIns.slice(1).map(({ note }) => note),
    ...data.careItems.flatMap(({ partnerWords, note }) => [partnerWords, note]),
    ...data.specialDays.map(({ label }) => label),
    ...data.helpMemories.flatMap(({ stepIds }) => stepIds),
  ].filter(Boolean);
  const store = await createTestStore(data);
  const bytesBefore = store.database.exportBytes();

  deleteAllData(store);

  const bytesAfter = store.database.exportBytes();
  expect(texts.filter((text) => bytesBefore.includes(text))).toEqual(texts);
  expect(texts.filter((text) => bytesAfter.includes(text))).toEqual([]);
});

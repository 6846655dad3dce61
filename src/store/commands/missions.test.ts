import { createTestStore } from '../../../test/support/createTestStore';
import { TODAY } from '../../../test/support/factories';
import { readUserData } from '../../database/userData';
import { chooseAlternate, saveCheckIn, skipMission } from './missions';

const INPUT = { outcome: 'well', effort: 4, note: '' };

test('saving a check-in twice equals saving it once', async () => {
  const store = await createTestStore();
  saveCheckIn(store, TODAY, INPUT);
  const expectedData = readUserData(store.database);

  saveCheckIn(store, TODAY, INPUT);

  expect(readUserData(store.database)).toEqual(expectedData);
});

test('skipping changes no weight', async () => {
  const store = await createTestStore();
  const { kindWeights } = readUserData(store.database);

  skipMission(store);

  expect(readUserData(store.database).kindWeights).toEqual(kindWeights);
});

test('refuses a free user’s third alternate', async () => {
  const store = await createTestStore();

  const statuses = [1, 2, 3].map(() => chooseAlternate(store).status);

  expect(statuses).toEqual(['chosen', 'chosen', 'limitReached']);
});

test('refuses a note over the limit', async () => {
  const store = await createTestStore();

  expect(() => saveCheckIn(store, TODAY, { ...INPUT, note: 'a'.repeat(501) })).toThrow(
    'exceeds 500 graphemes',
  );
});

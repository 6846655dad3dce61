import { createTestServices } from '../../test/support/createTestServices';
import { explainQuery } from '../../test/support/explainQuery';
import {
  readHelpMemoriesBefore,
  readLatestHelpMemories,
  readSituationMemories,
} from './helpMemories';

test.each([
  ['helpMemoriesBySavedAt', (database) => readLatestHelpMemories(database, 10)],
  ['helpMemoriesBySituation', (database) => readSituationMemories(database, 'argued', 10)],
])('reads the newest memories from the index %s without sorting', async (indexName, runQuery) => {
  const { database } = await createTestServices();

  expect(explainQuery(database, runQuery)).toEqual([expect.stringContaining(indexName)]);
});

test('reads a later page with no scan or sort', async () => {
  const { database } = await createTestServices();

  const steps = explainQuery(database, () => readHelpMemoriesBefore(database, 'memory-1', 10));

  expect(steps[0]).toMatch(/^SEARCH .* helpMemoriesBySavedAt/);
  expect(steps.join()).not.toMatch(/SCAN|TEMP B-TREE/);
});

import { createTestServices } from '../../test/support/createTestServices';
import { readLatestHelpMemories, readSituationMemories } from './helpMemories';

test.each([
  ['helpMemoriesBySavedAt', (database) => readLatestHelpMemories(database, 10)],
  ['helpMemoriesBySituation', (database) => readSituationMemories(database, 'argued', 10)],
])('reads the newest memories from the index %s without sorting', async (indexName, runQuery) => {
  const { database } = await createTestServices();
  const execute = jest.spyOn(database, 'execute');
  runQuery(database);
  const [sql, parameters] = execute.mock.lastCall;

  const queryPlan = database.execute(`EXPLAIN QUERY PLAN ${sql}`, parameters);

  expect(queryPlan).toMatchObject([{ detail: expect.stringContaining(indexName) }]);
});

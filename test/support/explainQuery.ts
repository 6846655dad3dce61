/** Returns the steps of SQLite's plan for the last statement that `runQuery` executes. */
export function explainQuery(database, runQuery) {
  const execute = jest.spyOn(database, 'execute');
  runQuery(database);
  const [sql, parameters] = execute.mock.lastCall;
  return database.execute(`EXPLAIN QUERY PLAN ${sql}`, parameters).map(({ detail }) => detail);
}

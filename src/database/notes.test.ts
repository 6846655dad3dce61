import { createTestServices } from '../../test/support/createTestServices';
import { createDoneRecord, splitRecords } from '../../test/support/factories';
import { readNotes } from './notes';

async function createDatabase() {
  const records = ['first', 'second', '', 'fourth'].map((note, index) =>
    createDoneRecord({ date: `2027-01-0${index + 1}`, note }),
  );
  return (await createTestServices(splitRecords(records))).database;
}

test('returns the newest non-empty notes up to maxCount', async () => {
  expect(readNotes(await createDatabase(), 2)).toMatchObject([
    { text: 'fourth' },
    { text: 'second' },
  ]);
});

test('continues before beforeDate', async () => {
  expect(readNotes(await createDatabase(), 2, '2027-01-02')).toMatchObject([{ text: 'first' }]);
});

test('uses index searches only, with no scan or sort', async () => {
  const database = await createDatabase();
  const execute = jest.spyOn(database, 'execute');
  readNotes(database, 2);
  const [sql, parameters] = execute.mock.lastCall;

  const plan = database.execute(`EXPLAIN QUERY PLAN ${sql}`, parameters);

  expect(plan.map(({ detail }) => detail)).toEqual([
    expect.stringMatching(/^SEARCH missions USING INDEX/),
    expect.stringMatching(/^SEARCH checkIns USING INDEX/),
  ]);
});

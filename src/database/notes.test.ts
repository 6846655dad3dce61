import { createTestServices } from '../../test/support/createTestServices';
import { explainQuery } from '../../test/support/explainQuery';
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

  expect(explainQuery(database, () => readNotes(database, 2))).toEqual([
    expect.stringMatching(/^SEARCH missions USING INDEX/),
    expect.stringMatching(/^SEARCH checkIns USING INDEX/),
  ]);
});

import { screen } from '@testing-library/react-native';
import { MIGRATIONS } from '../../src/database/migrations';
import { readUserData } from '../../src/database/userData';
import { importBackup } from '../../src/store/commands/backup';
import { deleteAllData } from '../../src/store/commands/deleteAllData';
import { saveCheckIn } from '../../src/store/commands/missions';
import { BACKUP_V1_TEXT, V1_SAVED_AT, V1_USER_DATA } from '../support/backupFixture';
import { createTestServices } from '../support/createTestServices';
import { createTestStore } from '../support/createTestStore';
import {
  createCareItems,
  createDoneRecord,
  createHelpMemory,
  createSpecialDay,
  splitRecords,
  TODAY,
} from '../support/factories';
import { launchApp } from '../support/renderApp';
import { importFile, openSettings } from '../support/settingsFlows';

const STORED_RECORDS = {
  ...splitRecords([createDoneRecord({ date: '2027-01-08', note: 'I waited.' })]),
  careItems: createCareItems(2),
  specialDays: [createSpecialDay()],
  helpMemories: [createHelpMemory()],
};

async function countStatements(runCommand) {
  const store = await createTestStore(STORED_RECORDS);
  const execute = jest.spyOn(store.database, 'execute');
  runCommand(store);
  return execute.mock.calls.length;
}

function failStatementAt(database, failingIndex) {
  let index = 0;
  database.failWhen(() => index++ === failingIndex);
}

test.each([
  ['an import', (store) => importBackup(store, { exportedAt: V1_SAVED_AT, data: V1_USER_DATA })],
  ['a check-in', (store) => saveCheckIn(store, TODAY, { outcome: 'well', effort: 3, note: 'a' })],
  ['deleting all data', deleteAllData],
])(
  'a failure at any statement of %s changes neither the data nor the state',
  async (_name, runCommand) => {
    const statementCount = await countStatements(runCommand);
    const store = await createTestStore(STORED_RECORDS);
    const expectedData = readUserData(store.database);
    const expectedState = store.getState();
    expect.hasAssertions();

    for (let failingIndex = 0; failingIndex < statementCount; failingIndex++) {
      failStatementAt(store.database, failingIndex);

      expect(() => runCommand(store)).toThrow('Injected failure');

      expect(readUserData(store.database)).toEqual(expectedData);
      expect(store.getState()).toBe(expectedState);
    }
  },
);

test('an import that throws midway shows an error and keeps every row', async () => {
  const app = await openSettings(STORED_RECORDS);
  const expectedData = app.readData();
  app.services.database.failWhen((sql) => sql.includes('INSERT INTO checkIns'));

  await importFile(app, BACKUP_V1_TEXT);

  expect(screen.getByRole('alert')).toHaveTextContent(/couldn’t be imported/);
  expect(app.readData()).toEqual(expectedData);
});

describe('a migration that throws midway', () => {
  async function launchWithFailingMigration() {
    const services = await createTestServices(STORED_RECORDS);
    MIGRATIONS.push(["UPDATE careItems SET note = 'migrated'", 'CREATE TABLE tags (id)']);
    services.database.failWhen((sql) => sql.startsWith('CREATE TABLE'));
    // React logs the error that the boundary catches.
    jest.mocked(console.error).mockImplementationOnce(() => undefined);
    return launchApp(services);
  }

  afterEach(() => {
    MIGRATIONS.pop();
  });

  test('shows an error and keeps every row', async () => {
    const { readData } = await launchWithFailingMigration();

    expect(screen.getByRole('heading', { name: 'Something went wrong' })).toBeOnTheScreen();
    expect(readData()).toMatchObject(STORED_RECORDS);
  });

  test('completes on Retry once the fault has cleared', async () => {
    const { pressButton, readData, services } = await launchWithFailingMigration();
    services.database.stopFailing();

    await pressButton('Retry');

    expect(screen.getByRole('heading', { name: 'Today' })).toBeOnTheScreen();
    expect(readData().careItems[0].note).toBe('migrated');
  });
});

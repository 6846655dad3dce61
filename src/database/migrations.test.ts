import { readFileSync } from 'node:fs';
import path from 'node:path';
import { createFakeClock } from '../../test/fakes/createFakeClock';
import { createTestDatabase } from '../../test/fakes/createTestDatabase';
import { BACKUP_V1_TEXT, V1_USER_DATA } from '../../test/support/backupFixture';
import { NOW } from '../../test/support/factories';
import { readDeviceSettings } from './deviceSettings';
import { readEntitlement } from './entitlement';
import { migrateDatabase, MIGRATIONS } from './migrations';
import { prepareDatabase } from './prepareDatabase';
import { readUserData } from './userData';

const DATABASE_V1_PATH = path.join(__dirname, '../../test/fixtures/database-v1.sqlite');

async function openVersion1Database() {
  const database = await createTestDatabase();
  database.importBytes(readFileSync(DATABASE_V1_PATH));
  prepareDatabase(database, createFakeClock(NOW));
  return database;
}

function readSchema(database) {
  return {
    version: database.execute('PRAGMA user_version')[0].user_version,
    objects: database.execute('SELECT name, sql FROM sqlite_schema ORDER BY name'),
  };
}

test('reads every record of the version 1 database', async () => {
  const database = await openVersion1Database();

  expect(readUserData(database)).toEqual(V1_USER_DATA);
  expect(readEntitlement(database)).toEqual(JSON.parse(BACKUP_V1_TEXT).entitlement);
  expect(readDeviceSettings(database)).toEqual({ appLockOn: true });
});

test('gives the version 1 database the schema of a fresh install', async () => {
  const freshDatabase = await createTestDatabase();
  migrateDatabase(freshDatabase, MIGRATIONS);

  expect(readSchema(await openVersion1Database())).toEqual(readSchema(freshDatabase));
});

test('applies each pending migration once, in order', async () => {
  const database = await openVersion1Database();
  const migrations = [...MIGRATIONS, ['CREATE TABLE tags (id)'], ['INSERT INTO tags VALUES (1)']];

  migrateDatabase(database, migrations);
  migrateDatabase(database, migrations);

  expect(database.execute('SELECT id FROM tags')).toEqual([{ id: 1 }]);
});

test('rolls back every pending migration when one throws', async () => {
  const database = await openVersion1Database();
  const expectedSchema = readSchema(database);
  const migrations = [...MIGRATIONS, ['DROP TABLE checkIns'], ['DELETE FROM missingTable']];

  expect(() => migrateDatabase(database, migrations)).toThrow('missingTable');

  expect(readSchema(database)).toEqual(expectedSchema);
  expect(readUserData(database)).toEqual(V1_USER_DATA);
});

test('refuses the database of a newer release', async () => {
  const database = await openVersion1Database();
  database.execute('PRAGMA user_version = 99');

  expect(() => migrateDatabase(database, MIGRATIONS)).toThrow('schemaVersion 99 is newer');
});

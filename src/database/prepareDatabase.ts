import { getTimestamp, type Clock } from '../domain/clock';
import { createInitialUserData } from '../domain/initialUserData';
import type { Database } from '../services/Database';
import { kindWeightsTable } from './kindWeights';
import { migrateDatabase, MIGRATIONS } from './migrations';
import { generateRandomSeed } from './randomValues';
import { settingsTable } from './settings';
import { runTransaction } from './transaction';

const CONNECTION_PRAGMAS = [
  'PRAGMA foreign_keys = ON',
  // Deleted text must not survive in free pages, a persistent journal or a temporary file.
  'PRAGMA secure_delete = ON',
  'PRAGMA journal_mode = DELETE',
  'PRAGMA temp_store = MEMORY',
];

/** Configures a new connection, migrates the schema and, on first run, inserts the defaults. */
export function prepareDatabase(database: Database, clock: Clock): void {
  for (const pragma of CONNECTION_PRAGMAS) database.execute(pragma);
  migrateDatabase(database, MIGRATIONS);
  if (settingsTable.countRows(database) > 0) return;

  const data = createInitialUserData(generateRandomSeed(database), getTimestamp(clock));
  runTransaction(database, () => {
    settingsTable.upsertRow(database, data.settings);
    for (const kindWeight of data.kindWeights) kindWeightsTable.upsertRow(database, kindWeight);
  });
}

import type { Database } from '../services/Database';
import { runTransaction } from './transaction';

const VERSION_1 = [
  `CREATE TABLE careItems (
    id TEXT PRIMARY KEY,
    category TEXT NOT NULL CHECK (category IN ('boundary', 'ask', 'like', 'dislike')),
    partnerWords TEXT NOT NULL CHECK (partnerWords <> ''),
    topics TEXT NOT NULL CHECK (json_type(topics) = 'array'),
    heardOn TEXT CHECK (heardOn IS date(heardOn)),
    note TEXT NOT NULL,
    createdAt TEXT NOT NULL,
    updatedAt TEXT NOT NULL
  ) STRICT`,
  `CREATE TABLE missions (
    id TEXT PRIMARY KEY,
    date TEXT NOT NULL UNIQUE CHECK (date IS date(date)),
    kind TEXT NOT NULL CHECK (kind IN ('listen', 'appreciate', 'reconnect', 'care', 'repair')),
    promptId TEXT NOT NULL,
    alternatesUsed INTEGER NOT NULL CHECK (alternatesUsed >= 0),
    status TEXT NOT NULL CHECK (status IN ('pending', 'done', 'skipped')),
    careItemId TEXT REFERENCES careItems (id) ON DELETE SET NULL,
    offeredPromptIds TEXT NOT NULL CHECK (json_type(offeredPromptIds) = 'array'),
    selectionReason TEXT CHECK (selectionReason IN ('careItem', 'kindWentWell', 'lighterWeekday'))
  ) STRICT`,
  'CREATE INDEX missionsByCareItem ON missions (careItemId)',
  `CREATE TABLE checkIns (
    id TEXT PRIMARY KEY,
    missionId TEXT NOT NULL UNIQUE REFERENCES missions (id) ON DELETE CASCADE,
    outcome TEXT NOT NULL CHECK (outcome IN ('well', 'mixed', 'not_done')),
    effort INTEGER NOT NULL CHECK (effort BETWEEN 1 AND 5),
    note TEXT NOT NULL,
    appliedWeightDelta REAL NOT NULL CHECK (appliedWeightDelta BETWEEN -0.05 AND 0.1),
    createdAt TEXT NOT NULL
  ) STRICT`,
  `CREATE TABLE specialDays (
    id TEXT PRIMARY KEY,
    label TEXT NOT NULL CHECK (label <> ''),
    month INTEGER NOT NULL CHECK (month BETWEEN 1 AND 12),
    "window" TEXT NOT NULL CHECK ("window" IN ('early', 'mid', 'late', 'unknown')),
    headsUp INTEGER NOT NULL CHECK (headsUp IN (0, 1))
  ) STRICT`,
  `CREATE TABLE helpMemories (
    id TEXT PRIMARY KEY,
    situation TEXT NOT NULL
      CHECK (situation IN ('upset', 'argued', 'distant', 'saidWrong', 'stressed')),
    stepIds TEXT NOT NULL CHECK (json_type(stepIds) = 'array'),
    noticed TEXT NOT NULL CHECK (json_type(noticed) = 'array'),
    savedAt TEXT NOT NULL
  ) STRICT`,
  'CREATE INDEX helpMemoriesBySavedAt ON helpMemories (savedAt)',
  'CREATE INDEX helpMemoriesBySituation ON helpMemories (situation, savedAt)',
  `CREATE TABLE kindWeights (
    kind TEXT PRIMARY KEY CHECK (kind IN ('listen', 'appreciate', 'reconnect', 'care', 'repair')),
    weight REAL NOT NULL CHECK (weight BETWEEN 0.2 AND 3.0),
    updatedAt TEXT NOT NULL
  ) STRICT`,
  `CREATE TABLE settings (
    id INT PRIMARY KEY DEFAULT 1 CHECK (id = 1),
    reminderOn INTEGER NOT NULL CHECK (reminderOn IN (0, 1)),
    reminderTime TEXT NOT NULL CHECK (reminderTime GLOB '[0-2][0-9]:[0-5][0-9]'),
    disclaimerAccepted INTEGER NOT NULL CHECK (disclaimerAccepted IN (0, 1)),
    lastBackupAt TEXT,
    randomSeed INTEGER NOT NULL,
    blockedTopics TEXT NOT NULL CHECK (json_type(blockedTopics) = 'array'),
    isApart INTEGER NOT NULL CHECK (isApart IN (0, 1)),
    lastReviewedWeekStart TEXT CHECK (lastReviewedWeekStart IS date(lastReviewedWeekStart))
  ) STRICT`,
  `CREATE TABLE deviceSettings (
    id INT PRIMARY KEY DEFAULT 1 CHECK (id = 1),
    appLockOn INTEGER NOT NULL CHECK (appLockOn IN (0, 1))
  ) STRICT`,
  `CREATE TABLE entitlement (
    id INT PRIMARY KEY DEFAULT 1 CHECK (id = 1),
    isPro INTEGER NOT NULL CHECK (isPro IN (0, 1)),
    productId TEXT NOT NULL,
    expiresAt TEXT,
    willRenew INTEGER NOT NULL CHECK (willRenew IN (0, 1)),
    lastVerifiedAt TEXT NOT NULL
  ) STRICT`,
];

type Migration = readonly string[];

/** The migration at index N upgrades schema version N to N + 1. Never edit a released one. */
export const MIGRATIONS: readonly Migration[] = [VERSION_1];

/** Applies the pending `migrations` in one transaction. Throws for a database of a newer release. */
export function migrateDatabase(database: Database, migrations: readonly Migration[]): void {
  const schemaVersion = Number(database.execute('PRAGMA user_version')[0]?.user_version);
  if (schemaVersion === migrations.length) return;
  if (schemaVersion > migrations.length) {
    throw new Error(
      `Database schemaVersion ${schemaVersion} is newer than the supported ${migrations.length}`,
    );
  }
  runTransaction(database, () => {
    for (const statement of migrations.slice(schemaVersion).flat()) {
      database.execute(statement);
    }
    database.execute(`PRAGMA user_version = ${migrations.length}`);
  });
}

import { MAX_RANDOM_SEED } from '../domain/schemas';
import type { Database } from '../services/Database';

// Hermes has no `crypto`, so random values come from SQLite.

export function generateId(database: Database): string {
  return String(database.execute('SELECT lower(hex(randomblob(16))) AS id')[0]?.id);
}

export function generateRandomSeed(database: Database): number {
  return Number(database.execute(`SELECT random() & ${MAX_RANDOM_SEED} AS seed`)[0]?.seed);
}

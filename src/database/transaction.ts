import type { Database } from '../services/Database';

/** Runs `write` atomically. On failure, rolls back and rethrows the original error. */
export function runTransaction<Result>(database: Database, write: () => Result): Result {
  database.execute('BEGIN');
  try {
    const result = write();
    database.execute('COMMIT');
    return result;
  } catch (error) {
    try {
      database.execute('ROLLBACK');
    } catch {
      // After SQLITE_FULL or SQLITE_IOERR, SQLite has already rolled back.
    }
    throw error;
  }
}

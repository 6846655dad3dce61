import type { Situation } from '../domain/enums';
import { HelpMemorySchema, type HelpMemory } from '../domain/schemas';
import type { Database } from '../services/Database';
import { defineTable } from './table';

export const helpMemoriesTable = defineTable<HelpMemory>({
  name: 'helpMemories',
  schema: HelpMemorySchema,
  jsonColumns: ['stepIds', 'noticed'],
});

const NEWEST_FIRST = 'ORDER BY savedAt DESC, rowid DESC';

export function hasHelpMemory(database: Database, id: string): boolean {
  return helpMemoriesTable.selectRows(database, 'WHERE id = ?', [id]).length > 0;
}

/** Throws if no memory has `id`. */
export function readHelpMemory(database: Database, id: string): HelpMemory {
  const [memory] = helpMemoriesTable.selectRows(database, 'WHERE id = ?', [id]);
  if (!memory) throw new Error(`Unknown Help memory id: ${id}`);
  return memory;
}

/** Returns at most `maxCount` memories, newest first. */
export function readLatestHelpMemories(database: Database, maxCount: number): HelpMemory[] {
  return helpMemoriesTable.selectRows(database, `${NEWEST_FIRST} LIMIT ?`, [maxCount]);
}

/** Returns at most `maxCount` memories saved before the one with `id`, newest first. */
export function readHelpMemoriesBefore(
  database: Database,
  id: string,
  maxCount: number,
): HelpMemory[] {
  const clause = `
    WHERE (savedAt, rowid) < (SELECT savedAt, rowid FROM helpMemories WHERE id = ?)
    ${NEWEST_FIRST} LIMIT ?`;
  return helpMemoriesTable.selectRows(database, clause, [id, maxCount]);
}

/** Returns at most `maxCount` memories of `situation`, newest first. */
export function readSituationMemories(
  database: Database,
  situation: Situation,
  maxCount: number,
): HelpMemory[] {
  const clause = `WHERE situation = ? ${NEWEST_FIRST} LIMIT ?`;
  return helpMemoriesTable.selectRows(database, clause, [situation, maxCount]);
}

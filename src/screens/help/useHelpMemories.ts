import { readHelpMemoriesBefore, readLatestHelpMemories } from '../../database/helpMemories';
import type { HelpMemory } from '../../domain/schemas';
import type { Database } from '../../services/Database';
import { usePagedQuery, type PagedQuery } from '../common/usePagedQuery';

function readMemoryPage(
  database: Database,
  maxCount: number,
  lastMemory?: HelpMemory,
): HelpMemory[] {
  return lastMemory
    ? readHelpMemoriesBefore(database, lastMemory.id, maxCount)
    : readLatestHelpMemories(database, maxCount);
}

/** Returns the memories loaded so far, newest first. */
export function useHelpMemories(): PagedQuery<HelpMemory> {
  return usePagedQuery(readMemoryPage);
}

import { useCallback, useState } from 'react';
import { readLatestHelpMemories } from '../../database/helpMemories';
import type { HelpMemory } from '../../domain/schemas';
import type { Database } from '../../services/Database';
import { useQuery } from '../../store/hooks';

const PAGE_SIZE = 30;

/** Returns the first page of memories, newest first, and a function that appends the next. */
export function useHelpMemories(): { memories: HelpMemory[]; loadNextPage(): void } {
  const [maxCount, setMaxCount] = useState(PAGE_SIZE);
  const memories = useQuery(
    useCallback((database: Database) => readLatestHelpMemories(database, maxCount), [maxCount]),
  );
  return { memories, loadNextPage: () => setMaxCount(memories.length + PAGE_SIZE) };
}

import * as v from 'valibot';
import { hasHelpMemory, helpMemoriesTable } from '../../database/helpMemories';
import { getTimestamp } from '../../domain/clock';
import { getLimits } from '../../domain/limits';
import { HelpMemorySchema, type HelpMemory } from '../../domain/schemas';
import { commitChanges, getCurrentState } from '../commitChanges';
import type { Store } from '../createStore';

/** The caller supplies `id`, so saving the same input twice equals saving it once. */
export type HelpMemoryInput = Omit<HelpMemory, 'savedAt'>;

function writeHelpMemory({ database, services }: Store, input: HelpMemoryInput): void {
  const memory = v.parse(HelpMemorySchema, { ...input, savedAt: getTimestamp(services.clock) });
  helpMemoriesTable.upsertRow(database, memory);
}

export function saveHelpMemory(
  store: Store,
  input: HelpMemoryInput,
): { status: 'saved' | 'limitReached' } {
  const maxCount = getLimits(getCurrentState(store).isPro).helpMemories;
  const isFull = helpMemoriesTable.countRows(store.database) >= maxCount;
  if (isFull && !hasHelpMemory(store.database, input.id)) return { status: 'limitReached' };

  commitChanges(store, () => {
    writeHelpMemory(store, input);
    return {};
  });
  return { status: 'saved' };
}

/** Swaps the memory `replacedId` for `input`. The count stays the same, so no limit applies. */
export function replaceHelpMemory(store: Store, replacedId: string, input: HelpMemoryInput): void {
  if (hasHelpMemory(store.database, input.id)) return;
  if (!hasHelpMemory(store.database, replacedId)) {
    throw new Error(`No Help memory has replacedId ${replacedId}`);
  }

  commitChanges(store, () => {
    helpMemoriesTable.deleteRow(store.database, replacedId);
    writeHelpMemory(store, input);
    return {};
  });
}

export function deleteHelpMemory(store: Store, id: string): void {
  commitChanges(store, () => {
    helpMemoriesTable.deleteRow(store.database, id);
    return {};
  });
}

import { HELP_CARDS } from '../catalog/help';
import { readHelpMemory, readSituationMemories } from '../database/helpMemories';
import { generateId } from '../database/randomValues';
import type { Situation } from '../domain/enums';
import { composeFlow, rebuildFlow } from '../domain/help/composeFlow';
import type { HelpCard } from '../domain/help/helpCard';
import type { Observation } from '../domain/help/observations';
import { createRandomSource } from '../domain/random';
import type { Store } from './createStore';
import { selectConstraints } from './selectors';

export interface HelpFlow {
  /** The id of the memory that saving the flow creates or, for a repeated flow, updates. */
  id: string;
  situation: Situation;
  cards: HelpCard[];
  /** The observations of the latest memory of `situation` that has any. */
  lastNoticed: Observation[];
}

/** Bounds the memories that composing a flow reads, so its cost does not grow with the table. */
const MAX_MEMORY_COUNT = 10;

/** Composes a flow for `situation`, or repeats that of `memoryId`. Writes nothing. */
export function createHelpFlow(store: Store, situation: Situation, memoryId?: string): HelpFlow {
  const { database, services } = store;
  const state = store.getState();
  const options = { cards: HELP_CARDS, blockedTopics: [...selectConstraints(state).blockedTopics] };
  const memories = readSituationMemories(database, situation, MAX_MEMORY_COUNT);
  const getRandom = createRandomSource(state.settings.randomSeed, services.clock.getEpochMs());
  return {
    id: memoryId ?? generateId(database),
    situation,
    cards: memoryId
      ? rebuildFlow({ ...options, memory: readHelpMemory(database, memoryId) })
      : composeFlow({ ...options, situation, memories, getRandom }),
    lastNoticed: memories.find(({ noticed }) => noticed.length > 0)?.noticed ?? [],
  };
}

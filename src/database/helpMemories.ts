import { HelpMemorySchema, type HelpMemory } from '../domain/schemas';
import { defineTable } from './table';

export const helpMemoriesTable = defineTable<HelpMemory>({
  name: 'helpMemories',
  schema: HelpMemorySchema,
  jsonColumns: ['stepIds', 'noticed'],
});

import { MissionSchema, type Mission } from '../domain/schemas';
import { defineTable } from './table';

export const missionsTable = defineTable<Mission>({
  name: 'missions',
  schema: MissionSchema,
  jsonColumns: ['offeredPromptIds'],
});

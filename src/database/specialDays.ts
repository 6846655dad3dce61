import { SpecialDaySchema, type SpecialDay } from '../domain/schemas';
import { defineTable } from './table';

export const specialDaysTable = defineTable<SpecialDay>({
  name: 'specialDays',
  schema: SpecialDaySchema,
  booleanColumns: ['headsUp'],
});

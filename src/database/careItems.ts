import { CareItemSchema, type CareItem } from '../domain/schemas';
import { defineTable } from './table';

export const careItemsTable = defineTable<CareItem>({
  name: 'careItems',
  schema: CareItemSchema,
  jsonColumns: ['topics'],
});

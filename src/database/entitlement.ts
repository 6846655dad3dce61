import { EntitlementSchema, type Entitlement } from '../domain/schemas';
import type { Database } from '../services/Database';
import { defineTable } from './table';

export const entitlementTable = defineTable<Entitlement>({
  name: 'entitlement',
  schema: EntitlementSchema,
  booleanColumns: ['isPro', 'willRenew'],
});

/** Returns null until the store has reported a subscription. */
export function readEntitlement(database: Database): Entitlement | null {
  return entitlementTable.selectRows(database)[0] ?? null;
}

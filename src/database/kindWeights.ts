import { INITIAL_WEIGHT_BY_KIND, type WeightByKind } from '../domain/learning/kindWeight';
import { KindWeightSchema, type KindWeight } from '../domain/schemas';
import type { Database } from '../services/Database';
import { defineTable } from './table';

export const kindWeightsTable = defineTable<KindWeight>({
  name: 'kindWeights',
  schema: KindWeightSchema,
  primaryKey: 'kind',
});

export function readWeightByKind(database: Database): WeightByKind {
  const entries = kindWeightsTable.selectRows(database).map(({ kind, weight }) => [kind, weight]);
  return { ...INITIAL_WEIGHT_BY_KIND, ...Object.fromEntries(entries) };
}

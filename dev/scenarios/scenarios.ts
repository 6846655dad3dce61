import { entitlementTable } from '../../src/database/entitlement';
import { prepareDatabase } from '../../src/database/prepareDatabase';
import { runTransaction } from '../../src/database/transaction';
import { replaceUserData } from '../../src/database/userData';
import { addCalendarDays } from '../../src/domain/calendar';
import { getLocalDate, getTimestamp, type Clock } from '../../src/domain/clock';
import type { Database } from '../../src/services/Database';
import { generateUserData, type DataSize } from './generateUserData';

export interface Scenario extends DataSize {
  plan: 'free' | 'pro' | 'lapsed';
}

const SCENARIOS: Record<string, Scenario> = {
  'first-day': { plan: 'free', dayCount: 0, careItemCount: 0, helpMemoryCount: 0 },
  'free-month': { plan: 'free', dayCount: 30, careItemCount: 3, helpMemoryCount: 2 },
  offline: { plan: 'free', dayCount: 30, careItemCount: 2, helpMemoryCount: 1 },
  lapsed: { plan: 'lapsed', dayCount: 120, careItemCount: 5, helpMemoryCount: 4 },
  'pro-week': { plan: 'pro', dayCount: 7, careItemCount: 3, helpMemoryCount: 1 },
  'pro-year': { plan: 'pro', dayCount: 365, careItemCount: 30, helpMemoryCount: 12 },
  'pro-decade': { plan: 'pro', dayCount: 3652, careItemCount: 300, helpMemoryCount: 120 },
};

export function getScenario(name: string): Scenario {
  const scenario = SCENARIOS[name];
  if (!scenario) {
    throw new Error(`Unknown scenario "${name}". Use one of: ${Object.keys(SCENARIOS).join(', ')}`);
  }
  return scenario;
}

/** Fills the empty `database` with the generated records and the entitlement of `scenario`. */
export function loadScenario(
  database: Database,
  clock: Clock,
  scenario: Scenario,
  seed: number,
): void {
  const today = getLocalDate(clock);
  const isPro = scenario.plan === 'pro';
  prepareDatabase(database, clock);
  runTransaction(database, () => {
    replaceUserData(database, generateUserData(today, scenario, seed));
    if (scenario.plan === 'free') return;
    entitlementTable.upsertRow(database, {
      isPro,
      productId: 'pro_yearly',
      expiresAt: new Date(addCalendarDays(today, isPro ? 200 : -20)).toISOString(),
      willRenew: isPro,
      lastVerifiedAt: getTimestamp(clock),
    });
  });
}

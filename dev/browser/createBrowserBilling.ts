import * as v from 'valibot';
import type { Clock } from '../../src/domain/clock';
import type { Entitlement } from '../../src/domain/schemas';
import type { Billing } from '../../src/services/Billing';
import { BILLING_OUTCOMES, createScriptedBilling } from '../billing/createScriptedBilling';

/** Returns a store that agrees with `entitlement` and follows the `billing` query parameter. */
export function createBrowserBilling(
  clock: Clock,
  entitlement: Entitlement | null,
  query: URLSearchParams,
): Billing {
  const defaultOutcome = query.get('scenario') === 'offline' ? 'unreachable' : 'success';
  const outcome = v.parse(v.picklist(BILLING_OUTCOMES), query.get('billing') ?? defaultOutcome);
  return createScriptedBilling(clock, { outcome, entitlement });
}

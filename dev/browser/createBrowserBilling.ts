import type { Clock } from '../../src/domain/clock';
import type { Entitlement } from '../../src/domain/schemas';
import type { Billing } from '../../src/services/Billing';
import { createScriptedBilling } from '../billing/createScriptedBilling';

export function createBrowserBilling(
  _clock: Clock,
  _entitlement: Entitlement | null,
  _query: URLSearchParams,
): Billing {
  return createScriptedBilling();
}

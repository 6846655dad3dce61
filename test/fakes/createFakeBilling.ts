import { createScriptedBilling } from '../../dev/billing/createScriptedBilling';

/**
 * A store that responds at once, agrees with `entitlement` and renews while `willRenew`. Tests set
 * its `outcome`, `subscription` and `dialogDurationMs` fields.
 */
export function createFakeBilling(clock, entitlement) {
  return createScriptedBilling(clock, { entitlement, dialogDurationMs: 0 });
}

import { createScriptedBilling } from '../../dev/billing/createScriptedBilling';

export function createFakeBilling(_clock, _entitlement) {
  return createScriptedBilling();
}

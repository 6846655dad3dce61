import { millisecondsInDay } from 'date-fns/constants';
import type { Entitlement } from './schemas';

const GRACE_PERIOD_MS = 3 * millisecondsInDay;

/**
 * Returns whether the cached `entitlement` grants Pro at `epochMs`. A reachable store that reports
 * no subscription clears `isPro`, so the grace period applies only while the store is unreachable.
 */
export function isProAt(entitlement: Entitlement | null, epochMs: number): boolean {
  if (!entitlement?.isPro) return false;
  return !entitlement.expiresAt || epochMs < Date.parse(entitlement.expiresAt) + GRACE_PERIOD_MS;
}

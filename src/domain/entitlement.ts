import { millisecondsInDay } from 'date-fns/constants';
import type { Entitlement } from './schemas';
import { isActiveAt, type Subscription } from './subscription';

const GRACE_PERIOD_MS = 3 * millisecondsInDay;

/**
 * Returns whether the cached `entitlement` grants Pro at `epochMs`. A reachable store that reports
 * no subscription clears `isPro`, so the grace period applies only while the store is unreachable.
 */
export function isProAt(entitlement: Entitlement | null, epochMs: number): boolean {
  if (!entitlement?.isPro) return false;
  return !entitlement.expiresAt || epochMs < Date.parse(entitlement.expiresAt) + GRACE_PERIOD_MS;
}

/**
 * Returns whether a transaction's `subscription` may replace `entitlement` without a store query.
 * One that has expired or would shorten Pro is either a replay or a refund.
 */
export function isCurrentTransaction(
  subscription: Subscription,
  entitlement: Entitlement | null,
  epochMs: number,
): boolean {
  if (!isActiveAt(subscription, epochMs)) return false;
  if (!entitlement?.isPro || !entitlement.expiresAt) return true;
  return Date.parse(subscription.expiresAt) >= Date.parse(entitlement.expiresAt);
}

import * as v from 'valibot';
import { entitlementTable } from '../../database/entitlement';
import { getTimestamp } from '../../domain/clock';
import { EntitlementSchema, type Entitlement } from '../../domain/schemas';
import { isActiveAt, type Subscription } from '../../domain/subscription';
import { commitChanges } from '../commitChanges';
import type { Store } from '../createStore';

function saveEntitlement(store: Store, fields: Omit<Entitlement, 'lastVerifiedAt'>): void {
  const lastVerifiedAt = getTimestamp(store.services.clock);
  const entitlement = v.parse(EntitlementSchema, { ...fields, lastVerifiedAt });
  commitChanges(store, () => {
    entitlementTable.upsertRow(store.database, entitlement);
    return { entitlement };
  });
}

/** Grants Pro unless `subscription` is null or has expired. Returns whether it did. */
export function grantProIfActive(store: Store, subscription: Subscription | null): boolean {
  if (!subscription || !isActiveAt(subscription, store.services.clock.getEpochMs())) return false;
  saveEntitlement(store, { ...subscription, isPro: true });
  return true;
}

/** Converts the rejection of a `Billing` request to a value, because being offline is no error. */
export function catchUnavailable<Value>(request: Promise<Value>): Promise<Value | 'unavailable'> {
  return request.catch(() => 'unavailable' as const);
}

/**
 * Updates the cached entitlement from the platform store, without any dialog. The response is
 * discarded if `signal` was aborted or the entitlement was replaced while the request ran.
 */
export async function refreshEntitlement(store: Store, signal?: AbortSignal): Promise<void> {
  const { billing } = store.services;
  const { entitlement } = store.getState();
  const isStale = (): boolean => signal?.aborted || store.getState().entitlement !== entitlement;

  const subscription = await catchUnavailable(billing.getActiveSubscription());
  if (subscription === 'unavailable' || isStale()) return;
  if (!entitlement?.isPro) {
    grantProIfActive(store, subscription);
    return;
  }

  // `subscription` may come from the offline cache, which must neither end nor extend Pro.
  const products = await catchUnavailable(billing.getProducts());
  if (products === 'unavailable' || isStale()) return;
  if (!grantProIfActive(store, subscription)) {
    saveEntitlement(store, { ...entitlement, isPro: false, willRenew: false });
  }
}

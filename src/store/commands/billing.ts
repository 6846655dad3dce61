import type { ProductId } from '../../domain/enums';
import type { Product } from '../../domain/subscription';
import type { Store } from '../createStore';
import { selectHasHeadsUp } from '../selectors';
import { catchUnavailable, grantProIfActive, refreshEntitlement } from './entitlement';
import { requestNotificationPermission } from './notificationPermission';

const REQUEST_TIMEOUT_MS = 15_000;

export type RequestFailure = 'unavailable' | 'timedOut';
export type ProductsResult = { status: 'loaded'; products: Product[] } | { status: RequestFailure };
export type PurchaseStatus = 'granted' | 'pending' | 'cancelled' | 'failed' | RequestFailure;
export type RestoreStatus = 'granted' | 'notFound' | 'cancelled' | RequestFailure;

/** Stops waiting after `REQUEST_TIMEOUT_MS`. `request` continues and keeps its side effects. */
function applyTimeout<Value>(request: Promise<Value>): Promise<Value | 'timedOut'> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => resolve('timedOut'), REQUEST_TIMEOUT_MS);
    request.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

export async function loadProducts(store: Store): Promise<ProductsResult> {
  const response = await applyTimeout(catchUnavailable(store.services.billing.getProducts()));
  return Array.isArray(response) ? { status: 'loaded', products: response } : { status: response };
}

export async function purchasePro(store: Store, productId: ProductId): Promise<PurchaseStatus> {
  // The purchase dialog has no timeout, so a timed request first checks that the store responds.
  const { status } = await loadProducts(store);
  if (status !== 'loaded') return status;

  const result = await catchUnavailable(store.services.billing.purchase(productId));
  if (result === 'unavailable') return result;
  if (result.status !== 'purchased') return result.status;
  return grantProIfActive(store, result.subscription) ? 'granted' : 'failed';
}

async function restoreSilently(store: Store): Promise<RestoreStatus> {
  const { billing } = store.services;
  const subscription = await catchUnavailable(billing.getActiveSubscription());
  if (subscription === 'unavailable') return subscription;
  if (grantProIfActive(store, subscription)) return 'granted';
  // The offline cache also reports no subscription.
  return catchUnavailable(billing.getProducts().then(() => 'notFound' as const));
}

/** Shows the sign-in dialog, which has no timeout, only if a silent query finds no subscription. */
export async function restorePro(store: Store): Promise<RestoreStatus> {
  const silentStatus = await applyTimeout(restoreSilently(store));
  if (silentStatus !== 'notFound') return silentStatus;

  const signInStatus = await catchUnavailable(store.services.billing.restore());
  return signInStatus === 'completed' ? applyTimeout(restoreSilently(store)) : signInStatus;
}

export async function manageSubscription(store: Store, productId: ProductId): Promise<void> {
  await store.services.billing.openSubscriptionManagement(productId);
  // iOS shows the page inside the app, so no foreground event follows a cancellation.
  await refreshEntitlement(store);
}

/** Call it after an upgrade, when the heads-ups that are already on begin to notify. */
export async function requestHeadsUpPermission(store: Store): Promise<void> {
  if (selectHasHeadsUp(store.getState())) await requestNotificationPermission(store);
}

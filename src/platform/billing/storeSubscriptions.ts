import type { ActiveSubscription, Purchase, PurchaseIOS } from 'react-native-iap';
import type { Clock } from '../../domain/clock';
import { PRODUCT_IDS, type ProductId } from '../../domain/enums';
import { computePeriodEnd, type Subscription } from '../../domain/subscription';

function findProductId(sku: string): ProductId | undefined {
  return PRODUCT_IDS.find((productId) => productId === sku);
}

function isAppStorePurchase(purchase: Purchase): purchase is PurchaseIOS {
  return purchase.store === 'apple';
}

/** Ignores `isActive`, which is false during the App Store's billing grace period. */
export function convertAppStoreRecord(
  record: ActiveSubscription | PurchaseIOS,
): Subscription | null {
  const { expirationDateIOS, renewalInfoIOS } = record;
  const productId = findProductId(record.productId);
  if (!productId || !expirationDateIOS) return null;

  const revocationEpochMs = 'revocationDateIOS' in record ? record.revocationDateIOS : null;
  const endEpochMs = Math.max(expirationDateIOS, renewalInfoIOS?.gracePeriodExpirationDate ?? 0);
  return {
    productId,
    expiresAt: new Date(revocationEpochMs ?? endEpochMs).toISOString(),
    willRenew: renewalInfoIOS?.willAutoRenew ?? true,
  };
}

/** Returns null if `purchase` is unpaid, suspended or for another product. */
export function convertPurchase(purchase: Purchase, clock: Clock): Subscription | null {
  if (purchase.purchaseState !== 'purchased') return null;
  if (isAppStorePurchase(purchase)) return convertAppStoreRecord(purchase);

  const productId = findProductId(purchase.productId);
  if (!productId || purchase.isSuspendedAndroid) return null;
  return {
    productId,
    // Google Play reports the expiry date only to servers.
    expiresAt: computePeriodEnd(productId, purchase.transactionDate, clock.getEpochMs()),
    willRenew: purchase.isAutoRenewing,
  };
}

export function findLatestSubscription(candidates: (Subscription | null)[]): Subscription | null {
  const [latest] = candidates
    .filter((candidate) => candidate !== null)
    .sort((first, second) => Date.parse(second.expiresAt) - Date.parse(first.expiresAt));
  return latest ?? null;
}

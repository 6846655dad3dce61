import { finishTransaction, type Purchase } from 'react-native-iap';

/**
 * Returns a function that finishes each paid purchase once, in the background. Google Play refunds
 * a purchase that stays unfinished for 3 days, and the App Store replays it at every launch.
 */
export function createPurchaseFinisher(): (purchase: Purchase) => void {
  const finishedIds = new Set<string>();

  return (purchase) => {
    const isAcknowledged = 'isAcknowledgedAndroid' in purchase && purchase.isAcknowledgedAndroid;
    const isFinished = isAcknowledged || finishedIds.has(purchase.id);
    if (purchase.purchaseState !== 'purchased' || isFinished) return;

    finishedIds.add(purchase.id);
    // The library logs a failure. The next subscription query retries it.
    finishTransaction({ purchase, isConsumable: false }).catch(() =>
      finishedIds.delete(purchase.id),
    );
  };
}

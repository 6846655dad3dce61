import type { ProductId } from './enums';

export interface Product {
  id: ProductId;
  /** Formatted by the store, in the user's currency. */
  displayPrice: string;
}

/** A subscription as the store reports it. */
export interface Subscription {
  productId: ProductId;
  /** ISO timestamp. It is an estimate on Android, so it is never displayed. */
  expiresAt: string;
  willRenew: boolean;
}

const PERIOD_MONTHS_BY_PRODUCT: Record<ProductId, number> = { pro_monthly: 1, pro_yearly: 12 };

export function isActiveAt(subscription: Subscription, epochMs: number): boolean {
  return epochMs < Date.parse(subscription.expiresAt);
}

/** Clamps the day to the length of the resulting month. date-fns would add in the local zone. */
function addUtcMonths(epochMs: number, monthCount: number): number {
  const date = new Date(epochMs);
  const dayOfMonth = date.getUTCDate();
  date.setUTCMonth(date.getUTCMonth() + monthCount);
  const hasOverflowed = date.getUTCDate() !== dayOfMonth;
  return hasOverflowed ? date.setUTCDate(0) : date.getTime();
}

/** Returns the first monthly or yearly anniversary of `startEpochMs` after `epochMs`, in ISO. */
export function computePeriodEnd(
  productId: ProductId,
  startEpochMs: number,
  epochMs: number,
): string {
  let monthCount = 0;
  let endEpochMs: number;
  do {
    monthCount += PERIOD_MONTHS_BY_PRODUCT[productId];
    endEpochMs = addUtcMonths(startEpochMs, monthCount);
  } while (endEpochMs <= epochMs);
  return new Date(endEpochMs).toISOString();
}

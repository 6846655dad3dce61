import type { ProductId } from './enums';

export interface Product {
  id: ProductId;
  /** Formatted by the store, in the user's currency. */
  displayPrice: string;
}

/** A subscription as the store reports it. */
export interface Subscription {
  productId: ProductId;
  /** ISO timestamp. */
  expiresAt: string;
  willRenew: boolean;
}

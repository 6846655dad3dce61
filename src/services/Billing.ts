import type { ProductId } from '../domain/enums';
import type { Product, Subscription } from '../domain/subscription';
import type { Unsubscribe } from './Unsubscribe';

export type PurchaseResult =
  | { status: 'purchased'; subscription: Subscription }
  | { status: 'pending' | 'cancelled' | 'failed' };

/** The platform store. A rejected promise means that the store is unreachable. */
export interface Billing {
  /** Returns at least one product. Success shows that the store is reachable. */
  getProducts(): Promise<Product[]>;
  /** Shows the purchase dialog. `productId` must come from the latest `getProducts` result. */
  purchase(productId: ProductId): Promise<PurchaseResult>;
  /** Updates what `getActiveSubscription` reports. May show the store's sign-in dialog. */
  restore(): Promise<'completed' | 'cancelled'>;
  /** Never shows a dialog. The result may come from the store's offline cache and have expired. */
  getActiveSubscription(): Promise<Subscription | null>;
  /** Calls `listener` for each purchase, renewal or refund. The store may replay expired ones. */
  onTransaction(listener: (subscription: Subscription) => void): Unsubscribe;
  openSubscriptionManagement(productId: ProductId): Promise<void>;
}

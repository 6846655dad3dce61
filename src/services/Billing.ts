import type { ProductId } from '../domain/enums';
import type { Product, Subscription } from '../domain/subscription';
import type { Unsubscribe } from './Unsubscribe';

export type PurchaseResult =
  | { status: 'purchased'; subscription: Subscription }
  | { status: 'pending' | 'cancelled' | 'failed' };

/** The platform store. Every promise rejects when the store is unreachable. */
export interface Billing {
  getProducts(): Promise<Product[]>;
  purchase(productId: ProductId): Promise<PurchaseResult>;
  /** May show the store's sign-in dialog. */
  restore(): Promise<Subscription | null>;
  /** Never shows a dialog. The result may come from the store's offline cache. */
  getActiveSubscription(): Promise<Subscription | null>;
  /** Calls `listener` for each completed purchase or renewal. */
  onTransaction(listener: (subscription: Subscription) => void): Unsubscribe;
  openSubscriptionManagement(): Promise<void>;
}

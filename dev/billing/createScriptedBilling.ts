import { getTimestamp, type Clock } from '../../src/domain/clock';
import type { ProductId } from '../../src/domain/enums';
import type { Entitlement } from '../../src/domain/schemas';
import {
  computePeriodEnd,
  isActiveAt,
  type Product,
  type Subscription,
} from '../../src/domain/subscription';
import type { Billing } from '../../src/services/Billing';
import { createEmitter } from '../createEmitter';

/**
 * `cancelled`, `failed` and `pending` are results of the store's dialog. With `expired`, every
 * subscription has ended, including a new one. `slow` and `unreachable` affect every request.
 */
export const BILLING_OUTCOMES = [
  'success',
  'cancelled',
  'failed',
  'expired',
  'pending',
  'slow',
  'unreachable',
] as const;
type BillingOutcome = (typeof BILLING_OUTCOMES)[number];

const PRODUCTS: Product[] = [
  { id: 'pro_yearly', displayPrice: '$19.99' },
  { id: 'pro_monthly', displayPrice: '$2.99' },
];

/** Longer than the app's request timeout. */
const SLOW_RESPONSE_MS = 20_000;

interface ScriptOptions {
  outcome?: BillingOutcome;
  /** The store account starts with the subscription that this entitlement describes. */
  entitlement?: Entitlement | null;
  /** How long the purchase and sign-in dialogs stay open. */
  dialogDurationMs?: number;
}

/** The fields may be changed between requests. */
interface ScriptedBilling extends Billing {
  outcome: BillingOutcome;
  dialogDurationMs: number;
  subscription: Subscription | null;
  /** Delivers `subscription` to the transaction listeners without changing the account. */
  emitTransaction(subscription: Subscription): void;
  /** Subscribes the account and reports it, as the approval of a pending payment does. */
  completePurchase(productId: ProductId): Subscription;
}

async function waitForDuration(durationMs: number): Promise<void> {
  if (durationMs > 0) await new Promise((resolve) => setTimeout(resolve, durationMs));
}

/** Returns a store with fixed products, for development builds and tests. */
export function createScriptedBilling(
  clock: Clock,
  { outcome = 'success', entitlement, dialogDurationMs = 1500 }: ScriptOptions = {},
): ScriptedBilling {
  const transactions = createEmitter<Subscription>();

  function createSubscription(productId: ProductId, startEpochMs: number): Subscription {
    const expiresAt = computePeriodEnd(productId, startEpochMs, clock.getEpochMs());
    return { productId, expiresAt, willRenew: true };
  }

  function getInitialSubscription(): Subscription | null {
    if (!entitlement?.isPro) return null;
    const { productId, expiresAt, willRenew } = entitlement;
    return expiresAt
      ? { productId, expiresAt, willRenew }
      : createSubscription(productId, clock.getEpochMs());
  }

  function getRenewedSubscription(): Subscription | null {
    const { subscription } = billing;
    if (!subscription || billing.outcome === 'expired') return null;
    if (isActiveAt(subscription, clock.getEpochMs())) return subscription;
    if (!subscription.willRenew) return null;
    return createSubscription(subscription.productId, Date.parse(subscription.expiresAt));
  }

  async function simulateRequest(): Promise<void> {
    if (billing.outcome === 'unreachable') throw new Error('Store is unreachable');
    if (billing.outcome === 'slow') await waitForDuration(SLOW_RESPONSE_MS);
  }

  async function simulateDialog(): Promise<void> {
    await simulateRequest();
    await waitForDuration(billing.dialogDurationMs);
  }

  const billing: ScriptedBilling = {
    outcome,
    dialogDurationMs,
    subscription: getInitialSubscription(),
    onTransaction: transactions.subscribe,
    emitTransaction: transactions.emit,
    completePurchase(productId) {
      const subscription =
        billing.outcome === 'expired'
          ? { productId, expiresAt: getTimestamp(clock), willRenew: false }
          : createSubscription(productId, clock.getEpochMs());
      billing.subscription = subscription;
      transactions.emit(subscription);
      return subscription;
    },
    async getProducts() {
      await simulateRequest();
      return PRODUCTS;
    },
    async purchase(productId) {
      await simulateDialog();
      const status = billing.outcome;
      if (status === 'cancelled' || status === 'failed' || status === 'pending') return { status };
      return { status: 'purchased', subscription: billing.completePurchase(productId) };
    },
    async restore() {
      await simulateDialog();
      return billing.outcome === 'cancelled' ? 'cancelled' : 'completed';
    },
    async getActiveSubscription() {
      // Read before the delay, so that a slow response can be stale on arrival.
      const subscription = getRenewedSubscription();
      await simulateRequest();
      return subscription;
    },
    /** Simulates a user who toggles auto-renewal on the store's page. */
    async openSubscriptionManagement() {
      await simulateRequest();
      const subscription = getRenewedSubscription();
      billing.subscription = subscription && {
        ...subscription,
        willRenew: !subscription.willRenew,
      };
    },
  };
  return billing;
}

import { useState } from 'react';
import type { ProductId } from '../../domain/enums';
import {
  purchasePro,
  restorePro,
  type PurchaseStatus,
  type RestoreStatus,
} from '../../store/commands/billing';
import type { Store } from '../../store/createStore';
import { useRunCommand } from '../common/useRunCommand';
import { useProducts, type ProductsQuery } from './useProducts';

type CheckoutAction = 'purchase' | 'restore';

/** An action that is running, or whose result needs an explanation. */
interface Attempt {
  action: CheckoutAction;
  status: 'running' | Exclude<PurchaseStatus | RestoreStatus, 'granted' | 'cancelled'>;
}

export interface Checkout extends ProductsQuery {
  /** Undefined until the products have loaded. */
  selectedId: ProductId | undefined;
  attempt: Attempt | null;
  selectProduct(productId: ProductId): void;
  runAction(action: CheckoutAction): Promise<void>;
  dismissAttempt(): void;
}

export function useCheckout(): Checkout {
  const runCommand = useRunCommand();
  const { productsState, reloadProducts } = useProducts();
  const [preferredId, setPreferredId] = useState<ProductId>('pro_yearly');
  const [attempt, setAttempt] = useState<Attempt | null>(null);

  const products = productsState.status === 'loaded' ? productsState.products : [];
  const selectedId = products.some(({ id }) => id === preferredId) ? preferredId : products[0]?.id;

  /** Without prices, it only loads them: a purchase never starts before its price was shown. */
  async function purchaseSelectedProduct(store: Store): Promise<PurchaseStatus | null> {
    if (selectedId) return purchasePro(store, selectedId);
    const { status } = await reloadProducts();
    return status === 'loaded' ? null : status;
  }

  async function runAction(action: CheckoutAction): Promise<void> {
    const command = action === 'purchase' ? purchaseSelectedProduct : restorePro;
    let finishedAttempt: Attempt | null = null;
    setAttempt({ action, status: 'running' });
    await runCommand(async (store) => {
      const status = await command(store);
      if (status === null || status === 'granted' || status === 'cancelled') return;
      finishedAttempt = { action, status };
    });
    setAttempt(finishedAttempt);
  }

  return {
    productsState,
    reloadProducts,
    selectedId,
    attempt,
    selectProduct: setPreferredId,
    runAction,
    dismissAttempt: () => setAttempt(null),
  };
}

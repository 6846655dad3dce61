import { isCurrentTransaction } from '../../domain/entitlement';
import type { Subscription } from '../../domain/subscription';
import type { Unsubscribe } from '../../services/Unsubscribe';
import { grantProIfActive, refreshEntitlement } from '../commands/entitlement';
import type { Store } from '../createStore';
import { runOnForeground } from './runOnForeground';

/** Updates the entitlement at launch, on resume and on each transaction. Nothing waits for it. */
export function watchEntitlement(store: Store): Unsubscribe {
  const { billing, clock, logError } = store.services;
  let refreshController: AbortController | undefined;

  function restartRefresh(): void {
    refreshController?.abort();
    refreshController = new AbortController();
    refreshEntitlement(store, refreshController.signal).catch(logError);
  }

  function handleTransaction(subscription: Subscription): void {
    if (!isCurrentTransaction(subscription, store.getState().entitlement, clock.getEpochMs())) {
      restartRefresh();
      return;
    }
    try {
      grantProIfActive(store, subscription);
    } catch (error) {
      logError(error);
    }
  }

  const unsubscribeFromTransactions = billing.onTransaction(handleTransaction);
  const unsubscribeFromForeground = runOnForeground(store, restartRefresh);
  restartRefresh();
  return () => {
    refreshController?.abort();
    unsubscribeFromTransactions();
    unsubscribeFromForeground();
  };
}

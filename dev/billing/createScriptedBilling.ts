import type { Billing } from '../../src/services/Billing';

export function createScriptedBilling(): Billing {
  const rejectRequest = (): Promise<never> => Promise.reject(new Error('Store is unreachable'));
  return {
    getProducts: rejectRequest,
    purchase: rejectRequest,
    restore: rejectRequest,
    getActiveSubscription: rejectRequest,
    openSubscriptionManagement: rejectRequest,
    onTransaction: () => () => undefined,
  };
}

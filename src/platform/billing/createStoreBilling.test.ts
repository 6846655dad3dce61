import {
  createAppStorePurchase,
  createGooglePlayPurchase,
} from '../../../test/fakes/fakeIapModule';
import { setUpStoreBilling } from '../../../test/support/setUpStoreBilling';

const YEARLY_SUBSCRIPTION = {
  productId: 'pro_yearly',
  expiresAt: '2028-01-09T09:00:00.000Z',
  willRenew: true,
};
const PURCHASED_RESULT = { status: 'purchased', subscription: YEARLY_SUBSCRIPTION };

describe.each([
  ['ios', createAppStorePurchase],
  ['android', createGooglePlayPurchase],
])('on %s', (platform, createPurchase) => {
  let billing;
  let nativeModule;
  let transactionListener;
  let unsubscribe;

  beforeEach(async () => {
    ({ billing, nativeModule } = await setUpStoreBilling(platform));
    transactionListener = jest.fn();
    unsubscribe = billing.onTransaction(transactionListener);
  });

  async function purchaseYearly(simulateDialog) {
    nativeModule.requestPurchase.mockImplementation(async () => simulateDialog());
    await billing.getProducts();
    return billing.purchase('pro_yearly');
  }

  test('lists both plans at their regular localized prices, yearly first', async () => {
    expect(await billing.getProducts()).toMatchObject([
      { id: 'pro_yearly', displayPrice: '19,99 €' },
      { id: 'pro_monthly', displayPrice: '2,99 €' },
    ]);
  });

  test('rejects an empty product list', async () => {
    nativeModule.products = [];

    await expect(billing.getProducts()).rejects.toThrow('Store returned none');
  });

  test('connects again after a failed connection', async () => {
    nativeModule.initConnection.mockResolvedValueOnce(false);

    await expect(billing.getProducts()).rejects.toThrow('initConnection returned false');
    expect(await billing.getProducts()).toHaveLength(2);
  });

  test('returns the subscription of a completed purchase', async () => {
    const result = await purchaseYearly(() => nativeModule.emitPurchase(createPurchase()));

    expect(result).toEqual(PURCHASED_RESULT);
  });

  test.each([
    ['user-cancelled', 'cancelled'],
    ['deferred-payment', 'pending'],
    ['purchase-error', 'failed'],
    ['billing-unavailable', 'failed'],
  ])('reports the purchase error %s as %s', async (code, status) => {
    expect(await purchaseYearly(() => nativeModule.emitError(code))).toEqual({ status });
  });

  test('rejects a purchase on a network error', async () => {
    const purchase = purchaseYearly(() => nativeModule.emitError('network-error'));

    await expect(purchase).rejects.toMatchObject({ code: 'network-error' });
  });

  test('handles an error that the purchase request throws', async () => {
    const error = new Error(JSON.stringify({ code: 'user-cancelled', message: 'Cancelled' }));

    expect(await purchaseYearly(() => Promise.reject(error))).toEqual({ status: 'cancelled' });
  });

  test('ignores an error that preceded the purchase', async () => {
    nativeModule.emitError('network-error');

    const result = await purchaseYearly(() => nativeModule.emitPurchase(createPurchase()));

    expect(result).toEqual(PURCHASED_RESULT);
  });

  test('returns the existing subscription when the product is already owned', async () => {
    nativeModule.purchases = [createPurchase()];

    const result = await purchaseYearly(() => nativeModule.emitError('already-owned'));

    expect(result).toEqual(PURCHASED_RESULT);
  });

  test('reports a transaction that arrives outside a purchase', () => {
    nativeModule.emitPurchase(createPurchase());

    expect(transactionListener.mock.calls).toEqual([[YEARLY_SUBSCRIPTION]]);
  });

  test('reports no transaction after unsubscribing', () => {
    unsubscribe();

    nativeModule.emitPurchase(createPurchase());

    expect(transactionListener).not.toHaveBeenCalled();
  });

  test('finishes a purchase once when both an event and a query report it', async () => {
    nativeModule.purchases = [createPurchase()];

    nativeModule.emitPurchase(createPurchase());
    await billing.getActiveSubscription();

    expect(nativeModule.finishTransaction).toHaveBeenCalledTimes(1);
  });

  test('retries a failed finish at the next query', async () => {
    // The library logs the failure.
    jest.spyOn(console, 'error').mockImplementationOnce(() => undefined);
    nativeModule.purchases = [createPurchase()];
    nativeModule.finishTransaction.mockRejectedValueOnce(new Error('Network is down'));

    await billing.getActiveSubscription();
    await billing.getActiveSubscription();

    expect(nativeModule.finishTransaction).toHaveBeenCalledTimes(2);
  });

  test('ignores a purchase of an unknown product', async () => {
    nativeModule.purchases = [createPurchase({ productId: 'other_product' })];

    expect(await billing.getActiveSubscription()).toBeNull();
  });
});

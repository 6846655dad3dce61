import { readFileSync } from 'node:fs';
import { setImmediate as waitForNextTask } from 'node:timers/promises';
import { createGooglePlayPurchase } from '../../../test/fakes/fakeIapModule';
import { setUpStoreBilling } from '../../../test/support/setUpStoreBilling';

let billing;
let nativeModule;

beforeEach(async () => {
  ({ billing, nativeModule } = await setUpStoreBilling('android'));
  await billing.getProducts();
});

/** Emits `purchase` after the native request has resolved. */
async function completeDialog(purchase) {
  const result = billing.purchase(purchase.productId);
  await waitForNextTask();
  nativeModule.emitPurchase(purchase);
  return result;
}

test('requests the base plan with its offer token', async () => {
  await completeDialog(createGooglePlayPurchase());

  expect(nativeModule.requestPurchase).toHaveBeenCalledWith({
    type: 'subs',
    google: {
      skus: ['pro_yearly'],
      subscriptionOffers: [{ sku: 'pro_yearly', offerToken: 'pro_yearly-base' }],
    },
  });
});

test('omits a product that has no offer', async () => {
  nativeModule.products.find(({ id }) => id === 'pro_yearly').subscriptionOffers = null;

  expect(await billing.getProducts()).toMatchObject([{ id: 'pro_monthly' }]);
});

test('reports an unpaid purchase as pending', async () => {
  const result = await completeDialog(createGooglePlayPurchase({ purchaseState: 'pending' }));

  expect(result).toEqual({ status: 'pending' });
});

test.each([{ purchaseState: 'pending' }, { isSuspendedAndroid: true }])(
  'a purchase with %j is no subscription',
  async (overrides) => {
    nativeModule.purchases = [createGooglePlayPurchase(overrides)];

    expect(await billing.getActiveSubscription()).toBeNull();
  },
);

test.each([{ purchaseState: 'pending' }, { isAcknowledgedAndroid: true }])(
  'does not acknowledge a purchase with %j',
  async (overrides) => {
    nativeModule.purchases = [createGooglePlayPurchase(overrides)];

    await billing.getActiveSubscription();

    expect(nativeModule.finishTransaction).not.toHaveBeenCalled();
  },
);

test('acknowledges a purchase without consuming it', async () => {
  nativeModule.purchases = [createGooglePlayPurchase()];

  await billing.getActiveSubscription();

  expect(nativeModule.finishTransaction).toHaveBeenCalledWith({
    android: { purchaseToken: 'purchase-token', isConsumable: false },
  });
});

test('estimates the expiry as the next anniversary of the purchase', async () => {
  const transactionDate = Date.parse('2026-03-20T15:00:00Z');
  nativeModule.purchases = [
    createGooglePlayPurchase({ productId: 'pro_monthly', transactionDate }),
  ];

  expect(await billing.getActiveSubscription()).toMatchObject({
    expiresAt: '2027-01-20T15:00:00.000Z',
  });
});

test('returns the subscription that ends last', async () => {
  nativeModule.purchases = [
    createGooglePlayPurchase({ id: 'GPA.0000-0001', productId: 'pro_monthly' }),
    createGooglePlayPurchase(),
  ];

  expect(await billing.getActiveSubscription()).toMatchObject({ productId: 'pro_yearly' });
});

test('opens subscription management with the Gradle application id', async () => {
  const [, applicationId] = readFileSync('android/app/build.gradle', 'utf8').match(
    /applicationId "(.+)"/,
  );

  await billing.openSubscriptionManagement('pro_monthly');

  expect(nativeModule.deepLinkToSubscriptionsAndroid).toHaveBeenCalledWith({
    skuAndroid: 'pro_monthly',
    packageNameAndroid: applicationId,
  });
});

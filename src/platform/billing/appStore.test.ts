import { createAppStorePurchase } from '../../../test/fakes/fakeIapModule';
import { NOW } from '../../../test/support/factories';
import { setUpStoreBilling } from '../../../test/support/setUpStoreBilling';

const PAST_EPOCH_MS = Date.parse('2027-01-05T00:00:00Z');

let billing;
let nativeModule;

beforeEach(async () => {
  ({ billing, nativeModule } = await setUpStoreBilling('ios'));
  await billing.getProducts();
});

test('requests the chosen product as a subscription', async () => {
  await billing.purchase('pro_monthly');

  expect(nativeModule.requestPurchase).toHaveBeenCalledWith({
    type: 'subs',
    apple: { sku: 'pro_monthly' },
  });
});

test('a purchase that returns only an expired transaction fails', async () => {
  nativeModule.requestPurchase.mockImplementation(async () =>
    nativeModule.emitPurchase(createAppStorePurchase({ expirationDateIOS: PAST_EPOCH_MS })),
  );

  expect(await billing.purchase('pro_yearly')).toEqual({ status: 'failed' });
});

test('a subscription lasts until the end of the billing grace period', async () => {
  const expiresAt = '2027-01-21T00:00:00.000Z';
  const renewalInfoIOS = { willAutoRenew: true, gracePeriodExpirationDate: Date.parse(expiresAt) };
  nativeModule.purchases = [
    createAppStorePurchase({ expirationDateIOS: PAST_EPOCH_MS, renewalInfoIOS }),
  ];

  expect(await billing.getActiveSubscription()).toMatchObject({ expiresAt });
});

test('reports that a cancelled subscription does not renew', async () => {
  nativeModule.purchases = [createAppStorePurchase({ renewalInfoIOS: { willAutoRenew: false } })];

  expect(await billing.getActiveSubscription()).toMatchObject({ willRenew: false });
});

test('a refunded transaction expires at its revocation', () => {
  const listener = jest.fn();
  billing.onTransaction(listener);

  nativeModule.emitPurchase(createAppStorePurchase({ revocationDateIOS: Date.parse(NOW) }));

  expect(listener).toHaveBeenCalledWith(expect.objectContaining({ expiresAt: NOW }));
});

test('a query never asks for a sign-in', async () => {
  await billing.getActiveSubscription();

  expect(nativeModule.syncIOS).not.toHaveBeenCalled();
});

test('restoring synchronizes with the App Store', async () => {
  expect(await billing.restore()).toBe('completed');
  expect(nativeModule.syncIOS).toHaveBeenCalledTimes(1);
});

test('a dismissed sign-in cancels the restore', async () => {
  nativeModule.syncIOS.mockRejectedValue(
    new Error(JSON.stringify({ code: 'user-cancelled', message: 'Cancelled' })),
  );

  expect(await billing.restore()).toBe('cancelled');
});

test('opens subscription management', async () => {
  await billing.openSubscriptionManagement('pro_yearly');

  expect(nativeModule.deepLinkToSubscriptionsIOS).toHaveBeenCalledTimes(1);
});

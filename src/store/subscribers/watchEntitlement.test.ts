import { createTestStore } from '../../../test/support/createTestStore';
import { createEntitlement, createSubscription, NOW } from '../../../test/support/factories';
import { readEntitlement } from '../../database/entitlement';
import { watchEntitlement } from './watchEntitlement';

const ACTIVE_SUBSCRIPTION = createSubscription();
const EXPIRED_SUBSCRIPTION = createSubscription({ expiresAt: '2027-01-08T00:00:00.000Z' });

beforeEach(() => jest.useFakeTimers());

/** `billingFields` configure the fake store before launch. */
async function startWatching({ entitlement, ...billingFields } = {}) {
  const store = await createTestStore({ entitlement, billingFields });
  const { billing } = store.services;
  const initialState = store.getState();
  const stopWatching = watchEntitlement(store);
  await jest.advanceTimersByTimeAsync(0);
  return { store, billing, initialState, stopWatching };
}

async function resumeApp({ services }) {
  services.appLifecycle.setForeground(false);
  services.appLifecycle.setForeground(true);
  await jest.advanceTimersByTimeAsync(0);
}

test('stores a subscription that it finds at launch', async () => {
  const { store } = await startWatching({ subscription: ACTIVE_SUBSCRIPTION });

  expect(readEntitlement(store.database)).toEqual({
    ...ACTIVE_SUBSCRIPTION,
    isPro: true,
    lastVerifiedAt: NOW,
  });
});

test('never asks for a sign-in', async () => {
  const { billing } = await startWatching({ restore: jest.fn() });

  expect(billing.restore).not.toHaveBeenCalled();
});

test('commits nothing for a user who never subscribed', async () => {
  const { store, initialState } = await startWatching();

  expect(store.getState()).toBe(initialState);
});

test('does not log an unreachable store', async () => {
  const { store } = await startWatching({ outcome: 'unreachable' });

  expect(store.services.logError).not.toHaveBeenCalled();
});

test('stores a renewal on resume', async () => {
  const { store } = await startWatching({ entitlement: createEntitlement() });
  store.services.clock.setTime('2027-12-20T09:00:00Z');

  await resumeApp(store);

  expect(store.getState().entitlement.expiresAt).toBe('2028-12-01T12:00:00.000Z');
});

test('ends Pro without grace when a reachable store reports no subscription', async () => {
  const { store } = await startWatching({ entitlement: createEntitlement(), outcome: 'expired' });

  expect(readEntitlement(store.database)).toMatchObject({ isPro: false, willRenew: false });
});

test('does not extend Pro from the offline cache', async () => {
  const entitlement = createEntitlement(EXPIRED_SUBSCRIPTION);
  const getProducts = jest.fn().mockRejectedValue(new Error('Network is down'));

  const { store } = await startWatching({
    entitlement,
    subscription: ACTIVE_SUBSCRIPTION,
    getProducts,
  });

  expect(readEntitlement(store.database)).toEqual(entitlement);
});

test('grants Pro on a transaction', async () => {
  const { store, billing } = await startWatching();

  billing.emitTransaction(ACTIVE_SUBSCRIPTION);

  expect(store.getState().isPro).toBe(true);
});

test('a replayed expired transaction grants no grace period', async () => {
  const { store, billing } = await startWatching();

  billing.emitTransaction(EXPIRED_SUBSCRIPTION);
  await jest.runAllTimersAsync();

  expect(store.getState().entitlement).toBeNull();
});

test.each([EXPIRED_SUBSCRIPTION, ACTIVE_SUBSCRIPTION])(
  'a replayed transaction that ends on $expiresAt does not shorten Pro',
  async (subscription) => {
    const { store, billing } = await startWatching({ entitlement: createEntitlement() });

    billing.emitTransaction(subscription);
    await jest.runAllTimersAsync();

    expect(store.getState().entitlement).toEqual(createEntitlement());
  },
);

test('ends Pro when the store confirms a refund', async () => {
  const { store, billing } = await startWatching({ entitlement: createEntitlement() });
  billing.subscription = null;

  billing.emitTransaction(EXPIRED_SUBSCRIPTION);
  await jest.runAllTimersAsync();

  expect(store.getState().isPro).toBe(false);
});

test('discards a "no subscription" response that arrives after a purchase', async () => {
  const entitlement = createEntitlement({
    expiresAt: '2027-01-01T00:00:00.000Z',
    willRenew: false,
  });
  const { store, billing } = await startWatching({ entitlement, outcome: 'slow' });

  billing.completePurchase('pro_monthly');
  await jest.runAllTimersAsync();

  expect(store.getState().isPro).toBe(true);
});

test('discards a response that arrives after that of a later refresh', async () => {
  const { store, billing } = await startWatching({
    subscription: ACTIVE_SUBSCRIPTION,
    outcome: 'slow',
  });
  billing.outcome = 'expired';

  await resumeApp(store);
  await jest.runAllTimersAsync();

  expect(store.getState().isPro).toBe(false);
});

test('discards a response that arrives after it stopped', async () => {
  const { store, stopWatching } = await startWatching({
    subscription: ACTIVE_SUBSCRIPTION,
    outcome: 'slow',
  });

  stopWatching();
  await jest.runAllTimersAsync();

  expect(store.getState().entitlement).toBeNull();
});

test('ignores a transaction after it stopped', async () => {
  const { store, billing, stopWatching } = await startWatching();

  stopWatching();
  billing.completePurchase('pro_monthly');

  expect(store.getState().entitlement).toBeNull();
});

test('grants Pro on resume after the write of a transaction failed', async () => {
  const { store, billing } = await startWatching();
  jest.spyOn(store.database, 'execute').mockImplementationOnce(() => {
    throw new Error('Disk is full');
  });
  billing.completePurchase('pro_monthly');
  expect(store.getState().isPro).toBe(false);

  await resumeApp(store);

  expect(store.getState().isPro).toBe(true);
});

import { createTestStore } from '../../../test/support/createTestStore';
import { createSubscription } from '../../../test/support/factories';
import { purchasePro, restorePro } from './billing';

const SUBSCRIPTION = createSubscription();

beforeEach(() => jest.useFakeTimers());

function createStoreWithBilling(billingFields) {
  return createTestStore({ billingFields });
}

async function runToCompletion(request) {
  await jest.runAllTimersAsync();
  return request;
}

describe('purchasePro', () => {
  test.each([
    ['cancelled', 'cancelled'],
    ['failed', 'failed'],
    ['pending', 'pending'],
    ['expired', 'failed'],
    ['unreachable', 'unavailable'],
    ['slow', 'timedOut'],
  ])('the outcome %s returns %s and changes no state', async (outcome, expectedStatus) => {
    const store = await createStoreWithBilling({ outcome });
    const initialState = store.getState();

    expect(await runToCompletion(purchasePro(store, 'pro_yearly'))).toBe(expectedStatus);
    expect(store.getState()).toBe(initialState);
  });

  test('does not time out in the purchase dialog', async () => {
    const store = await createStoreWithBilling({ dialogDurationMs: 120_000 });

    expect(await runToCompletion(purchasePro(store, 'pro_yearly'))).toBe('granted');
  });
});

describe('restorePro', () => {
  test.each([
    ['success', 'notFound'],
    ['cancelled', 'cancelled'],
    ['unreachable', 'unavailable'],
    ['slow', 'timedOut'],
  ])('without a subscription, the outcome %s returns %s', async (outcome, expectedStatus) => {
    const store = await createStoreWithBilling({ outcome });

    expect(await runToCompletion(restorePro(store))).toBe(expectedStatus);
  });

  test('skips the sign-in when the device already knows the subscription', async () => {
    const store = await createStoreWithBilling({ subscription: SUBSCRIPTION, restore: jest.fn() });

    expect(await restorePro(store)).toBe('granted');
    expect(store.services.billing.restore).not.toHaveBeenCalled();
  });

  test('grants a subscription that a two-minute sign-in reveals', async () => {
    const store = await createStoreWithBilling({ dialogDurationMs: 120_000 });

    const request = restorePro(store);
    await jest.advanceTimersByTimeAsync(60_000);
    store.services.billing.subscription = SUBSCRIPTION;

    expect(await runToCompletion(request)).toBe('granted');
  });

  test('grants Pro for a response that arrives after the timeout', async () => {
    const store = await createStoreWithBilling({ subscription: SUBSCRIPTION, outcome: 'slow' });

    expect(await runToCompletion(restorePro(store))).toBe('timedOut');
    expect(store.getState().isPro).toBe(true);
  });

  test('reports an empty offline cache as unavailable', async () => {
    const getProducts = jest.fn().mockRejectedValue(new Error('Network is down'));
    const store = await createStoreWithBilling({ getProducts });

    expect(await restorePro(store)).toBe('unavailable');
  });
});

import { act, screen } from '@testing-library/react-native';
import { createSubscription } from '../../../test/support/factories';
import { openProSheet } from '../../../test/support/proFlows';
import { advanceTimers } from '../../../test/support/renderApp';
import { readEntitlement } from '../../database/entitlement';

const YEARLY_PLAN = 'Yearly, $19.99 / year';
const MONTHLY_PLAN = 'Monthly, $2.99 / month';

test('says why the sheet opened', async () => {
  await openProSheet();

  expect(screen.getByText(/You’ve used today’s free choices/)).toBeOnTheScreen();
});

test('shows both plans at the store’s prices, with the yearly plan selected', async () => {
  await openProSheet();

  expect(screen.getByRole('radio', { name: YEARLY_PLAN })).toBeChecked();
  expect(screen.getByRole('radio', { name: MONTHLY_PLAN })).not.toBeChecked();
});

test('states the renewal terms and that Pro is optional', async () => {
  await openProSheet();

  expect(screen.getByText(/Renews automatically.*works without Pro/)).toBeOnTheScreen();
});

test('purchases the selected plan', async () => {
  const app = await openProSheet();

  await app.pressRole('radio', MONTHLY_PLAN);
  await app.pressButton('Subscribe');

  expect(readEntitlement(app.services.database)).toMatchObject({
    isPro: true,
    productId: 'pro_monthly',
  });
});

test('a double tap starts one purchase', async () => {
  const app = await openProSheet({ billingFields: { dialogDurationMs: 60_000 } });
  const purchase = jest.spyOn(app.services.billing, 'purchase');

  await app.pressButton('Subscribe');
  await app.pressButton('Subscribe');

  expect(purchase).toHaveBeenCalledTimes(1);
});

test('returns to the offer after a cancelled purchase', async () => {
  const app = await openProSheet({ billingFields: { outcome: 'cancelled' } });

  await app.pressButton('Subscribe');

  expect(screen.getByRole('button', { name: 'Subscribe' })).toBeEnabled();
});

test('says when a purchase failed', async () => {
  const app = await openProSheet({ billingFields: { outcome: 'failed' } });

  await app.pressButton('Subscribe');

  expect(screen.getByText('The purchase didn’t go through')).toBeOnTheScreen();
});

test('a failed purchase can be retried', async () => {
  const app = await openProSheet({ billingFields: { outcome: 'failed' } });
  await app.pressButton('Subscribe');

  app.services.billing.outcome = 'success';

  await app.pressButton('Retry');

  expect(screen.getByText('Welcome to Pro')).toBeOnTheScreen();
});

test('says when a purchase is pending', async () => {
  const app = await openProSheet({ billingFields: { outcome: 'pending' } });

  await app.pressButton('Subscribe');

  expect(screen.getByText('Your purchase is pending')).toBeOnTheScreen();
});

test('a pending purchase becomes Pro on approval', async () => {
  const app = await openProSheet({ billingFields: { outcome: 'pending' } });
  await app.pressButton('Subscribe');

  await act(async () => app.services.billing.completePurchase('pro_yearly'));

  expect(screen.getByText('Welcome to Pro')).toBeOnTheScreen();
});

test('is still loading prices after 14 seconds', async () => {
  await openProSheet({ billingFields: { outcome: 'slow' } });

  await advanceTimers(14_000);

  expect(screen.getByRole('progressbar', { name: 'Loading prices' })).toBeOnTheScreen();
});

test('offers a retry after 15 seconds', async () => {
  const app = await openProSheet({ billingFields: { outcome: 'slow' } });
  await advanceTimers(15_000);
  app.services.billing.outcome = 'success';

  await app.pressButton('Retry');

  expect(screen.getByRole('radio', { name: YEARLY_PLAN })).toBeOnTheScreen();
});

test('Subscribe shows the prices before purchasing when the store is reachable again', async () => {
  const app = await openProSheet({ billingFields: { outcome: 'unreachable' } });
  app.services.billing.outcome = 'success';

  await app.pressButton('Subscribe');

  expect(screen.getByRole('radio', { name: YEARLY_PLAN })).toBeOnTheScreen();
});

test('says when there is nothing to restore', async () => {
  const app = await openProSheet();

  await app.pressButton('Restore');

  expect(screen.getByText('Nothing to restore')).toBeOnTheScreen();
});

test('restores a subscription from another device', async () => {
  const app = await openProSheet();
  app.services.billing.subscription = createSubscription();

  await app.pressButton('Restore');

  expect(screen.getByText('Welcome to Pro')).toBeOnTheScreen();
});

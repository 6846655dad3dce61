import { screen } from '@testing-library/react-native';
import { openCarePlan } from '../../../test/support/carePlanFlows';
import {
  createCareItems,
  createEntitlement,
  createSpecialDay,
} from '../../../test/support/factories';
import { openProSheet } from '../../../test/support/proFlows';
import { advanceTimers } from '../../../test/support/renderApp';
import { openSettings } from '../../../test/support/settingsFlows';
import { readEntitlement } from '../../database/entitlement';

test('continues with the requested alternate after a purchase', async () => {
  const app = await openProSheet();

  await app.pressButton('Subscribe');
  await app.pressButton('Continue');

  expect(app.readData().missions).toMatchObject([{ alternatesUsed: 3 }]);
});

test('grants a purchase that completes after the sheet was closed', async () => {
  const app = await openProSheet({ billingFields: { dialogDurationMs: 20_000 } });
  await app.pressButton('Subscribe');

  await app.pressButton('Close');
  await advanceTimers(20_000);

  expect(readEntitlement(app.services.database)).toMatchObject({ isPro: true });
});

test.each([
  [true, 1],
  [false, 0],
])('with headsUp %s, an upgrade makes %i permission requests', async (headsUp, expectedCount) => {
  const app = await openProSheet({ specialDays: [createSpecialDay({ headsUp })] });

  await app.pressButton('Subscribe');

  expect(app.services.notifications.permissionRequestCount).toBe(expectedCount);
});

describe('at the Care Plan limit', () => {
  async function pressAdd() {
    const app = await openCarePlan({ careItems: createCareItems(3) });
    await app.pressButton('Add');
    return app;
  }

  test('links to the free list of topics to avoid', async () => {
    const app = await pressAdd();

    await app.pressButton(/Respecting a boundary is always free/);

    expect(screen.getByRole('heading', { name: 'Topics to avoid' })).toBeOnTheScreen();
  });

  test('continues to an empty form after a purchase', async () => {
    const app = await pressAdd();

    await app.pressButton('Subscribe');
    await app.pressButton('Continue');

    expect(screen.getByLabelText('Their words')).toHaveDisplayValue('');
  });
});

describe('for a subscriber', () => {
  async function openSubscriptionStatus() {
    const app = await openSettings({ entitlement: createEntitlement() });
    await app.pressButton(/^Pro,/);
    return app;
  }

  test('shows the current plan instead of an offer', async () => {
    await openSubscriptionStatus();

    expect(screen.getByText('Yearly plan')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Subscribe' })).toBeNull();
  });

  test('shows a cancellation made through "Manage subscription"', async () => {
    const app = await openSubscriptionStatus();

    await app.pressButton('Manage subscription');

    expect(screen.getByText('Ends after the period you paid for')).toBeOnTheScreen();
  });
});

import { screen } from '@testing-library/react-native';
import { fillNewCareItem } from '../support/carePlanFlows';
import { completeMission } from '../support/checkInFlows';
import { createEntitlement, createMission } from '../support/factories';
import { openProSheet } from '../support/proFlows';
import { renderApp } from '../support/renderApp';

function launchOffline(options) {
  return renderApp({ ...options, billingFields: { outcome: 'unreachable' } });
}

describe.each([
  ['free', null],
  ['Pro', createEntitlement()],
])('a %s user in airplane mode', (_plan, entitlement) => {
  test('completes the mission on Today', async () => {
    const app = await launchOffline({ entitlement });

    await completeMission(app);

    expect(screen.getByRole('heading', { name: 'Done for today' })).toBeOnTheScreen();
  });

  test('adds an item to the Care Plan', async () => {
    const app = await launchOffline({ entitlement });
    await app.openTab('Care Plan');

    await fillNewCareItem(app, 'Like', 'Tea in bed');
    await app.pressButton('Save');

    expect(screen.getByText('“Tea in bed”')).toBeOnTheScreen();
  });

  test('sees the completed mission in Progress', async () => {
    const app = await launchOffline({ entitlement });
    await completeMission(app);

    await app.openTab('Progress');

    expect(screen.getByRole('heading', { name: '1 small act' })).toBeOnTheScreen();
  });
});

test('a Pro user keeps unlimited alternates in airplane mode', async () => {
  const missions = [createMission({ alternatesUsed: 2 })];
  const app = await launchOffline({ entitlement: createEntitlement(), missions });

  await app.pressButton('Another choice');

  expect(app.readData().missions).toMatchObject([{ alternatesUsed: 3 }]);
});

test.each([
  ['before', 'unreachable'],
  ['after', 'success'],
])(
  'Subscribe shows "Store unavailable" if airplane mode began %s prices loaded',
  async (_order, outcome) => {
    const app = await openProSheet({ billingFields: { outcome } });
    app.services.billing.outcome = 'unreachable';

    await app.pressButton('Subscribe');

    expect(screen.getByRole('heading', { name: 'Store unavailable' })).toBeOnTheScreen();
  },
);

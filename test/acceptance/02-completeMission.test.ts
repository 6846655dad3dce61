import { screen } from '@testing-library/react-native';
import { completeMission } from '../support/checkInFlows';
import { createEntitlement, createMission } from '../support/factories';
import { renderApp } from '../support/renderApp';

describe.each([
  ['free', null],
  ['Pro', createEntitlement()],
])('a %s user saves a check-in as "well" with effort 4', (_, entitlement) => {
  async function completeCareMission() {
    const app = await renderApp({ entitlement, missions: [createMission({ kind: 'care' })] });
    await completeMission(app, { outcome: 'Went well', effort: 4 });
    return app;
  }

  test('Today shows "Done for today"', async () => {
    await completeCareMission();

    expect(screen.getByRole('heading', { name: 'Done for today' })).toBeOnTheScreen();
  });

  test('Progress shows 1 for today', async () => {
    const { openTab } = await completeCareMission();

    await openTab('Progress');

    expect(screen.getByRole('heading', { name: '1 small act' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /^Saturday, 1 small act/ })).toBeOnTheScreen();
  });

  test('only the weight of that kind rises, by 0.1', async () => {
    const { kindWeights } = (await completeCareMission()).readData();

    expect(kindWeights.filter(({ weight }) => weight !== 1)).toMatchObject([
      { kind: 'care', weight: 1.1 },
    ]);
  });
});

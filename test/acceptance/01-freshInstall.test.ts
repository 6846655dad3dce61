import { screen } from '@testing-library/react-native';
import { KINDS } from '../../src/domain/enums';
import prompts from '../../src/i18n/locales/en/prompts.json';
import { acceptDisclaimer } from '../support/onboardingFlows';
import { renderApp } from '../support/renderApp';

async function finishFirstRun() {
  const app = await renderApp({ isFreshInstall: true });
  await acceptDisclaimer(app);
  await app.pressButton('Not now');
  return app;
}

test('Today shows exactly one mission of a valid kind after the disclaimer', async () => {
  const { missions } = (await finishFirstRun()).readData();

  expect(missions).toHaveLength(1);
  expect(KINDS).toContain(missions[0].kind);
  expect(screen.getByText(prompts[missions[0].promptId].text)).toBeOnTheScreen();
});

test('every other list is empty after the disclaimer', async () => {
  const { readData } = await finishFirstRun();

  expect(readData()).toMatchObject({
    checkIns: [],
    careItems: [],
    specialDays: [],
    helpMemories: [],
  });
});

test.each([
  ['Help', 'Nothing saved yet'],
  ['Care Plan', 'Add something your partner told you.'],
  ['Progress', 'It starts with one small act'],
])('%s shows its empty state after the disclaimer', async (tabName, expectedText) => {
  const { openTab } = await finishFirstRun();

  await openTab(tabName);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('Special Days shows its empty state after the disclaimer', async () => {
  const { openTab, pressButton } = await finishFirstRun();

  await openTab('Care Plan');
  await pressButton(/^Special days/);

  expect(screen.getByText('Add a day that matters.')).toBeOnTheScreen();
});

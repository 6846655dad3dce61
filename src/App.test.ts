import { screen } from '@testing-library/react-native';
import { createTestServices } from '../test/support/createTestServices';
import { createCareItems } from '../test/support/factories';
import { acceptDisclaimer } from '../test/support/onboardingFlows';
import { launchApp } from '../test/support/renderApp';

beforeEach(() => {
  // React logs each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
});

test('shows the error screen when the database cannot be opened', async () => {
  const services = await createTestServices();
  services.database.failWhen(() => true);

  await launchApp(services);

  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
});

test('opens the unchanged data on Retry after a failed launch', async () => {
  const careItems = createCareItems(2);
  const services = await createTestServices({ careItems });
  services.database.failWhen(() => true);
  const { pressButton, readData } = await launchApp(services);
  services.database.stopFailing();

  await pressButton('Retry');

  expect(screen.getByRole('button', { name: 'Done' })).toBeOnTheScreen();
  expect(readData().careItems).toEqual(careItems);
});

test('shows the error screen when a component throws while rendering', async () => {
  const services = await createTestServices({ isFreshInstall: true });
  services.DateTimePicker = () => {
    throw new Error('Injected render failure');
  };
  const app = await launchApp(services);
  await acceptDisclaimer(app);

  await app.pressButton(/^Time/);

  expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});

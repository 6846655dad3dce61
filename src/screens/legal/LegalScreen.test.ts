import { screen } from '@testing-library/react-native';
import { openProSheet } from '../../../test/support/proFlows';
import { openSettings } from '../../../test/support/settingsFlows';

test.each([
  ['Terms', 'Renewing and canceling'],
  ['Privacy', 'We collect nothing'],
])('%s opens from the Pro sheet while offline', async (label, expectedHeading) => {
  const app = await openProSheet({ billingFields: { outcome: 'unreachable' } });

  await app.pressButton(label);

  expect(screen.getByRole('heading', { name: expectedHeading })).toBeOnTheScreen();
});

test('the disclaimer of the first run can be read again', async () => {
  const app = await openSettings();

  await app.pressButton('Disclaimer');

  expect(screen.getByText(/not medical, mental-health or crisis advice/)).toBeOnTheScreen();
});

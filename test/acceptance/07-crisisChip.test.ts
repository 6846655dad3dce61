import { screen } from '@testing-library/react-native';
import { openHelp } from '../support/helpFlows';

test('the crisis chip shows the not-for-crisis message', async () => {
  const { pressButton } = await openHelp();

  await pressButton('Crisis or feeling unsafe');

  expect(screen.getByRole('heading', { name: 'This app is not for a crisis' })).toBeOnTheScreen();
  expect(screen.getByText(/contact your local emergency services/)).toBeOnTheScreen();
});

test('the crisis chip starts no guided flow', async () => {
  const { pressButton } = await openHelp();

  await pressButton('Crisis or feeling unsafe');

  expect(screen.queryByText(/^Step \d/, { includeHiddenElements: true })).not.toBeOnTheScreen();
});

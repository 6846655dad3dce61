import { screen } from '@testing-library/react-native';
import { openHelp, startFlow } from '../../../test/support/helpFlows';

async function openFromSecondCard() {
  const app = await startFlow();
  await app.pressButton('Next');
  await app.pressButton('Crisis or feeling unsafe');
  return app;
}

test('executes no SQL from opening to leaving', async () => {
  const { pressButton, services } = await openHelp();
  const execute = jest.spyOn(services.database, 'execute');

  await pressButton('Crisis or feeling unsafe');
  await pressButton('Find a helpline');
  await pressButton('Close');

  expect(execute).not.toHaveBeenCalled();
});

test.each([
  /afraid of your partner/,
  /not your fault/,
  /self-harm/,
  /might hurt someone/,
  /leave a history/,
])('includes the safety text %s', async (pattern) => {
  await openFromSecondCard();

  expect(screen.getByText(pattern)).toBeOnTheScreen();
});

test('opens the helpline directory', async () => {
  const { pressButton, services } = await openFromSecondCard();

  await pressButton('Find a helpline');

  expect(services.openUrl).toHaveBeenCalledWith('https://findahelpline.com');
});

test('shows an error when the link cannot be opened', async () => {
  const { pressButton, services } = await openFromSecondCard();
  services.openUrl.mockRejectedValue(new Error('No browser is installed'));

  await pressButton('Find a helpline');

  expect(screen.getByRole('alert')).toHaveTextContent(/couldn’t be opened/);
});

test('Close returns to the card from which it was opened', async () => {
  const { pressButton } = await openFromSecondCard();

  await pressButton('Close');

  expect(screen.getByText('Step 2 of 5')).toBeOnTheScreen();
});

test('leaves both itself and the flow for Today in one tap', async () => {
  const { pressButton } = await openFromSecondCard();

  await pressButton('Leave this page');

  expect(screen.getByRole('heading', { name: 'Today' })).toBeOnTheScreen();
});

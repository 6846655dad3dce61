import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, BackHandler } from 'react-native';
import { createHelpMemory } from '../../../test/support/factories';
import { advanceToQuestion, answerQuestion, startFlow } from '../../../test/support/helpFlows';
import { advanceTimers } from '../../../test/support/renderApp';

const addBackListener = jest.spyOn(BackHandler, 'addEventListener');

async function pressAndroidBack() {
  const [, listener] = addBackListener.mock.lastCall;
  await act(async () => listener());
  await advanceTimers();
}

async function swipeBackOnIos() {
  const [nativeScreen] = screen.container.queryAll(({ props }) => props.preventNativeDismiss);
  await fireEvent(nativeScreen, 'nativeDismissCancelled', { nativeEvent: { dismissCount: 1 } });
}

function hasCrisisLink() {
  return screen.queryByRole('button', { name: 'Crisis or feeling unsafe' }) !== null;
}

test('shows the breathing guide on the first card only', async () => {
  const hasGuide = () => screen.queryByRole('img', { name: 'Breathe slowly' }) !== null;

  const hasGuideByCard = await advanceToQuestion(await startFlow(), hasGuide);

  expect(hasGuideByCard).toEqual([true, false, false, false, false]);
});

test('announces the next card with its script', async () => {
  const { pressButton } = await startFlow();

  await pressButton('Next');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    expect.stringMatching(/^Step 2 of 5\nAsk for a pause.*I want to get this right/s),
  );
});

test.each([
  ['the Back button', ({ pressButton }) => pressButton('Back')],
  ['Android back', pressAndroidBack],
  ['the iOS swipe', swipeBackOnIos],
])('%s steps back one card', async (_control, goBack) => {
  const app = await startFlow();
  await app.pressButton('Next');
  await app.pressButton('Next');

  await goBack(app);

  expect(screen.getByText('Step 2 of 5')).toBeOnTheScreen();
});

test('Android back leaves the flow from the first card', async () => {
  await startFlow();

  await pressAndroidBack();

  expect(screen.getByRole('heading', { name: 'What’s going on?' })).toBeOnTheScreen();
});

test('a widget tap leaves a later card for Today', async () => {
  const { emitPress, pressButton } = await startFlow();
  await pressButton('Next');

  await emitPress('widget');

  expect(screen.getByRole('heading', { name: 'Today' })).toBeOnTheScreen();
});

test.each(['Close', 'Finish without saving'])('%s leaves and stores nothing', async (name) => {
  const { pressButton } = await answerQuestion();

  await pressButton(name);

  expect(screen.getByText('Nothing saved yet')).toBeOnTheScreen();
});

test('links to the crisis screen from every card and from the question', async () => {
  const hasLinkByCard = await advanceToQuestion(await startFlow(), hasCrisisLink);

  expect([...hasLinkByCard, hasCrisisLink()]).toEqual(Array(6).fill(true));
});

test('shows what was noticed last time on the first card', async () => {
  await startFlow({ helpMemories: [createHelpMemory({ noticed: ['hardToStayCalm'] })] });

  expect(screen.getByText('I found it hard to stay calm')).toBeOnTheScreen();
});

test('stores every chosen observation', async () => {
  const { pressButton, pressRole, readData } = await answerQuestion();
  await pressRole('checkbox', 'We agreed on a next step');

  await pressButton('Save');

  expect(readData().helpMemories).toMatchObject([{ noticed: ['pausingHelped', 'agreedNextStep'] }]);
});

test('saves once on a double tap', async () => {
  const { readData } = await answerQuestion();
  const saveButton = screen.getByRole('button', { name: 'Save' });

  await act(async () => {
    await fireEvent.press(saveButton);
    await fireEvent.press(saveButton);
  });

  expect(readData().helpMemories).toHaveLength(1);
});

test('shows an error and keeps the answers when the write fails', async () => {
  const { pressButton, services } = await answerQuestion();
  services.database.failWrites();

  await pressButton('Save');

  expect(screen.getByRole('alert')).toHaveTextContent(/couldn’t be saved/);
  expect(screen.getByRole('checkbox', { name: 'Pausing helped me' })).toBeChecked();
});

test('a double tap on the last Next saves no memory', async () => {
  const { pressButton, readData, user } = await startFlow();
  for (let cardIndex = 0; cardIndex < 4; cardIndex++) await pressButton('Next');

  await user.press(screen.getByRole('button', { name: 'Next' }));
  await user.press(screen.getByRole('button', { name: 'Save' }));

  expect(readData().helpMemories).toEqual([]);
});

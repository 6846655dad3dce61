import { screen } from '@testing-library/react-native';
import { createHelpMemory } from '../../../test/support/factories';
import { advanceToQuestion, openHelp } from '../../../test/support/helpFlows';
import helpCards from '../../i18n/locales/en/helpCards.json';

const STEP_IDS = ['upset-nothing-to-fix', 'upset-attention', 'upset-check', 'upset-hug'];
const MEMORY = createHelpMemory({
  situation: 'upset',
  stepIds: STEP_IDS,
  noticed: ['hardToStayCalm', 'advisedTooSoon'],
});

async function openMemory(options) {
  const app = await openHelp({ helpMemories: [MEMORY], ...options });
  await app.pressButton(/January 9/);
  return app;
}

function getVisibleCardIds() {
  return Object.keys(helpCards.cards).filter((id) => screen.queryByText(helpCards.cards[id].title));
}

async function runFlowAgain(app) {
  await app.pressButton('Start again');
  return (await advanceToQuestion(app, getVisibleCardIds)).flat();
}

test('shows the date and every observation', async () => {
  await openMemory();

  for (const text of ['January 9', 'I found it hard to stay calm', 'I gave advice too soon']) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

test('shows the saved steps', async () => {
  await openMemory();

  expect(getVisibleCardIds()).toEqual(STEP_IDS);
});

test('hides a step whose topic is now blocked, and says so', async () => {
  await openMemory({ settings: { blockedTopics: ['touch'] } });

  expect(getVisibleCardIds()).toEqual(STEP_IDS.slice(0, 3));
  expect(screen.getByText(/no longer suggested/)).toBeOnTheScreen();
});

test('hides a step whose id is unknown', async () => {
  await openMemory({ helpMemories: [{ ...MEMORY, stepIds: ['upset-check', 'upset-unknown'] }] });

  expect(screen.getByText(/^Step \d/)).toHaveTextContent('Step 1 of 1');
});

test('runs the saved steps again', async () => {
  expect(await runFlowAgain(await openMemory())).toEqual(STEP_IDS);
});

test('substitutes a blocked step when running again', async () => {
  const app = await openMemory({ settings: { blockedTopics: ['touch'] } });

  expect(await runFlowAgain(app)).toEqual([...STEP_IDS.slice(0, 3), 'upset-ask-need']);
});

test('keeps the memory when the deletion is cancelled', async () => {
  const { pressButton, readData } = await openMemory();

  await pressButton('Delete');
  await pressButton('Cancel');

  expect(readData().helpMemories).toEqual([MEMORY]);
});

test('returns to a list without the memory when the deletion is confirmed', async () => {
  const { pressButton } = await openMemory();

  await pressButton('Delete');
  await pressButton('Delete');

  expect(screen.getByText('Nothing saved yet')).toBeOnTheScreen();
});

test('shows an error when the deletion fails', async () => {
  const { pressButton, services } = await openMemory();
  services.database.failWrites();

  await pressButton('Delete');
  await pressButton('Delete');

  expect(screen.getByRole('alert')).toHaveTextContent(/couldn’t be deleted/);
});

test('saving a repeated flow updates its memory instead of adding one', async () => {
  const app = await openMemory();
  await runFlowAgain(app);
  await app.pressRole('checkbox', 'I gave advice too soon');

  await app.pressButton('Save');

  expect(app.readData().helpMemories).toEqual([{ ...MEMORY, noticed: ['advisedTooSoon'] }]);
});

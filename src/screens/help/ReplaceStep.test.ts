import { screen } from '@testing-library/react-native';
import { createHelpMemory } from '../../../test/support/factories';
import { answerQuestion } from '../../../test/support/helpFlows';

const SAVED_SITUATIONS = ['upset', 'distant', 'stressed'];

async function reachLimit() {
  const helpMemories = SAVED_SITUATIONS.map((situation) => createHelpMemory({ situation }));
  const app = await answerQuestion({ helpMemories });
  await app.pressButton('Save');
  return app;
}

function readSituations({ readData }) {
  return readData().helpMemories.map(({ situation }) => situation);
}

test('offers the memories to replace instead of opening the Pro sheet', async () => {
  await reachLimit();

  expect(screen.getAllByRole('radio')).toHaveLength(3);
  expect(screen.queryByRole('button', { name: 'Subscribe' })).not.toBeOnTheScreen();
});

test('disables Replace until a memory is chosen', async () => {
  await reachLimit();

  expect(screen.getByRole('button', { name: 'Replace' })).toBeDisabled();
});

test('replaces the chosen memory', async () => {
  const app = await reachLimit();

  await app.pressRole('radio', /They seem distant/);
  await app.pressButton('Replace');

  expect(readSituations(app)).toEqual(['upset', 'stressed', 'argued']);
});

test('keeps a chosen memory when the user finishes without saving', async () => {
  const app = await reachLimit();
  await app.pressRole('radio', /They seem distant/);

  await app.pressButton('Finish without saving');

  expect(screen.getByRole('heading', { name: 'What’s going on?' })).toBeOnTheScreen();
  expect(readSituations(app)).toEqual(SAVED_SITUATIONS);
});

test('offers the same choices after the Pro sheet is closed', async () => {
  const { pressButton } = await reachLimit();
  await pressButton('See Pro');

  await pressButton('Close');

  expect(screen.getAllByRole('radio')).toHaveLength(3);
});

test('saves the flow beside the others after an upgrade', async () => {
  const app = await reachLimit();
  await app.pressButton('See Pro');

  await app.pressButton('Subscribe');
  await app.pressButton('Continue');

  expect(screen.getByRole('button', { name: /^We argued, January 9/ })).toBeOnTheScreen();
  expect(readSituations(app)).toEqual([...SAVED_SITUATIONS, 'argued']);
});

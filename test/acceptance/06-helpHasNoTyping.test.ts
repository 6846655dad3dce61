import { screen } from '@testing-library/react-native';
import { help } from '../../src/i18n/locales/en/ui.json';
import { createCareItem, createHelpMemory } from '../support/factories';
import { advanceToQuestion, openHelp, startFlow } from '../support/helpFlows';

function countTextInputs() {
  return screen.container.queryAll(({ type }) => type === 'TextInput').length;
}

test.each(Object.values(help.situations))('no step of "%s" has a text field', async (situation) => {
  const app = await openHelp();
  await app.pressButton(situation);

  const countByCard = await advanceToQuestion(app, countTextInputs);

  expect(new Set(countByCard)).toEqual(new Set([0]));
  expect(countTextInputs()).toBe(0);
});

test.each([
  ['the crisis screen', ['Crisis or feeling unsafe']],
  ['a memory', ['We argued, January 9']],
  ['the partner’s words', ['We argued', 'Their words']],
])('there is no text field in %s', async (_screenName, buttonNames) => {
  const { pressButton } = await openHelp({
    helpMemories: [createHelpMemory()],
    careItems: [createCareItem({ category: 'ask' })],
  });

  for (const name of buttonNames) await pressButton(name);

  expect(countTextInputs()).toBe(0);
});

test('saving the finished "We argued" flow creates one Help memory', async () => {
  const app = await startFlow();
  await advanceToQuestion(app);

  await app.pressButton('Save');

  expect(app.readData().helpMemories).toMatchObject([{ situation: 'argued' }]);
});

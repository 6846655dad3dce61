import { screen } from '@testing-library/react-native';
import {
  fillNewCareItem,
  openCarePlan,
  typePartnerWords,
} from '../../../test/support/carePlanFlows';
import { createCareItem } from '../../../test/support/factories';
import { TOPICS } from '../../domain/enums';

async function openBoundaryForm(partnerWords) {
  const app = await openCarePlan();
  await fillNewCareItem(app, 'Boundary', partnerWords);
  return app;
}

async function openSavedBoundary(topics) {
  const app = await openCarePlan({ careItems: [createCareItem({ category: 'boundary', topics })] });
  await app.pressButton(/Something they said/);
}

function listCheckedLabels() {
  return screen
    .queryAllByRole('checkbox', { checked: true })
    .map(({ props }) => props.accessibilityLabel);
}

test('preselects topics that follow the typed words', async () => {
  await openBoundaryForm('No surprises');

  await typePartnerWords('No selfies');

  expect(listCheckedLabels()).toEqual(['Photos']);
});

test('stops preselecting after a manual change', async () => {
  const { pressRole } = await openBoundaryForm('No surprises');
  await pressRole('checkbox', 'Gifts');

  await typePartnerWords('No selfies');

  expect(listCheckedLabels()).toEqual(['Surprises', 'Gifts']);
});

test('keeps a deselected topic visible', async () => {
  const { pressRole } = await openBoundaryForm('No selfies');

  await pressRole('checkbox', 'Photos');

  expect(screen.getByRole('checkbox', { name: 'Photos' })).not.toBeChecked();
});

test('adds the topics of newly typed words to those of a saved item', async () => {
  await openSavedBoundary(['jokes']);

  await typePartnerWords('No selfies');

  expect(listCheckedLabels()).toEqual(['Jokes and teasing', 'Photos']);
});

test('shows every topic and "None of these" after "More"', async () => {
  const { pressButton } = await openBoundaryForm('No surprises');

  await pressButton('More…');

  expect(screen.getAllByRole('checkbox')).toHaveLength(TOPICS.length + 1);
});

test('disables Save for a boundary with no choice of topic', async () => {
  await openBoundaryForm('Never slam the door');

  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

test('stores a boundary without topics after "None of these"', async () => {
  const { pressButton, pressRole, readData } = await openBoundaryForm('No surprises');

  await pressRole('checkbox', 'None of these');
  await pressButton('Save');

  expect(readData().careItems).toMatchObject([{ category: 'boundary', topics: [] }]);
});

test('clears "None of these" when a topic is chosen', async () => {
  const { pressRole } = await openBoundaryForm('Never slam the door');
  await pressRole('checkbox', 'None of these');

  await pressRole('checkbox', 'Touch');

  expect(listCheckedLabels()).toEqual(['Touch']);
});

test('restores "None of these" for a saved boundary without topics', async () => {
  await openSavedBoundary([]);

  expect(listCheckedLabels()).toEqual(['None of these']);
});

test('does not restore a topic that the user declined for the saved words', async () => {
  const careItem = createCareItem({
    category: 'boundary',
    partnerWords: 'No selfies',
    topics: ['jokes'],
  });
  const { pressButton } = await openCarePlan({ careItems: [careItem] });
  await pressButton(/No selfies/);

  await typePartnerWords('No selfies, please');

  expect(listCheckedLabels()).toEqual(['Jokes and teasing']);
});

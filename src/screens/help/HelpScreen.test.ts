import { screen } from '@testing-library/react-native';
import { createHelpMemory } from '../../../test/support/factories';
import { answerQuestion, openHelp } from '../../../test/support/helpFlows';

function getMemorySummaries() {
  return screen.getAllByText(/^January/).map(({ props }) => props.children);
}

test('lists a memory as soon as it is saved', async () => {
  const { pressButton } = await answerQuestion();

  await pressButton('Save');

  expect(getMemorySummaries()).toEqual(['January 9 · Pausing helped me']);
});

test('lists the newest memory first', async () => {
  const helpMemories = ['03', '07', '05'].map((day) =>
    createHelpMemory({ savedAt: `2027-01-${day}T12:00:00.000Z` }),
  );

  await openHelp({ helpMemories });

  expect(getMemorySummaries()).toEqual(['January 7', 'January 5', 'January 3']);
});

test('dates a memory in the device’s time zone', async () => {
  const memory = createHelpMemory({ savedAt: '2027-01-03T20:00:00.000Z' });

  await openHelp({ helpMemories: [memory], timeZone: 'Asia/Tokyo' });

  expect(getMemorySummaries()).toEqual(['January 4']);
});

test('renders at most one page of 500 memories on opening', async () => {
  await openHelp({ helpMemories: Array.from({ length: 500 }, () => createHelpMemory()) });

  expect(getMemorySummaries().length).toBeLessThanOrEqual(30);
});

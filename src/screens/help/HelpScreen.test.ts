import { fireEvent, screen } from '@testing-library/react-native';
import { createEntitlement, createHelpMemory } from '../../../test/support/factories';
import { advanceToQuestion, answerQuestion, openHelp } from '../../../test/support/helpFlows';
import { PAGE_SIZE } from '../common/usePagedQuery';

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

describe('paging', () => {
  function createHelpMemories(count) {
    return Array.from({ length: count }, () => createHelpMemory());
  }

  function getLoadedMemories() {
    return screen.getByTestId('memories').props.data;
  }

  function scrollToEnd() {
    return fireEvent(screen.getByTestId('memories'), 'endReached');
  }

  test('opens with one page', async () => {
    await openHelp({ helpMemories: createHelpMemories(2 * PAGE_SIZE) });

    expect(getLoadedMemories()).toHaveLength(PAGE_SIZE);
  });

  test('appends the next page in order when savedAt is equal', async () => {
    const helpMemories = createHelpMemories(2 * PAGE_SIZE);
    await openHelp({ helpMemories });

    await scrollToEnd();

    expect(getLoadedMemories()).toEqual([...helpMemories].reverse());
  });

  test('keeps the oldest memory of a fully loaded list when another is saved', async () => {
    const app = await openHelp({
      helpMemories: createHelpMemories(PAGE_SIZE + 1),
      entitlement: createEntitlement(),
    });
    await scrollToEnd();
    await app.pressButton('We argued');
    await advanceToQuestion(app);

    await app.pressButton('Save');

    expect(getLoadedMemories()).toHaveLength(PAGE_SIZE + 2);
  });
});

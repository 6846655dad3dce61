import { screen } from '@testing-library/react-native';
import { openCarePlan, requestDeletion } from '../../../test/support/carePlanFlows';
import {
  createCareItem,
  createCareItems,
  createEntitlement,
  createMission,
} from '../../../test/support/factories';
import { renderApp } from '../../../test/support/renderApp';
import { PROMPTS } from '../../catalog/prompts';

const LIKE = createCareItem({ partnerWords: 'Tea first' });

test('invites the first item when the plan is empty', async () => {
  await openCarePlan();

  expect(screen.getByText('Add something your partner told you.')).toBeOnTheScreen();
});

test('lists boundaries above older groups', async () => {
  await openCarePlan({ careItems: [LIKE, createCareItem({ category: 'boundary' })] });

  const headings = screen.getAllByRole('heading').map(({ props }) => props.children);
  expect(headings).toEqual(['Care Plan', 'Boundaries', 'Likes']);
});

test.each([
  [['surprises', 'gifts'], 'Never suggested: Surprises, Gifts'],
  [[], 'Kept as a reminder. No topic is blocked.'],
])('says what a boundary with topics %j blocks', async (topics, expected) => {
  await openCarePlan({ careItems: [createCareItem({ category: 'boundary', topics })] });

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

test('shows the date heard and the note', async () => {
  await openCarePlan({ careItems: [createCareItem({ heardOn: '2027-01-06', note: 'Earl Grey' })] });

  expect(screen.getByText('Heard January 6 · Earl Grey')).toBeOnTheScreen();
});

test('shows markup and placeholders as typed', async () => {
  const partnerWords = 'Чай ☕ {{count}} $t(x) <b>';
  await openCarePlan({ careItems: [createCareItem({ partnerWords })] });

  expect(screen.getByText(`“${partnerWords}”`)).toBeOnTheScreen();
});

test('first renders as many cards with 300 items as with 30', async () => {
  const cardCounts = [];
  for (const itemCount of [30, 300]) {
    await openCarePlan({ careItems: createCareItems(itemCount) });
    cardCounts.push(screen.getAllByText(/Something they said/).length);
    await screen.unmount();
  }

  expect(cardCounts[1]).toBe(cardCounts[0]);
});

test.each([0, 300])('links to Special Days with %i items', async (itemCount) => {
  await openCarePlan({ careItems: createCareItems(itemCount) });

  expect(screen.getByRole('button', { name: /^Special days/ })).toBeOnTheScreen();
});

describe('limit note', () => {
  test.each([
    [3, /To add more, delete something/],
    [5, /every boundary still applies/],
  ])('appears for a free user with %i items', async (itemCount, expected) => {
    await openCarePlan({ careItems: createCareItems(itemCount) });

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  test.each([
    ['below the limit', { careItems: createCareItems(2) }],
    ['for a Pro user', { careItems: createCareItems(3), entitlement: createEntitlement() }],
  ])('is absent %s', async (_name, options) => {
    await openCarePlan(options);

    expect(screen.queryByText('Your free Care Plan is full')).not.toBeOnTheScreen();
  });
});

describe('deletion', () => {
  async function openDeleteDialog() {
    const app = await openCarePlan({ careItems: [LIKE] });
    await requestDeletion(/Tea first/);
    return app;
  }

  test('removes the item after confirmation', async () => {
    const { pressButton, readData } = await openDeleteDialog();

    await pressButton('Delete');

    expect(readData().careItems).toEqual([]);
    expect(screen.getByText('Add something your partner told you.')).toBeOnTheScreen();
  });

  test('keeps the item on Cancel', async () => {
    const { pressButton } = await openDeleteDialog();

    await pressButton('Cancel');

    expect(screen.getByRole('button', { name: /Tea first/ })).toBeOnTheScreen();
  });

  test('shows an error and keeps the item when the write fails', async () => {
    const { pressButton, readData, services } = await openDeleteDialog();
    services.database.failWrites();

    await pressButton('Delete');

    expect(screen.getByText(/couldn’t be saved/)).toBeOnTheScreen();
    expect(readData().careItems).toEqual([LIKE]);
  });
});

describe('Today', () => {
  const { id: promptId, kind } = PROMPTS.find((prompt) => prompt.needsCareCategory === 'like');
  const options = {
    careItems: [LIKE],
    missions: [createMission({ kind, promptId, careItemId: LIKE.id })],
  };

  test('quotes the item behind the mission', async () => {
    await renderApp(options);

    expect(screen.getByText('“Tea first”')).toBeOnTheScreen();
  });

  test('stops quoting a deleted item', async () => {
    const { openTab, pressButton } = await openCarePlan(options);
    await requestDeletion(/Tea first/);
    await pressButton('Delete');

    await openTab('Today');

    expect(screen.queryByText('They said')).not.toBeOnTheScreen();
  });
});

import { screen } from '@testing-library/react-native';
import { createCareItem } from '../../../test/support/factories';
import { startFlow } from '../../../test/support/helpFlows';

const BOUNDARY = createCareItem({
  category: 'boundary',
  partnerWords: 'No hugs',
  topics: ['touch'],
});

async function openQuotes(careItems) {
  const { pressButton } = await startFlow({ careItems });
  await pressButton('Their words');
  return screen.getAllByText(/^“/).map(({ props }) => props.children);
}

test('quotes boundaries before asks', async () => {
  const ask = createCareItem({ category: 'ask', partnerWords: 'Let me finish' });

  expect(await openQuotes([ask, BOUNDARY])).toEqual(['“No hugs”', '“Let me finish”']);
});

test.each([
  ['an ask with a blocked topic', { category: 'ask', topics: ['touch'] }],
  ['a like', { category: 'like' }],
  ['a dislike', { category: 'dislike' }],
])('does not quote %s', async (_description, overrides) => {
  expect(await openQuotes([createCareItem(overrides), BOUNDARY])).toEqual(['“No hugs”']);
});

test('virtualizes a list of 300 items', async () => {
  const asks = Array.from({ length: 300 }, () => createCareItem({ category: 'ask' }));

  expect((await openQuotes(asks)).length).toBeLessThan(30);
});

test('is not offered without a boundary or an ask', async () => {
  await startFlow({ careItems: [createCareItem({ category: 'like' })] });

  expect(screen.queryByRole('button', { name: 'Their words' })).not.toBeOnTheScreen();
});

test('returns to the card from which it was opened', async () => {
  const { pressButton } = await startFlow({ careItems: [BOUNDARY] });
  await pressButton('Next');
  await pressButton('Their words');

  await pressButton('Back to the steps');

  expect(screen.getByText('Step 2 of 5')).toBeOnTheScreen();
});

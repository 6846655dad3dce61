import { createCareItem, createMission } from '../../../test/support/factories';
import { PROMPTS } from '../../catalog/prompts';
import { findQuotedItem, getConstraints } from './constraints';

test('an ask about touch is not quotable while the couple is apart', () => {
  const careItems = [createCareItem({ category: 'ask', topics: ['touch'] })];

  expect(getConstraints(careItems, { blockedTopics: [], isApart: true }).quotableItems).toEqual([]);
});

test('a past mission no longer quotes an item that became a boundary', () => {
  const prompt = PROMPTS.find(({ needsCareCategory }) => needsCareCategory === 'ask');
  const boundary = createCareItem({ category: 'boundary' });
  const mission = createMission({ promptId: prompt.id, careItemId: boundary.id, status: 'done' });
  const constraints = getConstraints([boundary], { blockedTopics: [], isApart: false });

  expect(findQuotedItem(mission, prompt, constraints)).toBeUndefined();
});

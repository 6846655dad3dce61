import { createCareItem } from '../../test/support/factories';
import { getBoundaryByTopic, groupCareItems } from './carePlan';

describe('groupCareItems', () => {
  test('puts boundaries first', () => {
    const careItems = ['dislike', 'like', 'ask', 'boundary'].map((category) =>
      createCareItem({ category }),
    );

    expect(groupCareItems(careItems).map(({ key }) => key)).toEqual([
      'boundary',
      'ask',
      'like',
      'dislike',
    ]);
  });

  test('omits empty groups', () => {
    expect(groupCareItems([createCareItem({ category: 'like' })])).toMatchObject([{ key: 'like' }]);
  });

  test('puts the newest item of a group first', () => {
    const [older, newer] = [createCareItem(), createCareItem()];

    expect(groupCareItems([older, newer])[0].data).toEqual([newer, older]);
  });
});

describe('getBoundaryByTopic', () => {
  test('includes only the topics of boundaries', () => {
    const boundary = createCareItem({ category: 'boundary', topics: ['gifts'] });
    const dislike = createCareItem({ category: 'dislike', topics: ['food'] });

    expect([...getBoundaryByTopic([boundary, dislike])]).toEqual([['gifts', boundary]]);
  });
});

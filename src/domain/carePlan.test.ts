import { createCareItem } from '../../test/support/factories';
import { getBoundaryByTopic, groupCareItems, validateCareItemDraft } from './carePlan';

describe('groupCareItems', () => {
  test('puts boundaries first and omits empty groups', () => {
    const careItems = ['dislike', 'like', 'boundary'].map((category) =>
      createCareItem({ category }),
    );

    expect(groupCareItems(careItems).map(({ key }) => key)).toEqual([
      'boundary',
      'like',
      'dislike',
    ]);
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

describe('validateCareItemDraft', () => {
  const input = { category: 'like', partnerWords: 'Tea', topics: [], heardOn: null, note: 'Green' };
  const draft = { ...input, isWithoutTopic: false };

  test.each([
    ['categoryMissing', { category: null }],
    ['wordsMissing', { partnerWords: ' \n' }],
    ['wordsTooLong', { partnerWords: 'a'.repeat(281) }],
    ['topicsMissing', { category: 'boundary' }],
    ['noteTooLong', { note: 'a'.repeat(281) }],
  ])('reports %s', (problem, changes) => {
    expect(validateCareItemDraft({ ...draft, ...changes })).toEqual({ problem });
  });

  test('accepts words of 280 multi-code-point graphemes', () => {
    const partnerWords = '👩‍❤️‍👨'.repeat(280);

    expect(validateCareItemDraft({ ...draft, partnerWords }).problem).toBeUndefined();
  });

  test('trims the words and the note', () => {
    const paddedDraft = { ...draft, partnerWords: ' Tea\n', note: ' Green ' };

    expect(validateCareItemDraft(paddedDraft)).toEqual({ input });
  });
});

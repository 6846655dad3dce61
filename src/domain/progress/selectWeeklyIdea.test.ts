import fc from 'fast-check';
import { createCareItem, createDoneRecord } from '../../../test/support/factories';
import { PROMPTS } from '../../catalog/prompts';
import { TOPICS } from '../enums';
import { getConstraints } from '../selection/constraints';
import { selectWeeklyIdea } from './selectWeeklyIdea';

function selectIdea({
  acts = [],
  careItems = [],
  blockedTopics = [],
  isApart = false,
  randomSeed = 1,
}) {
  const constraints = getConstraints(careItems, { blockedTopics, isApart });
  return selectWeeklyIdea({
    weekStart: '2027-01-03',
    acts,
    prompts: PROMPTS,
    constraints,
    randomSeed,
  });
}

function sampleIdeas(options) {
  return Array.from({ length: 100 }, (_, randomSeed) => selectIdea({ ...options, randomSeed }));
}

test('never has a blocked topic', () => {
  fc.assert(
    fc.property(fc.subarray([...TOPICS]), fc.nat(), (blockedTopics, randomSeed) => {
      const { topics } = selectIdea({ blockedTopics, randomSeed });

      expect(topics.filter((topic) => blockedTopics.includes(topic))).toEqual([]);
    }),
    { seed: 1 },
  );
});

test.each(['boundary', 'dislike'])('avoids every topic of a %s', (category) => {
  const ideas = sampleIdeas({ careItems: [createCareItem({ category, topics: TOPICS })] });

  expect(ideas.flatMap(({ topics }) => topics)).toEqual([]);
});

test('never requires proximity while apart', () => {
  expect(sampleIdeas({ isApart: true }).filter((idea) => idea.requiresProximity)).toEqual([]);
});

test('is always light', () => {
  expect(sampleIdeas({}).filter(({ effortLevel }) => effortLevel > 0)).toEqual([]);
});

test('is of the kind that the week had least of', () => {
  const acts = ['listen', 'appreciate', 'care', 'repair'].map((kind) => createDoneRecord({ kind }));

  expect(new Set(sampleIdeas({ acts }).map(({ kind }) => kind))).toEqual(new Set(['reconnect']));
});

test('is the same for the same input', () => {
  expect(sampleIdeas({})).toEqual(sampleIdeas({}));
});

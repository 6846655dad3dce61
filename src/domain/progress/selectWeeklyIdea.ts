import { millisecondsInDay } from 'date-fns/constants';
import type { CalendarDate } from '../calendar';
import type { Prompt } from '../prompt';
import { createRandomSource, pickUniform } from '../random';
import { hasAnyTopic, isPromptAllowed, type Constraints } from '../selection/constraints';
import { filterByKind, type CompletedAct } from './acts';

interface WeeklyIdeaInput {
  weekStart: CalendarDate;
  /** The completed acts of the reviewed week. */
  acts: readonly CompletedAct[];
  prompts: readonly Prompt[];
  constraints: Constraints;
  randomSeed: number;
}

/** Selects an allowed, light prompt of a kind that the week had least of. Deterministic. */
export function selectWeeklyIdea(input: WeeklyIdeaInput): Prompt {
  const { weekStart, acts, prompts, constraints, randomSeed } = input;
  const candidates = prompts.filter(
    (prompt) =>
      prompt.effortLevel === 0 &&
      !prompt.needsCareCategory &&
      isPromptAllowed(prompt, constraints) &&
      !hasAnyTopic(prompt.topics, constraints.dislikedTopics) &&
      !acts.some(({ mission }) => mission.promptId === prompt.id),
  );
  const countKindActs = ({ kind }: Prompt): number => filterByKind(acts, kind).length;
  const minActCount = Math.min(...candidates.map(countKindActs));
  return pickUniform(
    candidates.filter((prompt) => countKindActs(prompt) === minActCount),
    createRandomSource(randomSeed, Date.parse(weekStart) / millisecondsInDay),
  );
}

import { millisecondsInDay } from 'date-fns/constants';
import { addCalendarDays, type CalendarDate } from '../calendar';
import { KINDS, type Kind, type SelectionReason } from '../enums';
import { findDayRecord, getHistoryStart, type DayRecord } from '../history';
import type { WeightByKind } from '../learning/kindWeight';
import { computeProFactors, NEUTRAL_FACTORS, type LearningFactors } from '../learning/proFactors';
import type { Prompt } from '../prompt';
import { createRandomSource, pickUniform, pickWeighted, type RandomSource } from '../random';
import type { CareItem, Mission } from '../schemas';
import { hasAnyTopic, isPromptAllowed, type Constraints } from './constraints';
import { excludeRecentPrompts } from './recency';

export interface SelectionInput {
  date: CalendarDate;
  alternateIndex: number;
  randomSeed: number;
  prompts: readonly Prompt[];
  constraints: Constraints;
  weightByKind: WeightByKind;
  /** In date order. Includes the record for `date` when its prompt is being replaced. */
  history: readonly DayRecord[];
  isPro: boolean;
}

export type Selection = Pick<Mission, 'kind' | 'promptId' | 'careItemId' | 'selectionReason'>;

interface SelectionContext extends SelectionInput {
  factors: LearningFactors;
  getRandom: RandomSource;
}

const MAX_CARE_ITEM_PROBABILITY = 1 / 3;
const PROBABILITY_PER_CARE_ITEM = 1 / 6;
const DISLIKED_TOPIC_FACTOR = 0.1;
const PREFERRED_TOPIC_FACTOR = 2.5;
const RECENT_CHECK_IN_COUNT = 4;
const MIN_RECENT_WELL_COUNT = 3;

function applyKindFactors(weightByKind: WeightByKind, factors: LearningFactors): WeightByKind {
  const entries = KINDS.map((kind) => [kind, weightByKind[kind] * factors.getKindFactor(kind)]);
  return Object.fromEntries(entries);
}

function getTopicFactor({ topics }: Prompt, constraints: Constraints): number {
  if (hasAnyTopic(topics, constraints.dislikedTopics)) return DISLIKED_TOPIC_FACTOR;
  return hasAnyTopic(topics, constraints.preferredTopics) ? PREFERRED_TOPIC_FACTOR : 1;
}

function listCandidates({ prompts, constraints, history, date }: SelectionContext): Prompt[] {
  const excludedKind = findDayRecord(history, addCalendarDays(date, -1))?.mission.kind;
  const allowedPrompts = prompts.filter(
    (prompt) => prompt.kind !== excludedKind && isPromptAllowed(prompt, constraints),
  );
  return excludeRecentPrompts(allowedPrompts, history, date);
}

function pickKind(candidates: readonly Prompt[], context: SelectionContext): Kind {
  const kinds = KINDS.filter((kind) => candidates.some((prompt) => prompt.kind === kind));
  return pickWeighted(kinds, (kind) => context.weightByKind[kind], context.getRandom);
}

function pickPrompt(candidates: readonly Prompt[], context: SelectionContext): Prompt {
  const { constraints, factors, getRandom } = context;
  const careItemProbability = Math.min(
    MAX_CARE_ITEM_PROBABILITY,
    constraints.quotableItems.length * PROBABILITY_PER_CARE_ITEM,
  );
  const usesCareItem = getRandom() < careItemProbability;
  const group = candidates.filter((prompt) => (prompt.needsCareCategory !== null) === usesCareItem);
  return pickWeighted(
    group.length > 0 ? group : candidates,
    (prompt) => getTopicFactor(prompt, constraints) * factors.getEffortFactor(prompt.effortLevel),
    getRandom,
  );
}

/** Rotates items: picks one that the history has not quoted, or else the least recently quoted. */
function pickCareItem(prompt: Prompt, context: SelectionContext): CareItem {
  const items = context.constraints.quotableItems.filter(
    ({ category }) => category === prompt.needsCareCategory,
  );
  const lastIndexById = new Map(
    context.history.map(({ mission }, index) => [mission.careItemId, index]),
  );
  const getLastIndex = ({ id }: CareItem): number => lastIndexById.get(id) ?? -1;
  const oldestIndex = items.reduce((index, item) => Math.min(index, getLastIndex(item)), Infinity);
  const oldestItems = items.filter((item) => getLastIndex(item) === oldestIndex);
  return pickUniform(oldestItems, context.getRandom);
}

/** True when `kind` was more likely than the average kind and its latest check-ins went well. */
function hasKindGoneWell(kind: Kind, context: SelectionContext): boolean {
  const totalWeight = KINDS.reduce((sum, each) => sum + context.weightByKind[each], 0);
  const wellCount = context.history
    .filter(({ mission, checkIn }) => mission.kind === kind && checkIn)
    .slice(-RECENT_CHECK_IN_COUNT)
    .filter(({ checkIn }) => checkIn?.outcome === 'well').length;
  return (
    wellCount >= MIN_RECENT_WELL_COUNT && context.weightByKind[kind] > totalWeight / KINDS.length
  );
}

function getSelectionReason(prompt: Prompt, context: SelectionContext): SelectionReason | null {
  if (prompt.needsCareCategory) return 'careItem';
  if (context.factors.isDemandingWeekday && prompt.effortLevel === 0) return 'lighterWeekday';
  return hasKindGoneWell(prompt.kind, context) ? 'kindWentWell' : null;
}

/** Selects the mission for `input.date`. Pure, so the widget can show a date that is not stored. */
export function selectMission(input: SelectionInput): Selection {
  const { date, randomSeed, alternateIndex } = input;
  const historyStart = getHistoryStart(date);
  const history = input.history.filter(({ mission }) => mission.date >= historyStart);
  const factors = input.isPro ? computeProFactors(history, date) : NEUTRAL_FACTORS;
  const context: SelectionContext = {
    ...input,
    history,
    factors,
    weightByKind: applyKindFactors(input.weightByKind, factors),
    getRandom: createRandomSource(randomSeed, Date.parse(date) / millisecondsInDay, alternateIndex),
  };

  const candidates = listCandidates(context);
  const kind = pickKind(candidates, context);
  const kindCandidates = candidates.filter((candidate) => candidate.kind === kind);
  const prompt = pickPrompt(kindCandidates, context);
  return {
    kind,
    promptId: prompt.id,
    careItemId: prompt.needsCareCategory ? pickCareItem(prompt, context).id : null,
    selectionReason: getSelectionReason(prompt, context),
  };
}

import type { Situation, Topic } from '../enums';
import { pickUniform, type RandomSource } from '../random';
import { HELP_STAGES, type HelpCard } from './helpCard';
import type { Observation } from './observations';

/** The fields of a Help memory that flow composition reads. */
export interface SavedFlow {
  readonly situation: Situation;
  readonly stepIds: readonly string[];
  readonly noticed: readonly Observation[];
}

interface ComposeFlowOptions {
  cards: readonly HelpCard[];
  situation: Situation;
  blockedTopics: readonly Topic[];
  memories: readonly SavedFlow[];
  getRandom: RandomSource;
}

interface SavedFlowOptions {
  cards: readonly HelpCard[];
  memory: SavedFlow;
  blockedTopics: readonly Topic[];
}

/**
 * Returns one random unblocked card for each stage of `situation`, in stage order. In a stage
 * where `memories` mark cards as helpful, only those cards are candidates.
 */
export function composeFlow({
  cards,
  situation,
  blockedTopics,
  memories,
  getRandom,
}: ComposeFlowOptions): HelpCard[] {
  return groupUnblockedCardsByStage(cards, situation, blockedTopics).map((stageCards) => {
    const helpfulCards = stageCards.filter((card) => isHelpfulCard(card, memories));
    const candidates = helpfulCards.length > 0 ? helpfulCards : stageCards;
    return pickUniform(candidates, getRandom);
  });
}

/**
 * Returns the cards of `memory.stepIds` in stage order. A stage whose saved card is blocked or
 * missing from `cards` gets its first unblocked card, so the result is the same on every run.
 */
export function rebuildFlow({ cards, memory, blockedTopics }: SavedFlowOptions): HelpCard[] {
  return groupUnblockedCardsByStage(cards, memory.situation, blockedTopics).map(
    (stageCards) => stageCards.find((card) => memory.stepIds.includes(card.id)) ?? stageCards[0]!,
  );
}

/** Returns the cards of `memory.stepIds` in stage order, except those blocked or not in `cards`. */
export function listSavedCards({ cards, memory, blockedTopics }: SavedFlowOptions): HelpCard[] {
  return groupUnblockedCardsByStage(cards, memory.situation, blockedTopics)
    .flat()
    .filter((card) => memory.stepIds.includes(card.id));
}

/** Returns non-empty groups in stage order. A stage with no unblocked card is omitted. */
function groupUnblockedCardsByStage(
  cards: readonly HelpCard[],
  situation: Situation,
  blockedTopics: readonly Topic[],
): HelpCard[][] {
  const unblockedCards = cards
    .filter((card) => card.situation === situation)
    .filter((card) => !card.topics.some((topic) => blockedTopics.includes(topic)));
  const groups = HELP_STAGES.map((stage) => unblockedCards.filter((card) => card.stage === stage));
  return groups.filter((stageCards) => stageCards.length > 0);
}

function isHelpfulCard(card: HelpCard, memories: readonly SavedFlow[]): boolean {
  return memories.some(
    ({ stepIds, noticed }) =>
      stepIds.includes(card.id) &&
      noticed.some((observation) => card.helpfulObservations.includes(observation)),
  );
}

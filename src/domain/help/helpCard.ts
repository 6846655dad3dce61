import type { Situation, Topic } from '../enums';
import type { Observation } from './observations';

/**
 * In flow order. A flow has one card for each stage that its situation uses.
 *
 * - `settle`: calms the user. Always first, and shown with the breathing animation.
 * - `open`: the first words to the partner.
 * - `reflect`: takes in what happened before responding.
 * - `respond`: an offer, an apology or the acceptance of an answer.
 * - `close`: what to do after the conversation.
 */
export const HELP_STAGES = ['settle', 'open', 'reflect', 'respond', 'close'] as const;
type HelpStage = (typeof HELP_STAGES)[number];

export interface HelpCard {
  /** Permanent: Help memories store it. Also the key of the card's text in `helpCards.json`. */
  readonly id: string;
  readonly situation: Situation;
  /** Cards with the same `situation` and `stage` are interchangeable in a flow. */
  readonly stage: HelpStage;
  /** The card is excluded when any of these topics is blocked. */
  readonly topics: readonly Topic[];
  /** A Help memory that contains this card and any of these marks the card as helpful. */
  readonly helpfulObservations: readonly Observation[];
  /** Whether the card's text has a `say` entry: words that the user could say. */
  readonly hasScript: boolean;
}

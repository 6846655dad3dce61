import type { Situation } from '../../domain/enums';
import type { HelpCard } from '../../domain/help/helpCard';
import type { Observation } from '../../domain/help/observations';
import { ARGUED_CARDS } from './argued';
import { DISTANT_CARDS } from './distant';
import { SAID_WRONG_CARDS } from './saidWrong';
import { STRESSED_CARDS } from './stressed';
import { UPSET_CARDS } from './upset';

/**
 * The structure of every Help card; the text is in `i18n/locales/<tag>/helpCards.json`.
 *
 * Each stage that a situation uses needs a card with no topics, so that blocked topics never
 * shorten a flow. A card's text must make sense after any card of the previous stage.
 */
export const HELP_CARDS: readonly HelpCard[] = [
  ...UPSET_CARDS,
  ...ARGUED_CARDS,
  ...DISTANT_CARDS,
  ...SAID_WRONG_CARDS,
  ...STRESSED_CARDS,
];

/** The choices under "What did you notice?", in display order. */
export const OBSERVATIONS_BY_SITUATION: Readonly<Record<Situation, readonly Observation[]>> = {
  upset: [
    'slowingDownHelped',
    'listenedFully',
    'checkedUnderstanding',
    'heardNeed',
    'advisedTooSoon',
    'hardToStayCalm',
  ],
  argued: [
    'pausingHelped',
    'listenedFully',
    'tookResponsibility',
    'agreedNextStep',
    'hardToStayCalm',
    'notTalkedYet',
  ],
  distant: [
    'slowingDownHelped',
    'askedFirst',
    'acceptedAnswer',
    'gaveSpace',
    'hardToWait',
    'notTalkedYet',
  ],
  saidWrong: [
    'slowingDownHelped',
    'listenedFully',
    'apologized',
    'agreedNextStep',
    'gotDefensive',
    'notTalkedYet',
  ],
  stressed: [
    'slowingDownHelped',
    'askedFirst',
    'heardNeed',
    'helpedAsAsked',
    'advisedTooSoon',
    'hardToStayCalm',
  ],
};

const HELP_CARDS_BY_ID = new Map(HELP_CARDS.map((card) => [card.id, card]));

export function hasHelpCard(id: string): boolean {
  return HELP_CARDS_BY_ID.has(id);
}

/** Throws if `id` is not in the catalog. Check untrusted ids with `hasHelpCard` first. */
export function getHelpCard(id: string): HelpCard {
  const card = HELP_CARDS_BY_ID.get(id);
  if (!card) {
    throw new Error(`Unknown Help card id: ${id}`);
  }
  return card;
}

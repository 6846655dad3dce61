import type { Situation } from '../../domain/enums';
import type { HelpCard } from '../../domain/help/helpCard';

type HelpCardDefinition = Pick<HelpCard, 'id' | 'stage' | 'helpfulObservations'> &
  Partial<Pick<HelpCard, 'topics' | 'hasScript'>>;

/** Builds the cards of one `situation`, applying defaults for the fields that `definitions` omit. */
export function defineHelpCards(
  situation: Situation,
  definitions: readonly HelpCardDefinition[],
): readonly HelpCard[] {
  return definitions.map((definition) => ({
    situation,
    topics: [],
    hasScript: false,
    ...definition,
  }));
}

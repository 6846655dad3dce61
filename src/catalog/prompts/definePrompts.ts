import type { Kind } from '../../domain/enums';
import type { Prompt } from '../../domain/prompt';

type PromptDefinition = Pick<Prompt, 'id' | 'durationMinutes' | 'effortLevel'> &
  Partial<Pick<Prompt, 'topics' | 'requiresProximity' | 'needsCareCategory'>>;

/** Builds the prompts of one `kind`, applying defaults for the fields that `definitions` omit. */
export function definePrompts(
  kind: Kind,
  definitions: readonly PromptDefinition[],
): readonly Prompt[] {
  return definitions.map((definition) => ({
    kind,
    topics: [],
    requiresProximity: false,
    needsCareCategory: null,
    ...definition,
  }));
}

import type { CareCategory, Topic } from '../enums';
import type { Prompt } from '../prompt';
import type { CareItem, Mission, Settings } from '../schemas';

/** What the Care Plan and the settings permit and prefer. Independent of the date. */
export interface Constraints {
  blockedTopics: ReadonlySet<Topic>;
  dislikedTopics: ReadonlySet<Topic>;
  preferredTopics: ReadonlySet<Topic>;
  /** Excludes boundaries, items with a blocked topic and, while apart, items about touch. */
  quotableItems: readonly CareItem[];
  quotableCategories: ReadonlySet<CareCategory>;
  isApart: boolean;
}

function listTopics(careItems: readonly CareItem[], categories: CareCategory[]): Topic[] {
  return careItems
    .filter(({ category }) => categories.includes(category))
    .flatMap(({ topics }) => topics);
}

export function hasAnyTopic(topics: readonly Topic[], topicSet: ReadonlySet<Topic>): boolean {
  return topics.some((topic) => topicSet.has(topic));
}

export function getConstraints(
  careItems: readonly CareItem[],
  settings: Pick<Settings, 'blockedTopics' | 'isApart'>,
): Constraints {
  const blockedTopics = new Set([
    ...settings.blockedTopics,
    ...listTopics(careItems, ['boundary']),
  ]);
  const unquotableTopics = settings.isApart ? new Set(blockedTopics).add('touch') : blockedTopics;
  const quotableItems = careItems.filter(
    ({ category, topics }) => category !== 'boundary' && !hasAnyTopic(topics, unquotableTopics),
  );
  return {
    blockedTopics,
    dislikedTopics: new Set(listTopics(careItems, ['dislike'])),
    preferredTopics: new Set(listTopics(careItems, ['like', 'ask'])),
    quotableItems,
    quotableCategories: new Set(quotableItems.map(({ category }) => category)),
    isApart: settings.isApart,
  };
}

export function isPromptAllowed(prompt: Prompt, constraints: Constraints): boolean {
  if (hasAnyTopic(prompt.topics, constraints.blockedTopics)) return false;
  if (prompt.requiresProximity && constraints.isApart) return false;
  return !prompt.needsCareCategory || constraints.quotableCategories.has(prompt.needsCareCategory);
}

export function findQuotedItem(
  mission: Mission,
  prompt: Prompt,
  { quotableItems }: Constraints,
): CareItem | undefined {
  return quotableItems.find(
    ({ id, category }) => id === mission.careItemId && category === prompt.needsCareCategory,
  );
}

/** Returns whether `mission`, whose prompt is `prompt`, may still be offered with its Care Item. */
export function isMissionAllowed(
  mission: Mission,
  prompt: Prompt,
  constraints: Constraints,
): boolean {
  if (!isPromptAllowed(prompt, constraints)) return false;
  return !prompt.needsCareCategory || findQuotedItem(mission, prompt, constraints) !== undefined;
}

import type { CareCategory, Topic } from '../enums';
import type { Prompt } from '../prompt';
import type { CareItem, Mission, Settings } from '../schemas';

/** What the Care Plan and the settings permit and prefer. Independent of the date. */
export interface Constraints {
  blockedTopics: ReadonlySet<Topic>;
  dislikedTopics: ReadonlySet<Topic>;
  preferredTopics: ReadonlySet<Topic>;
  /** Care Items that a mission may quote: no boundary, and none with a blocked topic. */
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
  const quotableItems = careItems.filter(
    ({ category, topics }) => category !== 'boundary' && !hasAnyTopic(topics, blockedTopics),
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

/** Returns whether `mission`, whose prompt is `prompt`, may still be offered with its Care Item. */
export function isMissionAllowed(
  mission: Mission,
  prompt: Prompt,
  constraints: Constraints,
): boolean {
  if (!isPromptAllowed(prompt, constraints)) return false;
  if (!prompt.needsCareCategory) return true;
  const careItem = constraints.quotableItems.find(({ id }) => id === mission.careItemId);
  return careItem?.category === prompt.needsCareCategory;
}

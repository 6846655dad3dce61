import * as v from 'valibot';
import { CARE_CATEGORIES, TOPICS, type CareCategory, type Topic } from './enums';
import { CareItemInputSchema, type CareItem, type CareItemInput } from './schemas';

interface CareItemSection {
  key: CareCategory;
  data: CareItem[];
}

/** Groups `careItems`, which are in insertion order: boundaries first, newest first in a group. */
export function groupCareItems(careItems: readonly CareItem[]): CareItemSection[] {
  return CARE_CATEGORIES.map((category) => ({
    key: category,
    data: careItems.filter((careItem) => careItem.category === category).reverse(),
  })).filter(({ data }) => data.length > 0);
}

/** Maps each topic that a boundary blocks to the newest such boundary. */
export function getBoundaryByTopic(careItems: readonly CareItem[]): Map<Topic, CareItem> {
  const boundaries = careItems.filter(({ category }) => category === 'boundary');
  return new Map(
    boundaries.flatMap((boundary) => boundary.topics.map((topic) => [topic, boundary] as const)),
  );
}

/** Returns `topics` with or without `topic`, in `TOPICS` order. */
export function setTopicSelection(
  topics: readonly Topic[],
  topic: Topic,
  isSelected: boolean,
): Topic[] {
  return TOPICS.filter((each) => (each === topic ? isSelected : topics.includes(each)));
}

/** The values of a form, which may be incomplete. */
export interface CareItemDraft extends Omit<CareItemInput, 'category'> {
  category: CareCategory | null;
  /** Whether the user chose "None of these". */
  isWithoutTopic: boolean;
}

type CareItemProblem =
  'categoryMissing' | 'wordsMissing' | 'wordsTooLong' | 'topicsMissing' | 'noteTooLong';

type CareItemValidation =
  { input: CareItemInput; problem?: undefined } | { input?: undefined; problem: CareItemProblem };

/** Returns the trimmed input of a valid `draft`, or else its first problem in form order. */
export function validateCareItemDraft(draft: CareItemDraft): CareItemValidation {
  const { entries } = CareItemInputSchema;
  const { category, topics, heardOn, isWithoutTopic } = draft;
  const partnerWords = draft.partnerWords.trim();
  const note = draft.note.trim();

  if (category === null) return { problem: 'categoryMissing' };
  if (partnerWords === '') return { problem: 'wordsMissing' };
  if (!v.is(entries.partnerWords, partnerWords)) return { problem: 'wordsTooLong' };
  if (category === 'boundary' && topics.length === 0 && !isWithoutTopic) {
    return { problem: 'topicsMissing' };
  }
  if (!v.is(entries.note, note)) return { problem: 'noteTooLong' };
  return { input: { category, partnerWords, topics, heardOn, note } };
}

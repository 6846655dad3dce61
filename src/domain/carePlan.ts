import { CARE_CATEGORIES, type CareCategory, type Topic } from './enums';
import type { CareItem } from './schemas';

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

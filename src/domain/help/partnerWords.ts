import type { CareItem } from '../schemas';
import type { Constraints } from '../selection/constraints';

/** The Care Items that a flow may quote, newest first. */
export interface PartnerWords {
  boundaries: CareItem[];
  /** Without the asks that have a blocked topic. */
  asks: CareItem[];
}

/** `careItems` must be in insertion order. */
export function getPartnerWords(
  careItems: readonly CareItem[],
  { quotableItems }: Constraints,
): PartnerWords {
  return {
    boundaries: careItems.filter(({ category }) => category === 'boundary').reverse(),
    asks: quotableItems.filter(({ category }) => category === 'ask').reverse(),
  };
}

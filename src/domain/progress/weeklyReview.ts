import { getWeekday, getWeekStart, type CalendarDate } from '../calendar';
import { getLocalDate, type Clock } from '../clock';
import type { DayRecord } from '../history';
import type { CareItem } from '../schemas';
import { getWeekEnd, type WeekRange } from './weeks';

type EffortBand = 'light' | 'moderate' | 'high';

const MAX_LIGHT_EFFORT = 2.3;
const MIN_HIGH_EFFORT = 3.7;

export function getEffortBand(meanEffort: number): EffortBand {
  if (meanEffort <= MAX_LIGHT_EFFORT) return 'light';
  return meanEffort >= MIN_HIGH_EFFORT ? 'high' : 'moderate';
}

/** Returns the items heard in the week. One without `heardOn` counts on the date it was saved. */
export function listItemsHeardInWeek(
  careItems: readonly CareItem[],
  weekStart: CalendarDate,
  clock: Clock,
): (CareItem & { heardOn: CalendarDate })[] {
  const weekEnd = getWeekEnd(weekStart);
  return careItems
    .map((item) => ({
      ...item,
      heardOn: item.heardOn ?? getLocalDate(clock, Date.parse(item.createdAt)),
    }))
    .filter(({ heardOn }) => heardOn >= weekStart && heardOn <= weekEnd)
    .sort((a, b) => Date.parse(a.heardOn) - Date.parse(b.heardOn));
}

export function isWeekReviewed(
  weekStart: CalendarDate,
  lastReviewedWeekStart: CalendarDate | null,
): boolean {
  return lastReviewedWeekStart !== null && weekStart <= lastReviewedWeekStart;
}

/** Returns the start of the latest ended week in `range` that has a record, unless it is reviewed. */
export function findUnreviewedWeekStart(
  history: readonly DayRecord[],
  range: WeekRange,
  lastReviewedWeekStart: CalendarDate | null,
): CalendarDate | null {
  const lastUsedDate = history
    .map(({ mission }) => mission.date)
    .filter((date) => date >= range.earliestWeekStart && date < range.currentWeekStart)
    .at(-1);
  if (!lastUsedDate) return null;
  const weekStart = getWeekStart(lastUsedDate, getWeekday(range.currentWeekStart));
  return isWeekReviewed(weekStart, lastReviewedWeekStart) ? null : weekStart;
}

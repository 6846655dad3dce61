import type { CalendarDate } from '../../domain/calendar';
import { isWeekReviewed } from '../../domain/progress/weeklyReview';
import { getWeekEnd } from '../../domain/progress/weeks';
import type { Store } from '../createStore';
import { updateSettings } from './settings';

/** Ends Today's offer of the week's review. Ignores a week that has not ended. */
export function markWeekReviewed(store: Store, weekStart: CalendarDate): void {
  const { today, settings } = store.getState();
  const hasEnded = getWeekEnd(weekStart) < today;
  if (hasEnded && !isWeekReviewed(weekStart, settings.lastReviewedWeekStart)) {
    updateSettings(store, { lastReviewedWeekStart: weekStart });
  }
}

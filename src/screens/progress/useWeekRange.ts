import { useMemo } from 'react';
import { getWeekStart, type CalendarDate } from '../../domain/calendar';
import { getWeekRange, type WeekRange } from '../../domain/progress/weeks';
import { useI18n } from '../../i18n/I18nContext';

/** Returns the weeks that the plan allows, starting on the region's first weekday. */
export function useWeekRange(today: CalendarDate, isPro: boolean): WeekRange {
  const { weekStartsOn } = useI18n();
  return useMemo(
    () => getWeekRange(getWeekStart(today, weekStartsOn), isPro),
    [isPro, today, weekStartsOn],
  );
}

import { addCalendarDays, DAYS_PER_WEEK, listDates, type CalendarDate } from '../calendar';
import { findDayRecord, type DayRecord } from '../history';
import { getLimits } from '../limits';

export interface CalendarDay {
  date: CalendarDate;
  /** Undefined when the app was not opened on `date`. */
  record: DayRecord | undefined;
}

/** The weeks that charts and reviews may show, inclusive. */
export interface WeekRange {
  earliestWeekStart: CalendarDate;
  currentWeekStart: CalendarDate;
}

export function addCalendarWeeks(date: CalendarDate, weekCount: number): CalendarDate {
  return addCalendarDays(date, weekCount * DAYS_PER_WEEK);
}

export function getWeekEnd(weekStart: CalendarDate): CalendarDate {
  return addCalendarDays(weekStart, DAYS_PER_WEEK - 1);
}

export function listWeekDays(
  records: readonly DayRecord[],
  weekStart: CalendarDate,
): CalendarDay[] {
  return listDates(weekStart, DAYS_PER_WEEK).map((date) => ({
    date,
    record: findDayRecord(records, date),
  }));
}

export function getWeekRange(currentWeekStart: CalendarDate, isPro: boolean): WeekRange {
  const pastWeekCount = getLimits(isPro).progressWeeks - 1;
  return {
    earliestWeekStart: addCalendarWeeks(currentWeekStart, -pastWeekCount),
    currentWeekStart,
  };
}

export function clampWeekStart(weekStart: CalendarDate, range: WeekRange): CalendarDate {
  if (weekStart < range.earliestWeekStart) return range.earliestWeekStart;
  return weekStart > range.currentWeekStart ? range.currentWeekStart : weekStart;
}

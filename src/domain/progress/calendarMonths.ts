import { monthsInYear } from 'date-fns/constants';
import {
  countDaysBetween,
  DAYS_PER_WEEK,
  getMonthStart,
  getWeekday,
  getWeekStart,
  type CalendarDate,
} from '../calendar';
import { addCalendarWeeks, type WeekRange } from './weeks';

/** A date's position in its month's grid, which has one row per week. */
interface MonthCell {
  date: CalendarDate;
  rowIndex: number;
  columnIndex: number;
}

export interface CalendarMonth {
  monthStart: CalendarDate;
  /** The start of the week in row 0. */
  firstWeekStart: CalendarDate;
  cells: MonthCell[];
}

function createCalendarMonth(monthStart: CalendarDate, range: WeekRange): CalendarMonth {
  const firstWeekStart = getWeekStart(monthStart, getWeekday(range.currentWeekStart));
  const leadingDayCount = countDaysBetween(firstWeekStart, monthStart);
  const dayCount = countDaysBetween(monthStart, getMonthStart(monthStart, 1));
  const cells = Array.from({ length: dayCount }, (_, dayIndex) => ({
    // Concatenation avoids parsing and formatting a `Date` for each day of the year.
    date: monthStart.slice(0, -2) + String(dayIndex + 1).padStart(2, '0'),
    rowIndex: Math.floor((leadingDayCount + dayIndex) / DAYS_PER_WEEK),
    columnIndex: (leadingDayCount + dayIndex) % DAYS_PER_WEEK,
  }));
  return { monthStart, firstWeekStart, cells };
}

/** Returns the twelve months that end with the month of `today`, oldest first. */
export function listCalendarMonths(today: CalendarDate, range: WeekRange): CalendarMonth[] {
  return Array.from({ length: monthsInYear }, (_, index) =>
    createCalendarMonth(getMonthStart(today, index + 1 - monthsInYear), range),
  );
}

/** Returns the start of each week in `range` that overlaps `month`. */
export function listMonthWeekStarts(month: CalendarMonth, range: WeekRange): CalendarDate[] {
  const rowIndexes = new Set(month.cells.map(({ rowIndex }) => rowIndex));
  return [...rowIndexes]
    .map((rowIndex) => addCalendarWeeks(month.firstWeekStart, rowIndex))
    .filter((start) => start >= range.earliestWeekStart && start <= range.currentWeekStart);
}

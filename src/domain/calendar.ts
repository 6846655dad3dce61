import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { formatISO } from 'date-fns/formatISO';
import { startOfMonth } from 'date-fns/startOfMonth';
import { startOfWeek } from 'date-fns/startOfWeek';

/** A Gregorian date without a time zone, as `YYYY-MM-DD`. Sorts chronologically as a string. */
export type CalendarDate = string;

/** A wall-clock time, as 24-hour `HH:mm`. */
export type TimeOfDay = string;

/** 0 is Sunday. */
export type Weekday = 0 | 1 | 2 | 3 | 4 | 5 | 6;

export const DAYS_PER_WEEK = 7;

/** date-fns computes in the engine's zone. No clock change moves noon to another date. */
function toLocalNoon(date: CalendarDate): Date {
  return new Date(`${date}T12:00:00`);
}

function toCalendarDate(date: Date): CalendarDate {
  return formatISO(date, { representation: 'date' });
}

export function addCalendarDays(date: CalendarDate, dayCount: number): CalendarDate {
  return toCalendarDate(addDays(toLocalNoon(date), dayCount));
}

export function countDaysBetween(startDate: CalendarDate, endDate: CalendarDate): number {
  return differenceInCalendarDays(toLocalNoon(endDate), toLocalNoon(startDate));
}

/** Returns `dayCount` consecutive dates, beginning with `startDate`. */
export function listDates(startDate: CalendarDate, dayCount: number): CalendarDate[] {
  return Array.from({ length: dayCount }, (_, index) => addCalendarDays(startDate, index));
}

/** Each widget update needs the weekday of every record in the history, once for each coming date. */
const weekdayCache = new Map<CalendarDate, Weekday>();

export function getWeekday(date: CalendarDate): Weekday {
  let weekday = weekdayCache.get(date);
  if (weekday === undefined) {
    weekday = new Date(date).getUTCDay() as Weekday;
    weekdayCache.set(date, weekday);
  }
  return weekday;
}

export function getWeekStart(date: CalendarDate, weekStartsOn: Weekday): CalendarDate {
  return toCalendarDate(startOfWeek(toLocalNoon(date), { weekStartsOn }));
}

/** Returns 1 for January. */
export function getMonthNumber(date: CalendarDate): number {
  return new Date(date).getUTCMonth() + 1;
}

/** Returns the 1st of the month that is `monthOffset` months after that of `date`. */
export function getMonthStart(date: CalendarDate, monthOffset: number): CalendarDate {
  return toCalendarDate(addMonths(startOfMonth(toLocalNoon(date)), monthOffset));
}

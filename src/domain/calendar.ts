import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import { startOfMonth } from 'date-fns/startOfMonth';
import { startOfWeek } from 'date-fns/startOfWeek';

/** A Gregorian date without a time zone, as `YYYY-MM-DD`. Sorts chronologically as a string. */
export type CalendarDate = string;

/** A wall-clock time, as 24-hour `HH:mm`. */
export type TimeOfDay = string;

/** 0 is Sunday. */
export type Weekday = 0 | 1 | 2 | 3 | 4 | 5 | 6;

export const DAYS_PER_WEEK = 7;

function toCalendarDate(date: Date): CalendarDate {
  return formatISO(date, { representation: 'date' });
}

export function addCalendarDays(date: CalendarDate, dayCount: number): CalendarDate {
  return toCalendarDate(addDays(parseISO(date), dayCount));
}

export function countDaysBetween(startDate: CalendarDate, endDate: CalendarDate): number {
  return differenceInCalendarDays(parseISO(endDate), parseISO(startDate));
}

/** Returns `dayCount` consecutive dates, beginning with `startDate`. */
export function listDates(startDate: CalendarDate, dayCount: number): CalendarDate[] {
  return Array.from({ length: dayCount }, (_, index) => addCalendarDays(startDate, index));
}

export function getWeekday(date: CalendarDate): Weekday {
  return new Date(date).getUTCDay() as Weekday;
}

export function getWeekStart(date: CalendarDate, weekStartsOn: Weekday): CalendarDate {
  return toCalendarDate(startOfWeek(parseISO(date), { weekStartsOn }));
}

/** Returns 1 for January. */
export function getMonthNumber(date: CalendarDate): number {
  return new Date(date).getUTCMonth() + 1;
}

/** Returns the 1st of the month that is `monthOffset` months after that of `date`. */
export function getMonthStart(date: CalendarDate, monthOffset: number): CalendarDate {
  return toCalendarDate(addMonths(startOfMonth(parseISO(date)), monthOffset));
}

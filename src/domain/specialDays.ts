import { monthsInYear } from 'date-fns/constants';
import { getMonthNumber, type CalendarDate } from './calendar';
import { DAY_WINDOWS, type DayWindow } from './enums';
import type { SpecialDay } from './schemas';

export const MONTH_NUMBERS = Array.from({ length: monthsInYear }, (_, index) => index + 1);

const DAY_RANGE_BY_WINDOW: Record<DayWindow, { firstDay: number; lastDay: number }> = {
  early: { firstDay: 1, lastDay: 10 },
  mid: { firstDay: 11, lastDay: 20 },
  late: { firstDay: 21, lastDay: 31 },
  unknown: { firstDay: 1, lastDay: 31 },
};

/** From nearest to farthest. */
const TIMINGS = [
  'aroundNow',
  'thisMonth',
  'laterThisMonth',
  'earlyNextMonth',
  'nextMonth',
] as const;
type Timing = (typeof TIMINGS)[number];

function getDayOfMonth(date: CalendarDate): number {
  return new Date(date).getUTCDate();
}

/** Returns 0 for a window of this month that has not passed, and 12 for one that has. */
function countMonthsUntil({ month, window }: SpecialDay, today: CalendarDate): number {
  const monthCount = (month - getMonthNumber(today) + monthsInYear) % monthsInYear;
  const hasPassed = monthCount === 0 && getDayOfMonth(today) > DAY_RANGE_BY_WINDOW[window].lastDay;
  return hasPassed ? monthsInYear : monthCount;
}

/** Orders `specialDays` by their next occurrence. An unknown window comes last in its month. */
export function sortSpecialDays(
  specialDays: readonly SpecialDay[],
  today: CalendarDate,
): SpecialDay[] {
  return [...specialDays].sort(
    (first, second) =>
      countMonthsUntil(first, today) - countMonthsUntil(second, today) ||
      DAY_WINDOWS.indexOf(first.window) - DAY_WINDOWS.indexOf(second.window),
  );
}

/** A day of next month is near once this month is in its late window, if it can fall early. */
function getTiming(specialDay: SpecialDay, today: CalendarDate): Timing | null {
  const { window } = specialDay;
  const monthCount = countMonthsUntil(specialDay, today);
  const dayOfMonth = getDayOfMonth(today);

  if (monthCount === 0) {
    if (window === 'unknown') return 'thisMonth';
    return dayOfMonth < DAY_RANGE_BY_WINDOW[window].firstDay ? 'laterThisMonth' : 'aroundNow';
  }
  if (monthCount === 1 && dayOfMonth >= DAY_RANGE_BY_WINDOW.late.firstDay) {
    if (window === 'early') return 'earlyNextMonth';
    if (window === 'unknown') return 'nextMonth';
  }
  return null;
}

/** Returns the timing of the nearest day whose heads-up is on, or null when none is near. */
export function findNearestTiming(
  specialDays: readonly SpecialDay[],
  today: CalendarDate,
): Timing | null {
  const timings = specialDays
    .filter(({ headsUp }) => headsUp)
    .map((specialDay) => getTiming(specialDay, today));
  return TIMINGS.find((timing) => timings.includes(timing)) ?? null;
}

/** Returns a date in `month` of an arbitrary year, for formatting the month's name. */
export function getDateInMonth(month: number): CalendarDate {
  return `2000-${String(month).padStart(2, '0')}-01`;
}

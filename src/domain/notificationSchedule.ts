import { getMonthNumber, getMonthStart, listDates, type CalendarDate } from './calendar';
import { getLocalDate, getLocalEpochMs, type Clock } from './clock';
import { isProAt } from './entitlement';
import { findDayRecord, type DayRecord } from './history';
import type { Entitlement, Settings, SpecialDay } from './schemas';

export interface ScheduleEntry {
  type: 'reminder' | 'headsUp';
  date: CalendarDate;
  epochMs: number;
  repeatsDaily: boolean;
}

interface ScheduleInput {
  settings: Settings;
  history: readonly DayRecord[];
  specialDays: readonly SpecialDay[];
  entitlement: Entitlement | null;
}

// iOS keeps at most 64 pending notifications, of which a daily repeat takes 32.
const REMINDER_DAY_COUNT = 14;
const HEADS_UP_MONTH_COUNT = 14;
const HEADS_UP_TIME = '10:00';

/**
 * Each date has its own entry, so that a finished day can be left out and a clock change is exact.
 * The last entry repeats, so that reminders continue while the app stays closed.
 */
function listReminders({ settings, history }: ScheduleInput, clock: Clock): ScheduleEntry[] {
  if (!settings.reminderOn) return [];
  const dates = listDates(getLocalDate(clock), REMINDER_DAY_COUNT).filter(
    (date) => (findDayRecord(history, date)?.mission.status ?? 'pending') === 'pending',
  );
  return dates.map((date, index) => ({
    type: 'reminder',
    date,
    epochMs: getLocalEpochMs(clock, date, settings.reminderTime),
    repeatsDaily: index === dates.length - 1,
  }));
}

/** Covers the paid period and, while the subscription renews, the first 1st after it. */
function listHeadsUps({ specialDays, entitlement }: ScheduleInput, clock: Clock): ScheduleEntry[] {
  if (!entitlement || !isProAt(entitlement, clock.getEpochMs())) return [];
  const expiryEpochMs = entitlement.expiresAt ? Date.parse(entitlement.expiresAt) : Infinity;
  const today = getLocalDate(clock);
  const entries: ScheduleEntry[] = [];

  for (let monthOffset = 0; monthOffset < HEADS_UP_MONTH_COUNT; monthOffset++) {
    const date = getMonthStart(today, monthOffset);
    const epochMs = getLocalEpochMs(clock, date, HEADS_UP_TIME);
    const isAfterExpiry = epochMs > expiryEpochMs;
    const hasSpecialDay = specialDays.some(
      ({ headsUp, month }) => headsUp && month === getMonthNumber(date),
    );
    if (hasSpecialDay && (!isAfterExpiry || entitlement.willRenew)) {
      entries.push({ type: 'headsUp', date, epochMs, repeatsDaily: false });
    }
    if (isAfterExpiry) break;
  }
  return entries;
}

/** Returns every future notification that `input` calls for. */
export function computeNotificationSchedule(input: ScheduleInput, clock: Clock): ScheduleEntry[] {
  const entries = [...listHeadsUps(input, clock), ...listReminders(input, clock)];
  return entries.filter(({ epochMs }) => epochMs > clock.getEpochMs());
}

import { addCalendarDays, type CalendarDate } from './calendar';
import type { CheckIn, Mission } from './schemas';

export interface DayRecord {
  mission: Mission;
  checkIn: CheckIn | null;
}

/** Selection reads no older record, so launch time does not grow with the database. */
const HISTORY_WINDOW_DAYS = 180;

/** Returns the earliest date whose record can affect the selection for `date`. */
export function getHistoryStart(date: CalendarDate): CalendarDate {
  return addCalendarDays(date, -HISTORY_WINDOW_DAYS);
}

export function findDayRecord(
  history: readonly DayRecord[],
  date: CalendarDate,
): DayRecord | undefined {
  return history.find(({ mission }) => mission.date === date);
}

/** Returns `history`, which is in date order, with `record` as the only one for its date. */
export function upsertDayRecord(history: readonly DayRecord[], record: DayRecord): DayRecord[] {
  return [
    ...history.filter(({ mission }) => mission.date < record.mission.date),
    record,
    ...history.filter(({ mission }) => mission.date > record.mission.date),
  ];
}

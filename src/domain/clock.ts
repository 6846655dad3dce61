import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';
import type { CalendarDate, TimeOfDay } from './calendar';

/** The only source of the current time and time zone. Hermes's local `Date` getters go stale. */
export interface Clock {
  getEpochMs(): number;
  /** Returns the device zone's offset at `epochMs`, positive east of UTC. */
  getUtcOffsetMinutes(epochMs: number): number;
}

function getOffsetMs(clock: Clock, epochMs: number): number {
  return clock.getUtcOffsetMinutes(epochMs) * millisecondsInMinute;
}

/** Returns the current time as an ISO timestamp in UTC. */
export function getTimestamp(clock: Clock): string {
  return new Date(clock.getEpochMs()).toISOString();
}

/** Returns the date in the device's zone at `epochMs`, by default now. */
export function getLocalDate(clock: Clock, epochMs: number = clock.getEpochMs()): CalendarDate {
  return new Date(epochMs + getOffsetMs(clock, epochMs)).toISOString().slice(0, 10);
}

/**
 * Returns the instant at which the device's wall clock shows `time` on `date`. A time that a clock
 * change repeats resolves to its first occurrence; one that it skips moves forward by the gap.
 */
export function getLocalEpochMs(clock: Clock, date: CalendarDate, time: TimeOfDay): number {
  const wallClockMs = Date.parse(`${date}T${time}:00Z`);
  const withEarlierOffset = wallClockMs - getOffsetMs(clock, wallClockMs - millisecondsInDay);
  const withLaterOffset = wallClockMs - getOffsetMs(clock, wallClockMs + millisecondsInDay);
  const exactMatch = [withEarlierOffset, withLaterOffset].find(
    (epochMs) => epochMs + getOffsetMs(clock, epochMs) === wallClockMs,
  );
  return exactMatch ?? withEarlierOffset;
}

export function getDayStartEpochMs(clock: Clock, date: CalendarDate): number {
  return getLocalEpochMs(clock, date, '00:00');
}

import { tzOffset } from '@date-fns/tz';

/** A clock that stands still until `setTime` or `setTimeZone` moves it. */
export function createFakeClock(timestamp, initialTimeZone = 'UTC') {
  let epochMs = new Date(timestamp).getTime();
  let timeZone = initialTimeZone;
  return {
    getEpochMs: () => epochMs,
    getUtcOffsetMinutes: (instant) => tzOffset(timeZone, new Date(instant)),
    setTime(nextTimestamp) {
      epochMs = new Date(nextTimestamp).getTime();
    },
    setTimeZone(nextTimeZone) {
      timeZone = nextTimeZone;
    },
  };
}

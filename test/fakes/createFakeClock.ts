import { tzOffset } from '@date-fns/tz';

/** A fixed clock that only `setTime` and `setTimeZone` change. */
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

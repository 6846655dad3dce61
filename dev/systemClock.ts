import type { Clock } from '../src/domain/clock';

/** The JavaScript engine's clock and zone, which are reliable in browsers and on Node. */
export const systemClock: Clock = {
  getEpochMs: () => Date.now(),
  getUtcOffsetMinutes: (epochMs) => -new Date(epochMs).getTimezoneOffset(),
};

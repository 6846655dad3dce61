import type { Clock } from '../domain/clock';
import NativeTimeZone from './specs/NativeTimeZone';

export const clock: Clock = {
  getEpochMs: () => Date.now(),
  getUtcOffsetMinutes: (epochMs) => NativeTimeZone.getUtcOffsetMinutes(epochMs),
};

import type { CalendarDate } from '../calendar';
import type { Kind } from '../enums';
import type { DayRecord } from '../history';
import type { CheckIn } from '../schemas';

/** A mission that was carried out: its check-in has any outcome but `not_done`. */
export interface CompletedAct extends DayRecord {
  checkIn: CheckIn;
}

/** The kind of each date's completed act. Dates without one are absent. */
export type KindByDate = ReadonlyMap<CalendarDate, Kind>;

export function isCompletedAct(record: DayRecord | undefined): record is CompletedAct {
  const outcome = record?.checkIn?.outcome;
  return outcome !== undefined && outcome !== 'not_done';
}

export function hasGoneWell({ checkIn }: DayRecord): boolean {
  return checkIn?.outcome === 'well';
}

export function filterByKind<Item extends DayRecord>(records: readonly Item[], kind: Kind): Item[] {
  return records.filter(({ mission }) => mission.kind === kind);
}

/** Returns the mean effort, rounded to tenths. `acts` must not be empty. */
export function getMeanEffort(acts: readonly CompletedAct[]): number {
  const totalEffort = acts.reduce((sum, { checkIn }) => sum + checkIn.effort, 0);
  return Math.round((10 * totalEffort) / acts.length) / 10;
}

/** Returns the kind with the most `acts`. In a tie, the one that occurs first wins. */
export function findMostFrequentKind(acts: readonly CompletedAct[]): Kind | undefined {
  const kindCounts = acts.map(({ mission }) => filterByKind(acts, mission.kind).length);
  return acts[kindCounts.indexOf(Math.max(...kindCounts))]?.mission.kind;
}

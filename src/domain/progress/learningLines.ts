import { KINDS, type Kind } from '../enums';
import type { DayRecord } from '../history';
import { filterByKind, getMeanEffort, hasGoneWell, isCompletedAct } from './acts';

interface KindSample<Item> {
  kind: Kind;
  records: Item[];
}

export interface OutcomeCounts {
  kind: Kind;
  wellCount: number;
  checkInCount: number;
}

export interface EffortCounts {
  kind: Kind;
  meanEffort: number;
  actCount: number;
}

const MIN_SAMPLE_SIZE = 3;
export const MAX_SAMPLE_SIZE = 20;
const MIN_WELL_COUNT = 3;
const MIN_EFFORT_GAP = 0.25;

/** Returns the latest `records` of each kind that has enough of them to be compared. */
function listKindSamples<Item extends DayRecord>(records: readonly Item[]): KindSample<Item>[] {
  return KINDS.map((kind) => ({
    kind,
    records: filterByKind(records, kind).slice(-MAX_SAMPLE_SIZE),
  })).filter((sample) => sample.records.length >= MIN_SAMPLE_SIZE);
}

/** Returns the item whose score exceeds all others by over `minGap`. Null for a single item. */
function findUniqueMaximum<Item>(
  items: readonly Item[],
  getScore: (item: Item) => number,
  minGap = 0,
): Item | null {
  const [first, second] = [...items].sort((a, b) => getScore(b) - getScore(a));
  return first && second && getScore(first) - getScore(second) > minGap ? first : null;
}

function getWellRate({ wellCount, checkInCount }: OutcomeCounts): number {
  return wellCount / checkInCount;
}

/** Laplace smoothing, under which 3 of 3 does not outrank 9 of 10. */
function getSmoothedWellRate({ wellCount, checkInCount }: OutcomeCounts): number {
  return (wellCount + 1) / (checkInCount + 2);
}

/** Returns the kind that most often goes well, or null for a tie or too few check-ins. */
export function findBestOutcomeKind(history: readonly DayRecord[]): OutcomeCounts | null {
  const samples = listKindSamples(history.filter(({ checkIn }) => checkIn !== null));
  const counts = samples.map(({ kind, records }) => ({
    kind,
    wellCount: records.filter(hasGoneWell).length,
    checkInCount: records.length,
  }));
  const bestCounts = findUniqueMaximum(counts, getWellRate);
  if (!bestCounts || bestCounts !== findUniqueMaximum(counts, getSmoothedWellRate)) return null;
  return bestCounts.wellCount >= MIN_WELL_COUNT && getWellRate(bestCounts) > 0.5
    ? bestCounts
    : null;
}

/** Returns the kind that takes the least effort, or null for a near tie or too few acts. */
export function findLowestEffortKind(history: readonly DayRecord[]): EffortCounts | null {
  const counts = listKindSamples(history.filter(isCompletedAct)).map(({ kind, records }) => ({
    kind,
    meanEffort: getMeanEffort(records),
    actCount: records.length,
  }));
  return findUniqueMaximum(counts, ({ meanEffort }) => -meanEffort, MIN_EFFORT_GAP);
}

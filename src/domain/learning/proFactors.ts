import { getWeekday, type CalendarDate } from '../calendar';
import type { Kind } from '../enums';
import type { DayRecord } from '../history';
import { isCompletedAct } from '../progress/acts';
import type { EffortLevel } from '../prompt';
import type { CheckIn } from '../schemas';

/** Multipliers that selection applies on top of the stored kind weights. */
export interface LearningFactors {
  getKindFactor(kind: Kind): number;
  getEffortFactor(effortLevel: EffortLevel): number;
  /** Whether the check-ins support telling the user that this weekday takes more effort. */
  isDemandingWeekday: boolean;
}

export const NEUTRAL_FACTORS: LearningFactors = {
  getKindFactor: () => 1,
  getEffortFactor: () => 1,
  isDemandingWeekday: false,
};

/** Every mean starts from this many average check-ins, so that a few real ones move it little. */
const PRIOR_CHECK_IN_COUNT = 4;
/** A kind that goes well 10 percentage points more often than average gains a factor of e. */
const OUTCOME_SENSITIVITY = 10;
/** Bounds the factor and its inverse. Every kind stays in rotation, so a change can be noticed. */
const MAX_KIND_FACTOR = 2;
/** Each 0.1 of extra felt effort on a weekday costs a prompt a factor of e per effort level. */
const EFFORT_SENSITIVITY = 10;
/** An easy weekday favors demanding prompts only mildly. */
const MIN_EFFORT_EXCESS = -0.1;
const DEMANDING_EFFORT_EXCESS = 0.3;

function listValues(
  history: readonly DayRecord[],
  getValue: (checkIn: CheckIn) => number,
): number[] {
  return history
    .map(({ checkIn }) => checkIn)
    .filter((checkIn) => checkIn !== null)
    .map(getValue);
}

function getSuccess({ outcome }: CheckIn): number {
  return outcome === 'well' ? 1 : 0;
}

function getEffort({ effort }: CheckIn): number {
  return effort;
}

function getMean(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0) / Math.max(1, values.length);
}

/** Returns how far the mean of `values` lies above `overallMean`, shrunk toward 0 when they are few. */
function getShrunkExcess(values: number[], overallMean: number): number {
  const confidence = values.length / (values.length + PRIOR_CHECK_IN_COUNT);
  return confidence * (getMean(values) - overallMean);
}

/** Derives Pro's factors for `date` from the check-ins in `history`. */
export function computeProFactors(
  history: readonly DayRecord[],
  date: CalendarDate,
): LearningFactors {
  const successRate = getMean(listValues(history, getSuccess));
  const acts = history.filter(isCompletedAct);
  const meanEffort = getMean(listValues(acts, getEffort));
  const weekday = getWeekday(date);
  const weekdayActs = acts.filter(({ mission }) => getWeekday(mission.date) === weekday);
  const effortExcess = getShrunkExcess(listValues(weekdayActs, getEffort), meanEffort);

  return {
    getKindFactor(kind) {
      const kindHistory = history.filter(({ mission }) => mission.kind === kind);
      const successExcess = getShrunkExcess(listValues(kindHistory, getSuccess), successRate);
      const factor = Math.exp(OUTCOME_SENSITIVITY * successExcess);
      return Math.min(MAX_KIND_FACTOR, Math.max(1 / MAX_KIND_FACTOR, factor));
    },
    getEffortFactor: (effortLevel) =>
      Math.exp(-EFFORT_SENSITIVITY * Math.max(MIN_EFFORT_EXCESS, effortExcess) * effortLevel),
    isDemandingWeekday: effortExcess >= DEMANDING_EFFORT_EXCESS,
  };
}

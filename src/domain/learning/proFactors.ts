import { getWeekday, type CalendarDate } from '../calendar';
import type { Kind } from '../enums';
import type { DayRecord } from '../history';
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

const PRIOR_CHECK_IN_COUNT = 4;
const OUTCOME_SENSITIVITY = 5;
const EFFORT_SENSITIVITY = 3;
const DEMANDING_EFFORT_EXCESS = 0.3;

function listCheckIns(history: readonly DayRecord[]): CheckIn[] {
  return history.map(({ checkIn }) => checkIn).filter((checkIn) => checkIn !== null);
}

/** Returns the mean of `sample` minus that of `population`, shrunk toward 0 for a small sample. */
function getShrunkExcess(sample: number[], population: number[]): number {
  const mean = population.reduce((sum, value) => sum + value, 0) / Math.max(1, population.length);
  const excessSum = sample.reduce((sum, value) => sum + value - mean, 0);
  return excessSum / (sample.length + PRIOR_CHECK_IN_COUNT);
}

function listSuccesses(history: readonly DayRecord[]): number[] {
  return listCheckIns(history).map(({ outcome }) => (outcome === 'well' ? 1 : 0));
}

function listEfforts(history: readonly DayRecord[]): number[] {
  return listCheckIns(history).map(({ effort }) => effort);
}

/** Derives Pro's factors for `date` from the check-ins in `history`. */
export function computeProFactors(
  history: readonly DayRecord[],
  date: CalendarDate,
): LearningFactors {
  const weekday = getWeekday(date);
  const weekdayHistory = history.filter(({ mission }) => getWeekday(mission.date) === weekday);
  const effortExcess = getShrunkExcess(listEfforts(weekdayHistory), listEfforts(history));
  const successes = listSuccesses(history);
  return {
    getKindFactor(kind) {
      const kindHistory = history.filter(({ mission }) => mission.kind === kind);
      return Math.exp(OUTCOME_SENSITIVITY * getShrunkExcess(listSuccesses(kindHistory), successes));
    },
    getEffortFactor: (effortLevel) => Math.exp(-EFFORT_SENSITIVITY * effortExcess * effortLevel),
    isDemandingWeekday: effortExcess >= DEMANDING_EFFORT_EXCESS,
  };
}

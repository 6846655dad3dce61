import type { Kind, Outcome } from '../enums';

export const MIN_KIND_WEIGHT = 0.2;
export const MAX_KIND_WEIGHT = 3;
export const INITIAL_KIND_WEIGHT = 1;

export type WeightByKind = Readonly<Record<Kind, number>>;

export const INITIAL_WEIGHT_BY_KIND: WeightByKind = {
  listen: INITIAL_KIND_WEIGHT,
  appreciate: INITIAL_KIND_WEIGHT,
  reconnect: INITIAL_KIND_WEIGHT,
  care: INITIAL_KIND_WEIGHT,
  repair: INITIAL_KIND_WEIGHT,
};

const WEIGHT_DELTA_BY_OUTCOME: Record<Outcome, number> = { well: 0.1, mixed: 0, not_done: -0.05 };

interface AppliedOutcome {
  outcome: Outcome;
  appliedWeightDelta: number;
}

function roundToHundredths(value: number): number {
  return Math.round(value * 100) / 100;
}

function clampWeight(weight: number): number {
  return Math.min(MAX_KIND_WEIGHT, Math.max(MIN_KIND_WEIGHT, roundToHundredths(weight)));
}

/** Applies `outcome` to `weight`. When a check-in is edited, `previous` is reversed first. */
export function applyOutcome(
  weight: number,
  outcome: Outcome,
  previous: AppliedOutcome | null,
): { weight: number; appliedWeightDelta: number } {
  if (previous?.outcome === outcome) {
    return { weight, appliedWeightDelta: previous.appliedWeightDelta };
  }
  const baseWeight = clampWeight(weight - (previous?.appliedWeightDelta ?? 0));
  const nextWeight = clampWeight(baseWeight + WEIGHT_DELTA_BY_OUTCOME[outcome]);
  return { weight: nextWeight, appliedWeightDelta: roundToHundredths(nextWeight - baseWeight) };
}

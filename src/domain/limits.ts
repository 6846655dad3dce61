export interface Limits {
  alternatesPerDay: number;
  careItems: number;
  helpMemories: number;
  progressWeeks: number;
}

export const FREE_LIMITS: Limits = {
  alternatesPerDay: 2,
  careItems: 3,
  helpMemories: 3,
  progressWeeks: 2,
};

const PRO_LIMITS: Limits = {
  alternatesPerDay: Infinity,
  careItems: Infinity,
  helpMemories: Infinity,
  progressWeeks: 52,
};

export function getLimits(isPro: boolean): Limits {
  return isPro ? PRO_LIMITS : FREE_LIMITS;
}

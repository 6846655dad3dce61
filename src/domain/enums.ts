export const KINDS = ['listen', 'appreciate', 'reconnect', 'care', 'repair'] as const;
export type Kind = (typeof KINDS)[number];

export const MISSION_STATUSES = ['pending', 'done', 'skipped'] as const;
export type MissionStatus = (typeof MISSION_STATUSES)[number];

export const SELECTION_REASONS = ['careItem', 'kindWentWell', 'lighterWeekday'] as const;
export type SelectionReason = (typeof SELECTION_REASONS)[number];

export const OUTCOMES = ['well', 'mixed', 'not_done'] as const;
export type Outcome = (typeof OUTCOMES)[number];

/** In display order: boundaries first. */
export const CARE_CATEGORIES = ['boundary', 'ask', 'like', 'dislike'] as const;
export type CareCategory = (typeof CARE_CATEGORIES)[number];

export const TOPICS = [
  'touch',
  'surprises',
  'gifts',
  'publicAttention',
  'messaging',
  'work',
  'family',
  'money',
  'appearance',
  'food',
  'pastConflict',
  'belongings',
  'goingOut',
  'photos',
  'friends',
  'health',
  'personalHistory',
  'futurePlans',
  'jokes',
] as const;
export type Topic = (typeof TOPICS)[number];

export const DAY_WINDOWS = ['early', 'mid', 'late', 'unknown'] as const;
export type DayWindow = (typeof DAY_WINDOWS)[number];

export const SITUATIONS = ['upset', 'argued', 'distant', 'saidWrong', 'stressed'] as const;
export type Situation = (typeof SITUATIONS)[number];

export const PRODUCT_IDS = ['pro_yearly', 'pro_monthly'] as const;
export type ProductId = (typeof PRODUCT_IDS)[number];

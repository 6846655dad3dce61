import type { CareCategory, Kind, Topic } from './enums';

/** 0 is light, 1 is moderate, 2 is demanding in time or in courage. */
export type EffortLevel = 0 | 1 | 2;

export interface Prompt {
  /** Permanent. Also the key of the prompt's text in each locale's `prompts.json`. */
  id: string;
  kind: Kind;
  durationMinutes: number;
  effortLevel: EffortLevel;
  topics: readonly Topic[];
  requiresProximity: boolean;
  /** Category of the Care Item that the mission quotes. A boundary is never turned into a task. */
  needsCareCategory: Exclude<CareCategory, 'boundary'> | null;
}

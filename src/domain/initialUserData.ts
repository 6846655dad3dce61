import { KINDS } from './enums';
import { INITIAL_KIND_WEIGHT } from './learning/kindWeight';
import type { UserData } from './schemas';

/** Returns the data of a fresh install. `createdAt` is an ISO timestamp. */
export function createInitialUserData(randomSeed: number, createdAt: string): UserData {
  return {
    settings: {
      reminderOn: false,
      reminderTime: '18:00',
      disclaimerAccepted: false,
      lastBackupAt: null,
      randomSeed,
      blockedTopics: [],
      isApart: false,
      lastReviewedWeekStart: null,
    },
    kindWeights: KINDS.map((kind) => ({ kind, weight: INITIAL_KIND_WEIGHT, updatedAt: createdAt })),
    careItems: [],
    specialDays: [],
    helpMemories: [],
    missions: [],
    checkIns: [],
  };
}

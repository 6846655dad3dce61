import memoizeOne from 'memoize-one';
import { getPrompt } from '../catalog/prompts';
import { addCalendarDays } from '../domain/calendar';
import { findDayRecord, type DayRecord } from '../domain/history';
import { getLimits } from '../domain/limits';
import type { CareItem, Mission } from '../domain/schemas';
import {
  findQuotedItem,
  getConstraints,
  isMissionAllowed,
  type Constraints,
} from '../domain/selection/constraints';
import type { AppState } from './AppState';

const getMemoizedConstraints = memoizeOne(getConstraints);

export function selectConstraints(state: AppState): Constraints {
  return getMemoizedConstraints(state.careItems, state.settings);
}

export function selectTodayRecord(state: AppState): DayRecord | undefined {
  return findDayRecord(state.history, state.today);
}

/** Returns whether `mission` is pending although the Care Plan or the settings now rule it out. */
export function selectNeedsReplacement(state: AppState, mission: Mission): boolean {
  return (
    mission.status === 'pending' &&
    !isMissionAllowed(mission, getPrompt(mission.promptId), selectConstraints(state))
  );
}

/** Returns yesterday's mission while it can still be checked in. */
export function selectPendingYesterdayMission(state: AppState): Mission | undefined {
  const mission = findDayRecord(state.history, addCalendarDays(state.today, -1))?.mission;
  const isOffered = mission?.status === 'pending' && !selectNeedsReplacement(state, mission);
  return isOffered ? mission : undefined;
}

/** Returns Infinity for Pro. */
export function selectRemainingAlternateCount(state: AppState): number {
  const alternatesUsed = selectTodayRecord(state)?.mission.alternatesUsed ?? 0;
  return Math.max(0, getLimits(state.isPro).alternatesPerDay - alternatesUsed);
}

export function selectCareItem(
  state: AppState,
  careItemId: string | null | undefined,
): CareItem | undefined {
  return state.careItems.find(({ id }) => id === careItemId);
}

export function selectHasHeadsUp(state: AppState): boolean {
  return state.specialDays.some(({ headsUp }) => headsUp);
}

/** Returns whether the daily reminder or a monthly heads-up is on. */
export function selectUsesNotifications(state: AppState): boolean {
  return state.settings.reminderOn || (state.isPro && selectHasHeadsUp(state));
}

/** Returns the Care Item of `mission`, unless it has since been blocked or has changed category. */
export function selectQuotedCareItem(state: AppState, mission: Mission): CareItem | undefined {
  return findQuotedItem(mission, getPrompt(mission.promptId), selectConstraints(state));
}

export function selectCanAddCareItem(state: AppState): boolean {
  return state.careItems.length < getLimits(state.isPro).careItems;
}

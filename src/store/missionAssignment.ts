import { PROMPTS } from '../catalog/prompts';
import { missionsTable } from '../database/missions';
import { generateId } from '../database/randomValues';
import type { CalendarDate } from '../domain/calendar';
import { getDayStartEpochMs, type Clock } from '../domain/clock';
import { isProAt } from '../domain/entitlement';
import { upsertDayRecord, type DayRecord } from '../domain/history';
import type { Mission } from '../domain/schemas';
import { selectMission, type Selection } from '../domain/selection/selectMission';
import type { AppState } from './AppState';
import type { Store } from './createStore';
import { selectConstraints, selectNeedsReplacement, selectTodayRecord } from './selectors';

/** Returns what `state` selects for `date`, without storing it. */
export function computeSelection(
  state: AppState,
  clock: Clock,
  date: CalendarDate,
  alternateIndex: number,
): Selection {
  return selectMission({
    date,
    alternateIndex,
    randomSeed: state.settings.randomSeed,
    prompts: PROMPTS,
    constraints: selectConstraints(state),
    weightByKind: state.weightByKind,
    history: state.history,
    isPro: isProAt(state.entitlement, getDayStartEpochMs(clock, date)),
  });
}

/** Stores a newly selected prompt as today's pending mission and returns the updated history. */
export function assignTodayMission(
  { database, services }: Store,
  state: AppState,
  alternatesUsed: number,
): readonly DayRecord[] {
  const previous = selectTodayRecord(state)?.mission;
  const selection = computeSelection(state, services.clock, state.today, alternatesUsed);
  const mission: Mission = {
    ...selection,
    id: previous?.id ?? generateId(database),
    date: state.today,
    status: 'pending',
    alternatesUsed,
    offeredPromptIds: [...new Set(previous?.offeredPromptIds).add(selection.promptId)],
  };
  missionsTable.upsertRow(database, mission);
  return upsertDayRecord(state.history, { mission, checkIn: null });
}

/** Ensures that today has a mission that may be offered, and returns the resulting history. */
export function reconcileTodayMission(store: Store, state: AppState): readonly DayRecord[] {
  const mission = selectTodayRecord(state)?.mission;
  if (!mission) {
    const isInUse = state.settings.disclaimerAccepted && store.services.appLifecycle.isForeground();
    return isInUse ? assignTodayMission(store, state, 0) : state.history;
  }
  return selectNeedsReplacement(state, mission)
    ? assignTodayMission(store, state, mission.alternatesUsed)
    : state.history;
}

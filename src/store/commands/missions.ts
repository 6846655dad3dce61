import * as v from 'valibot';
import { checkInsTable } from '../../database/checkIns';
import { readDayRecord } from '../../database/dayRecords';
import { kindWeightsTable } from '../../database/kindWeights';
import { missionsTable } from '../../database/missions';
import { generateId } from '../../database/randomValues';
import type { CalendarDate } from '../../domain/calendar';
import { getTimestamp } from '../../domain/clock';
import { getHistoryStart, upsertDayRecord } from '../../domain/history';
import { applyOutcome } from '../../domain/learning/kindWeight';
import { getNextStatus, type MissionEventType } from '../../domain/missionMachine';
import { CheckInInputSchema, type CheckIn, type CheckInInput } from '../../domain/schemas';
import { commitChanges, getCurrentState } from '../commitChanges';
import type { Store } from '../createStore';
import { assignTodayMission } from '../missionAssignment';
import { selectRemainingAlternateCount, selectTodayRecord } from '../selectors';

/** Brings the state up to the clock, which creates the mission of a new day. */
export function refreshToday(store: Store): void {
  commitChanges(store, () => ({}));
}

export function chooseAlternate(store: Store): { status: 'chosen' | 'limitReached' } {
  if (selectRemainingAlternateCount(getCurrentState(store)) === 0) {
    return { status: 'limitReached' };
  }
  commitChanges(store, (state) => {
    const mission = selectTodayRecord(state)?.mission;
    if (!mission || !getNextStatus(mission.status, 'replacePrompt')) return {};
    return { history: assignTodayMission(store, state, mission.alternatesUsed + 1) };
  });
  return { status: 'chosen' };
}

/** Ignores an event that today's mission does not accept, such as the second of a double tap. */
function transitionTodayMission(store: Store, eventType: MissionEventType): void {
  commitChanges(store, (state) => {
    const record = selectTodayRecord(state);
    const status = record && getNextStatus(record.mission.status, eventType);
    if (!status) return {};
    const mission = { ...record.mission, status };
    missionsTable.upsertRow(store.database, mission);
    return { history: upsertDayRecord(state.history, { ...record, mission }) };
  });
}

export function skipMission(store: Store): void {
  transitionTodayMission(store, 'skip');
}

export function undoSkip(store: Store): void {
  transitionTodayMission(store, 'undoSkip');
}

/** Creates or edits the check-in of the mission on `date`. Saving twice equals saving once. */
export function saveCheckIn(store: Store, date: CalendarDate, input: CheckInInput): void {
  const { database } = store;
  const validInput = v.parse(CheckInInputSchema, input);
  const timestamp = getTimestamp(store.services.clock);

  commitChanges(store, (state) => {
    const record = readDayRecord(database, date);
    const status = record && getNextStatus(record.mission.status, 'checkIn');
    if (!status) throw new Error(`Date ${date} has no mission that accepts a check-in`);

    const mission = { ...record.mission, status };
    const { weight, appliedWeightDelta } = applyOutcome(
      state.weightByKind[mission.kind],
      validInput.outcome,
      record.checkIn,
    );
    const checkIn: CheckIn = {
      ...validInput,
      id: record.checkIn?.id ?? generateId(database),
      missionId: mission.id,
      appliedWeightDelta,
      createdAt: record.checkIn?.createdAt ?? timestamp,
    };
    missionsTable.upsertRow(database, mission);
    checkInsTable.upsertRow(database, checkIn);
    kindWeightsTable.upsertRow(database, { kind: mission.kind, weight, updatedAt: timestamp });

    const isInHistory = date >= getHistoryStart(state.today);
    return {
      weightByKind: { ...state.weightByKind, [mission.kind]: weight },
      history: isInHistory ? upsertDayRecord(state.history, { mission, checkIn }) : state.history,
    };
  });
}

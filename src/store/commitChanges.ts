import { readDayRecords } from '../database/dayRecords';
import { runTransaction } from '../database/transaction';
import { getLocalDate } from '../domain/clock';
import { isProAt } from '../domain/entitlement';
import { getHistoryStart } from '../domain/history';
import type { AppState } from './AppState';
import type { Store } from './createStore';
import { reconcileTodayMission } from './missionAssignment';

/** Returns the store's state with its time-dependent fields brought up to the clock. */
export function getCurrentState(store: Store): AppState {
  const { clock } = store.services;
  const state = store.getState();
  const today = getLocalDate(clock);
  return {
    ...state,
    today,
    isPro: isProAt(state.entitlement, clock.getEpochMs()),
    history:
      today === state.today
        ? state.history
        : readDayRecords(store.database, getHistoryStart(today)),
  };
}

/**
 * Runs `write` in one transaction and publishes the state fields that it returns. The same
 * transaction creates today's mission if it is missing and replaces it if it is no longer allowed.
 * If anything throws, neither the database nor the state changes.
 */
export function commitChanges(store: Store, write: (state: AppState) => Partial<AppState>): void {
  const nextState = runTransaction(store.database, () => {
    const state = getCurrentState(store);
    const changedState = { ...state, ...write(state) };
    return {
      ...changedState,
      history: reconcileTodayMission(store, changedState),
      isPro: isProAt(changedState.entitlement, store.services.clock.getEpochMs()),
      revision: state.revision + 1,
    };
  });
  store.setState(nextState);
}

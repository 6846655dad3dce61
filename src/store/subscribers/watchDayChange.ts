import { millisecondsInMinute } from 'date-fns/constants';
import { addCalendarDays } from '../../domain/calendar';
import { getDayStartEpochMs, getLocalDate } from '../../domain/clock';
import type { Unsubscribe } from '../../services/Unsubscribe';
import { refreshToday } from '../commands/missions';
import type { Store } from '../createStore';
import { runOnForeground } from './runOnForeground';

/** Bounds how long a change of the clock or the zone goes unnoticed in the foreground. */
const MAX_POLL_INTERVAL_MS = millisecondsInMinute;

/** Creates the day's mission at launch, on resume and at local midnight. */
export function watchDayChange(store: Store): Unsubscribe {
  const { appLifecycle, clock, logError } = store.services;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function refreshDate(): void {
    try {
      refreshToday(store);
    } catch (error) {
      logError(error);
      // Without a stored mission, Today shows its empty state, which offers a retry.
      store.setState({ today: getLocalDate(clock) });
    }
  }

  function schedulePoll(): void {
    const midnightEpochMs = getDayStartEpochMs(clock, addCalendarDays(getLocalDate(clock), 1));
    const delayMs = Math.min(midnightEpochMs - clock.getEpochMs(), MAX_POLL_INTERVAL_MS);
    clearTimeout(timer);
    timer = setTimeout(pollDate, delayMs);
  }

  function pollDate(): void {
    const hasDateChanged = getLocalDate(clock) !== store.getState().today;
    if (hasDateChanged && appLifecycle.isForeground()) refreshDate();
    schedulePoll();
  }

  function startPolling(): void {
    refreshDate();
    schedulePoll();
  }

  startPolling();
  const unsubscribe = runOnForeground(store, startPolling);
  return () => {
    clearTimeout(timer);
    unsubscribe();
  };
}

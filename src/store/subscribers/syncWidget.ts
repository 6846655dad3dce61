import { addCalendarDays, listDates, type CalendarDate } from '../../domain/calendar';
import type { Clock } from '../../domain/clock';
import type { MissionStatus } from '../../domain/enums';
import { findDayRecord } from '../../domain/history';
import type { Mission } from '../../domain/schemas';
import type { WidgetEntry, WidgetSnapshot } from '../../domain/widgetSnapshot';
import type { Unsubscribe } from '../../services/Unsubscribe';
import type { AppState } from '../AppState';
import type { Store } from '../createStore';
import { computeSelection } from '../missionAssignment';
import { selectNeedsReplacement } from '../selectors';
import { syncOutput } from './syncOutput';

const UPCOMING_DAY_COUNT = 7;

/** Returns the mission that the app would show if it were next opened on `date`. */
function predictMission(
  state: AppState,
  clock: Clock,
  date: CalendarDate,
): Pick<Mission, 'kind' | 'promptId' | 'status'> {
  const mission = findDayRecord(state.history, date)?.mission;
  if (mission && !selectNeedsReplacement(state, mission)) return mission;
  const selection = computeSelection(state, clock, date, mission?.alternatesUsed ?? 0);
  return { ...selection, status: 'pending' };
}

function createWidgetEntry(state: AppState, clock: Clock, date: CalendarDate): WidgetEntry {
  const { t, formatList } = state.i18n;
  const { kind, promptId, status } = predictMission(state, clock, date);
  const textByStatus: Record<MissionStatus, string> = {
    pending: t(`prompts.${promptId}.widgetText`),
    done: t('today.done.title'),
    skipped: t('today.skipped.title'),
  };
  const promptShort = textByStatus[status];
  const kindLabel = t(`common.kinds.${kind}`);
  return {
    date,
    kind,
    promptShort,
    done: status === 'done',
    status,
    kindLabel,
    accessibilityLabel: status === 'pending' ? formatList([kindLabel, promptShort]) : promptShort,
  };
}

/** Returns null before the first run is complete. */
export function createWidgetSnapshot(state: AppState, clock: Clock): WidgetSnapshot | null {
  if (!state.settings.disclaimerAccepted) return null;
  const upcomingDates = listDates(addCalendarDays(state.today, 1), UPCOMING_DAY_COUNT);
  return {
    ...createWidgetEntry(state, clock, state.today),
    upcomingEntries: upcomingDates.map((date) => createWidgetEntry(state, clock, date)),
    invitation: state.i18n.t('widget.invitation'),
    isRightToLeft: state.i18n.direction === 'rtl',
  };
}

export function syncWidget(store: Store): Unsubscribe {
  const { clock, widget } = store.services;
  return syncOutput(
    store,
    (state) => createWidgetSnapshot(state, clock),
    (snapshot) => (snapshot ? widget.writeSnapshot(snapshot) : widget.clearSnapshot()),
  );
}

import type { CalendarDate } from '../../domain/calendar';
import { isCompletedAct } from '../../domain/progress/acts';
import { getWeekEnd, type CalendarDay } from '../../domain/progress/weeks';
import type { I18n } from '../../i18n/createI18n';

const NO_BREAK_SPACE = '\u00A0';

/** Returns the week's first and last date. A line can break only between the two. */
export function formatWeekDates({ t, formatDate }: I18n, weekStart: CalendarDate): string {
  return t('progress.dateRange', {
    startDate: formatDate(weekStart, 'dayAndShortMonth').replaceAll(' ', NO_BREAK_SPACE),
    endDate: formatDate(getWeekEnd(weekStart), 'dayAndShortMonth').replaceAll(' ', NO_BREAK_SPACE),
  });
}

function listResultLabels(
  { t }: I18n,
  { date, record }: CalendarDay,
  today: CalendarDate,
): string[] {
  if (!record) return [t(date > today ? 'progress.results.upcoming' : 'progress.results.empty')];
  const { mission, checkIn } = record;
  if (mission.status === 'skipped') return [t('progress.results.skipped')];
  if (!checkIn) return [t('progress.results.pending')];
  const outcomeLabel = t(`common.outcomes.${checkIn.outcome}`);
  if (!isCompletedAct(record)) return [outcomeLabel];
  return [t('progress.actCount', { count: 1 }), t(`common.kinds.${mission.kind}`), outcomeLabel];
}

/** Returns the weekday and its result, for screen readers. */
export function describeDay(i18n: I18n, day: CalendarDay, today: CalendarDate): string {
  return i18n.formatList([
    i18n.formatDate(day.date, 'weekday'),
    ...listResultLabels(i18n, day, today),
  ]);
}

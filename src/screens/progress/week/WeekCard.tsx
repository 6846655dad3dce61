import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { CalendarDate } from '../../../domain/calendar';
import type { DayRecord } from '../../../domain/history';
import { isCompletedAct } from '../../../domain/progress/acts';
import { addCalendarWeeks, listWeekDays } from '../../../domain/progress/weeks';
import { useI18n } from '../../../i18n/I18nContext';
import { Card } from '../../../ui/Card';
import { IconButton } from '../../../ui/IconButton';
import { Heading, Text } from '../../../ui/Text';
import { spacing } from '../../../ui/theme/theme';
import { useOpenProSheet } from '../../common/useOpenProSheet';
import { useFocusedState } from '../focusedState';
import { formatWeekDates } from '../labels';
import { useCardWidth } from '../useCardWidth';
import { useWeekRange } from '../useWeekRange';
import { WeekChart } from './WeekChart';

const HORIZONTAL_PADDING = 7;

interface WeekCardProps {
  weekStart: CalendarDate;
  records: readonly DayRecord[];
  onSelectWeek(weekStart: CalendarDate): void;
}

/** One week's total and chart, between the paging buttons. */
export function WeekCard({ weekStart, records, onSelectWeek }: WeekCardProps): ReactElement {
  const i18n = useI18n();
  const { t } = i18n;
  const openProSheet = useOpenProSheet();
  const chartWidth = useCardWidth() - 2 * HORIZONTAL_PADDING;
  const { today, isPro } = useFocusedState();
  const range = useWeekRange(today, isPro);
  const days = useMemo(() => listWeekDays(records, weekStart), [records, weekStart]);

  const actCount = records.filter(isCompletedAct).length;
  const isCurrentWeek = weekStart === range.currentWeekStart;
  const isEarliestWeek = weekStart === range.earliestWeekStart;
  const emptyTitle = t(isCurrentWeek ? 'progress.thisWeek' : 'progress.week.quiet');

  function selectPreviousWeek(): void {
    onSelectWeek(addCalendarWeeks(weekStart, -1));
  }

  return (
    <Card contentStyle={styles.card}>
      <View style={styles.pager}>
        <IconButton
          icon={ChevronLeft}
          label={t('progress.week.previous')}
          variant="plain"
          isDirectional
          isDisabled={isEarliestWeek && isPro}
          onPress={
            isEarliestWeek
              ? () => openProSheet('progressWeeks', selectPreviousWeek)
              : selectPreviousWeek
          }
        />
        <View style={styles.titles}>
          <Heading variant="quote" align="center">
            {actCount > 0 ? t('progress.actCount', { count: actCount }) : emptyTitle}
          </Heading>
          <Text variant="caption" align="center" isSecondary>
            {formatWeekDates(i18n, weekStart)}
          </Text>
        </View>
        <IconButton
          icon={ChevronRight}
          label={t('progress.week.next')}
          variant="plain"
          isDirectional
          isDisabled={isCurrentWeek}
          onPress={() => onSelectWeek(addCalendarWeeks(weekStart, 1))}
        />
      </View>
      <WeekChart days={days} today={today} width={chartWidth} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: HORIZONTAL_PADDING, paddingVertical: spacing.md, gap: spacing.md },
  pager: { flexDirection: 'row', alignItems: 'center' },
  titles: { flex: 1 },
});

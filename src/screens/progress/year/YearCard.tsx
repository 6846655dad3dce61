import { memo, useCallback, useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { readKindByDate } from '../../../database/progress';
import type { CalendarDate } from '../../../domain/calendar';
import {
  listCalendarMonths,
  listMonthWeekStarts,
  type CalendarMonth,
} from '../../../domain/progress/calendarMonths';
import type { WeekRange } from '../../../domain/progress/weeks';
import { useI18n } from '../../../i18n/I18nContext';
import { Card } from '../../../ui/Card';
import { Heading, Text } from '../../../ui/Text';
import { useFocusedQuery } from '../focusedState';
import { HeatmapLegend } from './HeatmapLegend';
import { MonthDialog } from './MonthDialog';
import { YearHeatmap } from './YearHeatmap';

interface YearCardProps {
  today: CalendarDate;
  range: WeekRange;
  onSelectWeek(weekStart: CalendarDate): void;
}

export const YearCard = memo(function YearCard({
  today,
  range,
  onSelectWeek,
}: YearCardProps): ReactElement {
  const { t } = useI18n();
  const [selectedMonth, setSelectedMonth] = useState<CalendarMonth | null>(null);
  const months = useMemo(() => listCalendarMonths(today, range), [range, today]);
  const kindByDate = useFocusedQuery(
    useCallback((database) => readKindByDate(database, months[0]!.monthStart), [months]),
  );
  const actKinds = months.flatMap(({ cells }) =>
    cells.flatMap(({ date }) => kindByDate.get(date) ?? []),
  );

  function selectWeek(weekStart: CalendarDate): void {
    setSelectedMonth(null);
    onSelectWeek(weekStart);
  }

  return (
    <Card>
      <View>
        <Heading variant="quote">{t('progress.year.title')}</Heading>
        <Text variant="caption" isSecondary>
          {t('progress.year.hint')}
        </Text>
      </View>
      <YearHeatmap months={months} kindByDate={kindByDate} onSelectMonth={setSelectedMonth} />
      <HeatmapLegend actKinds={actKinds} />
      {selectedMonth && (
        <MonthDialog
          monthStart={selectedMonth.monthStart}
          weekStarts={listMonthWeekStarts(selectedMonth, range)}
          kindByDate={kindByDate}
          onSelectWeek={selectWeek}
          onClose={() => setSelectedMonth(null)}
        />
      )}
    </Card>
  );
});

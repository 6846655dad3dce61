import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { CalendarDate } from '../../../domain/calendar';
import type { CalendarDay } from '../../../domain/progress/weeks';
import { useI18n } from '../../../i18n/I18nContext';
import { useRootNavigation } from '../../../navigation/routes';
import { radius, spacing, useIsLargeText } from '../../../ui/theme/theme';
import { Touchable } from '../../../ui/Touchable';
import { ChartLabel } from '../ChartLabel';
import { DeferredContent } from '../DeferredContent';
import { describeDay } from '../labels';
import { BAR_HEIGHT, WeekBars } from './WeekBars';

/** Longer weekday names, such as Arabic's, do not fit a column and are shown as initials. */
const MAX_WEEKDAY_LENGTH = 4;

interface WeekChartProps {
  days: readonly CalendarDay[];
  today: CalendarDate;
  width: number;
}

/** The week's bars, each covered by a button that holds its label and opens its day. */
export function WeekChart({ days, today, width }: WeekChartProps): ReactElement {
  const i18n = useI18n();
  const navigation = useRootNavigation();
  const isLargeText = useIsLargeText();
  const usesInitials =
    isLargeText ||
    days.some(({ date }) => i18n.formatDate(date, 'shortWeekday').length > MAX_WEEKDAY_LENGTH);

  return (
    <View testID="chart" style={styles.chart}>
      <DeferredContent>
        <WeekBars days={days} today={today} width={width} />
      </DeferredContent>
      {days.map((day) => (
        <Touchable
          key={day.date}
          role="button"
          aria-label={describeDay(i18n, day, today)}
          disabled={day.date > today && !day.record}
          onPress={() => navigation.navigate('DayDetail', { date: day.date })}
          style={styles.day}
        >
          <ChartLabel
            text={i18n.formatDate(day.date, usesInitials ? 'narrowWeekday' : 'shortWeekday')}
            isCurrent={day.date === today}
          />
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row' },
  day: {
    flex: 1,
    minWidth: 0,
    alignItems: 'center',
    paddingTop: BAR_HEIGHT + 6,
    paddingBottom: spacing.xs,
    borderRadius: radius.field,
  },
});

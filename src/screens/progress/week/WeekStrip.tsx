import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { CalendarDate } from '../../../domain/calendar';
import { isCompletedAct } from '../../../domain/progress/acts';
import type { CalendarDay } from '../../../domain/progress/weeks';
import { useI18n } from '../../../i18n/I18nContext';
import { spacing } from '../../../ui/theme/theme';
import { ChartLabel } from '../ChartLabel';
import { DayMarker } from '../DayMarker';
import { describeDay } from '../labels';

interface WeekStripProps {
  days: readonly CalendarDay[];
  today: CalendarDate;
  markerSize: number;
}

/** A week as seven kind badges above their weekday initials. */
export function WeekStrip({ days, today, markerSize }: WeekStripProps): ReactElement {
  const i18n = useI18n();
  return (
    <View testID="chart" style={styles.strip}>
      {days.map((day) => (
        <View
          key={day.date}
          accessible
          role="img"
          aria-label={describeDay(i18n, day, today)}
          style={styles.day}
        >
          <DayMarker
            kind={isCompletedAct(day.record) ? day.record.mission.kind : undefined}
            size={markerSize}
          />
          <ChartLabel
            text={i18n.formatDate(day.date, 'narrowWeekday')}
            isCurrent={day.date === today}
          />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', marginHorizontal: -spacing.sm },
  day: { flex: 1, alignItems: 'center', gap: spacing.xs },
});

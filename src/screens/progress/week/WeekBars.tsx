import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { BarChart, type barDataItem } from 'react-native-gifted-charts';
import { useReducedMotion } from 'react-native-reanimated';
import type { CalendarDate } from '../../../domain/calendar';
import { isCompletedAct } from '../../../domain/progress/acts';
import type { CalendarDay } from '../../../domain/progress/weeks';
import { useI18n } from '../../../i18n/I18nContext';
import { Icon } from '../../../ui/Icon';
import { ICON_BY_KIND } from '../../../ui/kinds';
import { MOTION_DURATION_MS, useColors, type Colors } from '../../../ui/theme/theme';

export const BAR_HEIGHT = 88;
const BAR_RADIUS = 12;
const BAR_WIDTH_RATIO = 0.77;
const EMPTY_BAR_HEIGHT = 6;

/** A completed act is a filled bar, today's pending mission an outline, and any other day a stub. */
function createBar(
  { date, record }: CalendarDay,
  today: CalendarDate,
  colors: Colors,
): barDataItem {
  if (isCompletedAct(record)) return { value: 1, frontColor: colors[record.mission.kind].fill };
  if (date === today && record?.mission.status === 'pending') {
    const barStyle = { ...styles.pendingBar, borderColor: colors.outline };
    return { value: 1, frontColor: 'transparent', barStyle };
  }
  return { value: 0, frontColor: colors.divider };
}

function BarIcon({ record }: Pick<CalendarDay, 'record'>): ReactElement | null {
  const colors = useColors();
  if (!isCompletedAct(record)) return null;
  const { date, kind } = record.mission;
  return (
    <View testID={`bar-${date}`} style={styles.barContent}>
      <Icon icon={ICON_BY_KIND[kind]} size={18} color={colors.text} />
    </View>
  );
}

interface WeekBarsProps {
  /** Must be memoized: only the first value is animated. */
  days: readonly CalendarDay[];
  today: CalendarDate;
  width: number;
}

/** Draws one bar in the middle of each of seven equal columns. Decorative and not pressable. */
export function WeekBars({ days, today, width }: WeekBarsProps): ReactElement {
  const colors = useColors();
  const { direction } = useI18n();
  const isMotionReduced = useReducedMotion();
  const [initialDays] = useState(days);
  const isAnimated = days === initialDays && !isMotionReduced;

  // BarChart positions with left and right, so it stays left-to-right and its data is reversed.
  const orderedDays = direction === 'rtl' ? [...days].reverse() : days;
  const columnWidth = width / days.length;
  const barWidth = columnWidth * BAR_WIDTH_RATIO;
  const barGap = columnWidth - barWidth;

  return (
    <View
      aria-hidden
      testID="bars"
      style={[styles.frame, { left: barGap / 2, right: barGap / 2, direction: 'ltr' }]}
    >
      <BarChart
        // An animated bar keeps the height that it was mounted with.
        key={String(isAnimated)}
        data={orderedDays.map((day) => createBar(day, today, colors))}
        barInnerComponent={(_, index = 0) => <BarIcon record={orderedDays[index]?.record} />}
        isAnimated={isAnimated}
        animationDuration={2 * MOTION_DURATION_MS}
        width={width - barGap}
        height={BAR_HEIGHT}
        minHeight={EMPTY_BAR_HEIGHT}
        maxValue={1}
        noOfSections={1}
        barWidth={barWidth}
        barBorderRadius={BAR_RADIUS}
        spacing={barGap}
        initialSpacing={0}
        endSpacing={0}
        hideAxesAndRules
        hideYAxisText
        xAxisThickness={0}
        yAxisThickness={0}
        yAxisLabelWidth={0}
        yAxisExtraHeight={0}
        disablePress
        disableScroll
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { position: 'absolute', height: BAR_HEIGHT, overflow: 'hidden', pointerEvents: 'none' },
  pendingBar: { borderWidth: 1, borderStyle: 'dashed', borderRadius: BAR_RADIUS },
  barContent: { flex: 1, alignItems: 'center', paddingTop: 10 },
});

import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import type { KindByDate } from '../../../domain/progress/acts';
import type { CalendarMonth } from '../../../domain/progress/calendarMonths';
import { useI18n } from '../../../i18n/I18nContext';
import { spacing, useColors } from '../../../ui/theme/theme';
import { Touchable } from '../../../ui/Touchable';
import { ChartLabel } from '../ChartLabel';
import { useCardWidth } from '../useCardWidth';
import { buildHeatmapPaths, getHeatmapLayout, MONTH_PADDING } from './heatmapGeometry';

interface YearHeatmapProps {
  months: readonly CalendarMonth[];
  kindByDate: KindByDate;
  onSelectMonth(month: CalendarMonth): void;
}

/** Small calendars drawn as six SVG paths. A day is too small to press, so each month is a button. */
export const YearHeatmap = memo(function YearHeatmap({
  months,
  kindByDate,
  onSelectMonth,
}: YearHeatmapProps): ReactElement {
  const { t, direction, formatDate, formatList } = useI18n();
  const colors = useColors();
  const maxWidth = useCardWidth() - 2 * (spacing.lg - MONTH_PADDING);
  const layout = getHeatmapLayout(maxWidth, months.length);
  const paths = buildHeatmapPaths(months, kindByDate, layout, direction);

  function describeMonth({ monthStart, cells }: CalendarMonth): string {
    const count = cells.filter(({ date }) => kindByDate.has(date)).length;
    return formatList([formatDate(monthStart, 'monthAndYear'), t('progress.actCount', { count })]);
  }

  return (
    <View testID="chart" style={[styles.grid, { width: layout.width }]}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg width={layout.width} height={layout.height}>
          {[...paths].map(([key, path]) => {
            const color = key === 'empty' ? colors.surfaceVariant : colors[key].fill;
            return (
              <Path
                key={key}
                d={path}
                fill={color}
                stroke={color}
                strokeWidth={layout.strokeWidth}
                strokeLinejoin="round"
              />
            );
          })}
        </Svg>
      </View>
      {months.map((month) => (
        <Touchable
          key={month.monthStart}
          role="button"
          aria-label={describeMonth(month)}
          onPress={() => onSelectMonth(month)}
          style={[styles.month, { width: layout.monthWidth, height: layout.monthHeight }]}
        >
          <ChartLabel
            text={formatDate(month.monthStart, 'shortMonth')}
            isCurrent={month === months.at(-1)}
          />
        </Touchable>
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  grid: { alignSelf: 'center', flexDirection: 'row', flexWrap: 'wrap', marginBottom: spacing.sm },
  month: { paddingHorizontal: MONTH_PADDING, paddingTop: spacing.sm, borderRadius: spacing.sm },
});

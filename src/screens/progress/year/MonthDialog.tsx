import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { DAYS_PER_WEEK, listDates, type CalendarDate } from '../../../domain/calendar';
import type { KindByDate } from '../../../domain/progress/acts';
import { useI18n } from '../../../i18n/I18nContext';
import { Dialog } from '../../../ui/Dialog';
import { Icon } from '../../../ui/Icon';
import { Text } from '../../../ui/Text';
import { radius, spacing, useColors } from '../../../ui/theme/theme';
import { Touchable } from '../../../ui/Touchable';
import { DayMarker } from '../DayMarker';
import { formatWeekDates } from '../labels';

interface WeekButtonProps {
  weekStart: CalendarDate;
  kindByDate: KindByDate;
  onSelectWeek(weekStart: CalendarDate): void;
}

function WeekButton({ weekStart, kindByDate, onSelectWeek }: WeekButtonProps): ReactElement {
  const i18n = useI18n();
  const colors = useColors();
  const title = formatWeekDates(i18n, weekStart);
  const dates = listDates(weekStart, DAYS_PER_WEEK);
  const count = dates.filter((date) => kindByDate.has(date)).length;
  return (
    <Touchable
      role="button"
      aria-label={i18n.formatList([title, i18n.t('progress.actCount', { count })])}
      onPress={() => onSelectWeek(weekStart)}
      style={[styles.week, { borderColor: colors.divider }]}
    >
      <View style={styles.row}>
        <Text variant="label" weight="500">
          {title}
        </Text>
        <Icon icon={ChevronRight} size={18} isDirectional />
      </View>
      <View style={styles.row}>
        {dates.map((date) => (
          <DayMarker key={date} kind={kindByDate.get(date)} size={30} />
        ))}
      </View>
    </Touchable>
  );
}

interface MonthDialogProps extends Omit<WeekButtonProps, 'weekStart'> {
  monthStart: CalendarDate;
  weekStarts: readonly CalendarDate[];
  onClose(): void;
}

/** One month of the heatmap, enlarged to a button for each week. */
export function MonthDialog({
  monthStart,
  weekStarts,
  onClose,
  ...weekProps
}: MonthDialogProps): ReactElement {
  const { t, formatDate } = useI18n();
  return (
    <Dialog
      title={formatDate(monthStart, 'monthAndYear')}
      confirmLabel={t('common.close')}
      onConfirm={onClose}
    >
      <View style={styles.weeks}>
        {weekStarts.map((weekStart) => (
          <WeekButton key={weekStart} weekStart={weekStart} {...weekProps} />
        ))}
      </View>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  weeks: { gap: spacing.sm },
  week: {
    gap: 6,
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
    borderWidth: 1,
    borderRadius: radius.field,
  },
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});

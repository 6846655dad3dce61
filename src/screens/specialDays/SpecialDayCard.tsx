import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { SpecialDay } from '../../domain/schemas';
import { getDateInMonth } from '../../domain/specialDays';
import { useI18n } from '../../i18n/I18nContext';
import { useRootNavigation } from '../../navigation/routes';
import { DeletableCard } from '../../ui/DeletableCard';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { spacing, useColors, useIsLargeText } from '../../ui/theme/theme';
import { DeleteSpecialDayDialog } from './DeleteSpecialDayDialog';
import { MonthBadge } from './MonthBadge';

export function SpecialDayCard({ specialDay }: { specialDay: SpecialDay }): ReactElement {
  const { id, label, month, window, headsUp } = specialDay;
  const { t, formatDate, formatList } = useI18n();
  const colors = useColors();
  const navigation = useRootNavigation();
  const isLargeText = useIsLargeText();
  const windowText = t(`specialDays.windows.${window}`);

  return (
    <DeletableCard
      label={formatList([
        label,
        formatDate(getDateInMonth(month), 'month'),
        windowText,
        t(headsUp ? 'specialDays.headsUpOn' : 'specialDays.headsUpOff'),
      ])}
      onPress={() => navigation.navigate('SpecialDayForm', { specialDayId: id })}
      renderDeleteDialog={(onCancel) => (
        <DeleteSpecialDayDialog specialDay={specialDay} onCancel={onCancel} />
      )}
      contentStyle={isLargeText ? styles.column : styles.row}
    >
      <MonthBadge month={month} window={window} />
      <View style={isLargeText ? styles.columnTexts : styles.rowTexts}>
        <Text variant="quote">{label}</Text>
        <Text variant="caption" isSecondary>
          {windowText}
        </Text>
      </View>
      <View style={isLargeText && styles.cornerIcon}>
        <Icon
          icon={headsUp ? Bell : BellOff}
          size={20}
          color={headsUp ? colors.primary : colors.outline}
        />
      </View>
    </DeletableCard>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
    paddingStart: spacing.md,
  },
  rowTexts: { flex: 1, gap: 2 },
  column: { alignItems: 'flex-start', gap: spacing.sm },
  cornerIcon: { position: 'absolute', top: spacing.lg, end: spacing.lg },
  columnTexts: { alignSelf: 'stretch' },
});

import Calendar from 'lucide-react-native/icons/calendar';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { CalendarDate } from '../../domain/calendar';
import { useI18n } from '../../i18n/I18nContext';
import { useAppState, useServices } from '../../store/hooks';
import { IconButton } from '../../ui/IconButton';
import { ListRow } from '../../ui/ListRow';
import { spacing } from '../../ui/theme/theme';

interface HeardOnRowProps {
  heardOn: CalendarDate | null;
  onChange(heardOn: CalendarDate | null): void;
}

/** Shows the optional date, opens the system's picker and offers to clear it. */
export function HeardOnRow({ heardOn, onChange }: HeardOnRowProps): ReactElement {
  const { t, formatPastDate } = useI18n();
  const { DateTimePicker } = useServices();
  const today = useAppState((state) => state.today);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const title = t('carePlan.form.heardOn');

  function formatHeardOn(): string {
    if (!heardOn) return t('carePlan.form.heardOnNotSet');
    return heardOn === today ? t('carePlan.form.heardOnToday') : formatPastDate(heardOn, today);
  }

  function confirmDate(date: CalendarDate): void {
    setIsPickerOpen(false);
    onChange(date);
  }

  return (
    <View style={styles.row}>
      <View style={[styles.date, heardOn !== null && styles.clearableDate]}>
        <ListRow
          icon={Calendar}
          title={title}
          valueText={formatHeardOn()}
          accessory={heardOn ? 'none' : 'chevron'}
          onPress={() => setIsPickerOpen(true)}
        />
      </View>
      {heardOn && (
        <IconButton
          icon={X}
          label={t('carePlan.form.clearHeardOn')}
          variant="plain"
          onPress={() => onChange(null)}
        />
      )}
      {isPickerOpen && (
        <DateTimePicker
          mode="date"
          title={title}
          value={heardOn ?? today}
          maximumDate={today}
          onConfirm={confirmDate}
          onCancel={() => setIsPickerOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  date: { flex: 1 },
  // The clear button's own padding replaces most of the row's.
  clearableDate: { marginEnd: -spacing.md },
});

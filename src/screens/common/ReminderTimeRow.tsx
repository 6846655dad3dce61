import Clock from 'lucide-react-native/icons/clock';
import { useState, type ReactElement } from 'react';
import type { TimeOfDay } from '../../domain/calendar';
import { useI18n } from '../../i18n/I18nContext';
import { useServices } from '../../store/hooks';
import { ListRow } from '../../ui/ListRow';

interface ReminderTimeRowProps {
  time: TimeOfDay;
  onChange(time: TimeOfDay): void;
}

/** Shows the reminder time and opens the system's picker. */
export function ReminderTimeRow({ time, onChange }: ReminderTimeRowProps): ReactElement {
  const { t, formatTime } = useI18n();
  const { DateTimePicker } = useServices();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const title = t('onboarding.reminder.time');

  function confirmTime(pickedTime: TimeOfDay): void {
    setIsPickerOpen(false);
    onChange(pickedTime);
  }

  return (
    <>
      <ListRow
        icon={Clock}
        title={title}
        valueText={formatTime(time)}
        accessory="none"
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <DateTimePicker
          mode="time"
          title={title}
          value={time}
          onConfirm={confirmTime}
          onCancel={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}

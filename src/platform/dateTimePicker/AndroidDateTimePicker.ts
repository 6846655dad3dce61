import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { use, useEffect, useEffectEvent } from 'react';
import { useI18n } from '../../i18n/I18nContext';
import type { DateTimePickerProps } from '../../services/DateTimePicker';
import { IsLockedContext } from '../../ui/IsLockedContext';
import { formatPickedValue, getPickerOptions } from './pickerValue';

export function AndroidDateTimePicker({
  mode,
  value,
  maximumDate,
  onConfirm,
  onCancel,
}: DateTimePickerProps): null {
  const { uses24HourClock } = useI18n().preferences;
  const isLocked = use(IsLockedContext);
  const confirmDate = useEffectEvent((date: Date) =>
    onConfirm(formatPickedValue(mode, date, maximumDate)),
  );
  const cancelPicker = useEffectEvent(onCancel);

  useEffect(() => {
    // The system dialog would be drawn above the lock screen.
    if (isLocked) return undefined;
    DateTimePickerAndroid.open({
      ...getPickerOptions(mode, value, maximumDate),
      is24Hour: uses24HourClock,
      onValueChange: (_event, date) => confirmDate(date),
      onDismiss: () => cancelPicker(),
      onError: () => cancelPicker(),
    });
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [isLocked, maximumDate, mode, uses24HourClock, value]);

  return null;
}

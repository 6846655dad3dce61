import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import { useI18n } from '../../i18n/I18nContext';
import type { DateTimePickerProps } from '../../services/DateTimePicker';
import { formatPickedValue, getPickerOptions } from './pickerValue';

export function AndroidDateTimePicker({
  mode,
  value,
  maximumDate,
  onConfirm,
  onCancel,
}: DateTimePickerProps): null {
  const { uses24HourClock } = useI18n().preferences;
  const confirmDate = useEffectEvent((date: Date) =>
    onConfirm(formatPickedValue(mode, date, maximumDate)),
  );
  const cancelPicker = useEffectEvent(onCancel);

  useEffect(() => {
    DateTimePickerAndroid.open({
      ...getPickerOptions(mode, value, maximumDate),
      is24Hour: uses24HourClock,
      onValueChange: (_event, date) => confirmDate(date),
      onDismiss: () => cancelPicker(),
      onError: () => cancelPicker(),
    });
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [maximumDate, mode, uses24HourClock, value]);

  return null;
}

import NativeDateTimePicker from '@react-native-community/datetimepicker';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useI18n } from '../../i18n/I18nContext';
import type { DateTimePickerProps } from '../../services/DateTimePicker';
import { Dialog } from '../../ui/Dialog';
import { formatPickedValue, getPickerOptions } from './pickerValue';

/** iOS provides the wheels but no dialog around them. */
export function IosDateTimePicker(props: DateTimePickerProps): ReactElement {
  const { mode, title, maximumDate, onConfirm, onCancel } = props;
  const { t } = useI18n();
  const [value, setValue] = useState(props.value);
  return (
    <Dialog
      title={title}
      confirmLabel={t('common.confirm')}
      onConfirm={() => onConfirm(value)}
      onCancel={onCancel}
    >
      <NativeDateTimePicker
        {...getPickerOptions(mode, value, maximumDate)}
        display="spinner"
        onValueChange={(_event, date) => setValue(formatPickedValue(mode, date))}
        style={styles.wheels}
      />
    </Dialog>
  );
}

// The wheels' intrinsic width exceeds the dialog's content width on a narrow phone.
const styles = StyleSheet.create({ wheels: { alignSelf: 'center', maxWidth: '100%' } });

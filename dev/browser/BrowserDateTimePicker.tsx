import { useState, type ReactElement } from 'react';
import { useI18n } from '../../src/i18n/I18nContext';
import type { DateTimePickerProps } from '../../src/services/DateTimePicker';
import { Dialog } from '../../src/ui/Dialog';

export function BrowserDateTimePicker(props: DateTimePickerProps): ReactElement {
  const { t } = useI18n();
  const [value, setValue] = useState(props.value);
  return (
    <Dialog
      title={props.title}
      confirmLabel={t('common.confirm')}
      onConfirm={() => props.onConfirm(value)}
      onCancel={props.onCancel}
    >
      <input
        aria-label={props.title}
        type={props.mode}
        required
        defaultValue={value}
        max={props.maximumDate}
        onChange={({ target }) => target.validity.valid && setValue(target.value)}
        style={{ font: '20px system-ui', padding: 12, borderRadius: 14, border: '1px solid gray' }}
      />
    </Dialog>
  );
}

import type { ReactElement } from 'react';
import type { SpecialDay } from '../../domain/schemas';
import { useI18n } from '../../i18n/I18nContext';
import { deleteSpecialDay } from '../../store/commands/specialDays';
import { DeleteRecordDialog } from '../common/DeleteRecordDialog';

interface DeleteSpecialDayDialogProps {
  specialDay: SpecialDay;
  onCancel(): void;
  onDeleted?(): void;
}

export function DeleteSpecialDayDialog({
  specialDay,
  onCancel,
  onDeleted,
}: DeleteSpecialDayDialogProps): ReactElement {
  const { t } = useI18n();
  return (
    <DeleteRecordDialog
      title={t('specialDays.delete.title')}
      message={t('specialDays.delete.message')}
      recordText={specialDay.label}
      successMessage={t('specialDays.delete.done')}
      deleteRecord={(store) => deleteSpecialDay(store, specialDay.id)}
      onCancel={onCancel}
      onDeleted={onDeleted}
    />
  );
}

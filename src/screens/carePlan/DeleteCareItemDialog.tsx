import type { ReactElement } from 'react';
import type { CareItem } from '../../domain/schemas';
import { useI18n } from '../../i18n/I18nContext';
import { deleteCareItem } from '../../store/commands/careItems';
import { DeleteRecordDialog } from '../common/DeleteRecordDialog';

interface DeleteCareItemDialogProps {
  careItem: CareItem;
  onCancel(): void;
  onDeleted?(): void;
}

export function DeleteCareItemDialog({
  careItem,
  onCancel,
  onDeleted,
}: DeleteCareItemDialogProps): ReactElement {
  const { t, formatQuote } = useI18n();
  const blocksTopics = careItem.category === 'boundary' && careItem.topics.length > 0;
  return (
    <DeleteRecordDialog
      title={t('carePlan.delete.title')}
      message={t(blocksTopics ? 'carePlan.delete.boundaryMessage' : 'carePlan.delete.message')}
      recordText={formatQuote(careItem.partnerWords)}
      successMessage={t('carePlan.delete.done')}
      deleteRecord={(store) => deleteCareItem(store, careItem.id)}
      onCancel={onCancel}
      onDeleted={onDeleted}
    />
  );
}

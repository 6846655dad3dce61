import type { ReactElement } from 'react';
import { useI18n } from '../../i18n/I18nContext';
import type { Store } from '../../store/createStore';
import { Card } from '../../ui/Card';
import { Dialog } from '../../ui/Dialog';
import { Text } from '../../ui/Text';
import { useColors } from '../../ui/theme/theme';
import { useShowToast } from '../../ui/Toast';
import { useRunCommand } from './useRunCommand';

interface DeleteRecordDialogProps {
  title: string;
  message: string;
  /** The user's own text, which identifies the record. */
  recordText: string;
  successMessage: string;
  deleteRecord(store: Store): void;
  onCancel(): void;
  onDeleted?(): void;
}

/** Asks before running `deleteRecord`. If that throws, the dialog stays open. */
export function DeleteRecordDialog({
  recordText,
  successMessage,
  deleteRecord,
  onDeleted,
  ...dialogProps
}: DeleteRecordDialogProps): ReactElement {
  const { t } = useI18n();
  const colors = useColors();
  const runCommand = useRunCommand();
  const showToast = useShowToast();

  function confirmDeletion(store: Store): void {
    deleteRecord(store);
    showToast({ type: 'success', message: successMessage });
    onDeleted?.();
  }

  return (
    <Dialog
      {...dialogProps}
      confirmLabel={t('common.delete')}
      isDestructive
      onConfirm={() => runCommand(confirmDeletion)}
    >
      <Card backgroundColor={colors.background}>
        <Text variant="quote">{recordText}</Text>
      </Card>
    </Dialog>
  );
}

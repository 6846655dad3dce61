import type { ReactElement } from 'react';
import type { Backup } from '../../domain/backup/backupFormat';
import { getLocalDate } from '../../domain/clock';
import { useI18n } from '../../i18n/I18nContext';
import { useAppState, useServices } from '../../store/hooks';
import { Dialog } from '../../ui/Dialog';
import { RecordCountTable } from './RecordCountTable';

interface ConfirmImportDialogProps {
  backup: Backup;
  onConfirm(): void;
  onCancel(): void;
}

export function ConfirmImportDialog({
  backup,
  onConfirm,
  onCancel,
}: ConfirmImportDialogProps): ReactElement {
  const { t, formatDate } = useI18n();
  const { clock } = useServices();
  const isFirstRun = useAppState((state) => !state.settings.disclaimerAccepted);
  const date = formatDate(getLocalDate(clock, Date.parse(backup.exportedAt)), 'fullDate');
  const messageKey = isFirstRun ? 'backup.import.firstRunMessage' : 'backup.import.confirmMessage';
  return (
    <Dialog
      title={t('backup.import.confirmTitle')}
      message={t(messageKey, { date })}
      confirmLabel={t(isFirstRun ? 'backup.import.firstRunConfirm' : 'backup.import.confirm')}
      isDestructive={!isFirstRun}
      onConfirm={onConfirm}
      onCancel={onCancel}
    >
      <RecordCountTable backupData={backup.data} />
    </Dialog>
  );
}

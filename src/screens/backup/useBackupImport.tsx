import { useState, type ReactElement } from 'react';
import type { Backup } from '../../domain/backup/backupFormat';
import { useI18n } from '../../i18n/I18nContext';
import { importBackup, pickBackup, type PickBackupResult } from '../../store/commands/backup';
import { useShowToast } from '../../ui/Toast';
import { useBusyCommand } from '../common/useBusyCommand';
import { ConfirmImportDialog } from './ConfirmImportDialog';
import { RefusedFileDialog } from './RefusedFileDialog';

interface BackupImport {
  isBusy: boolean;
  /** The confirmation or the refusal of the picked file. Render it beside the control. */
  importDialog: ReactElement | null;
  startImport(): void;
}

export function useBackupImport(): BackupImport {
  const { t } = useI18n();
  const showToast = useShowToast();
  const { isBusy, runBusyCommand } = useBusyCommand();
  const [pickResult, setPickResult] = useState<PickBackupResult | null>(null);

  function startImport(): void {
    void runBusyCommand(
      async (store) => setPickResult(await pickBackup(store)),
      t('backup.import.readFailed'),
    );
  }

  function closeDialog(): void {
    setPickResult(null);
  }

  function confirmImport(backup: Backup): void {
    closeDialog();
    void runBusyCommand((store) => {
      importBackup(store, backup);
      showToast({ type: 'success', message: t('backup.import.imported') });
    }, t('backup.import.failed'));
  }

  function renderDialog(): ReactElement | null {
    if (!pickResult || pickResult.status === 'cancelled') return null;
    if (pickResult.status !== 'valid') {
      return <RefusedFileDialog failure={pickResult} onClose={closeDialog} />;
    }
    return (
      <ConfirmImportDialog
        backup={pickResult.backup}
        onConfirm={() => confirmImport(pickResult.backup)}
        onCancel={closeDialog}
      />
    );
  }

  return { isBusy, importDialog: renderDialog(), startImport };
}

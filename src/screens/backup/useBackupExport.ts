import type { CalendarDate } from '../../domain/calendar';
import { getLocalDate } from '../../domain/clock';
import { useI18n } from '../../i18n/I18nContext';
import { exportBackup } from '../../store/commands/backup';
import { useAppState, useServices } from '../../store/hooks';
import { useShowToast } from '../../ui/Toast';
import { useBusyCommand } from '../common/useBusyCommand';

interface BackupExport {
  lastBackupDate: CalendarDate | null;
  isBusy: boolean;
  startExport(): void;
}

export function useBackupExport(): BackupExport {
  const { t } = useI18n();
  const { clock } = useServices();
  const showToast = useShowToast();
  const lastBackupAt = useAppState((state) => state.settings.lastBackupAt);
  const { isBusy, runBusyCommand } = useBusyCommand();
  return {
    lastBackupDate: lastBackupAt && getLocalDate(clock, Date.parse(lastBackupAt)),
    isBusy,
    startExport: () =>
      runBusyCommand(async (store) => {
        const { status } = await exportBackup(store);
        if (status === 'saved') showToast({ type: 'success', message: t('backup.export.saved') });
      }, t('backup.export.failed')),
  };
}

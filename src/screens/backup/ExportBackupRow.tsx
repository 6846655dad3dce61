import Upload from 'lucide-react-native/icons/upload';
import { useState, type ReactElement } from 'react';
import { useI18n } from '../../i18n/I18nContext';
import { useAppState } from '../../store/hooks';
import { Dialog } from '../../ui/Dialog';
import { ListRow } from '../../ui/ListRow';
import { useBackupExport } from './useBackupExport';

export function ExportBackupRow(): ReactElement {
  const { t, formatPastDate } = useI18n();
  const today = useAppState((state) => state.today);
  const { lastBackupDate, isBusy, startExport } = useBackupExport();
  const [isNoticeOpen, setIsNoticeOpen] = useState(false);

  const lastBackupText = lastBackupDate
    ? t('backup.export.lastSaved', { date: formatPastDate(lastBackupDate, today) })
    : t('backup.export.neverSaved');

  function confirmExport(): void {
    setIsNoticeOpen(false);
    startExport();
  }

  return (
    <>
      <ListRow
        icon={Upload}
        title={t('backup.export.title')}
        description={isBusy ? t('backup.export.busy') : lastBackupText}
        isBusy={isBusy}
        onPress={() => setIsNoticeOpen(true)}
      />
      {isNoticeOpen && (
        <Dialog
          title={t('backup.export.noticeTitle')}
          message={t('backup.export.noticeMessage')}
          confirmLabel={t('backup.export.confirm')}
          onConfirm={confirmExport}
          onCancel={() => setIsNoticeOpen(false)}
        />
      )}
    </>
  );
}

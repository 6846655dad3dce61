import Upload from 'lucide-react-native/icons/upload';
import { useCallback, type ReactElement } from 'react';
import { hasMissionsAfter } from '../../database/userData';
import { BACKUP_OFFER_DAY_COUNT } from '../../domain/backup/backupFormat';
import { useI18n } from '../../i18n/I18nContext';
import { useQuery } from '../../store/hooks';
import { ListRow } from '../../ui/ListRow';
import { useBackupExport } from './useBackupExport';

/** A one-tap export, shown while enough days of records are in no backup. */
export function BackupOfferRow(): ReactElement | null {
  const { t } = useI18n();
  const { lastBackupDate, isBusy, startExport } = useBackupExport();
  const isBackupDue = useQuery(
    useCallback(
      (database) => hasMissionsAfter(database, lastBackupDate, BACKUP_OFFER_DAY_COUNT),
      [lastBackupDate],
    ),
  );
  if (!isBackupDue) return null;

  return (
    <ListRow
      icon={Upload}
      title={t('backup.offer.title')}
      description={t('backup.offer.description')}
      isBusy={isBusy}
      onPress={startExport}
    />
  );
}

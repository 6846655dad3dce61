import Download from 'lucide-react-native/icons/download';
import type { ReactElement } from 'react';
import { useI18n } from '../../i18n/I18nContext';
import { ListRow } from '../../ui/ListRow';
import { useBackupImport } from './useBackupImport';

export function ImportBackupRow(): ReactElement {
  const { t } = useI18n();
  const { isBusy, importDialog, startImport } = useBackupImport();
  return (
    <>
      <ListRow
        icon={Download}
        title={t('backup.import.title')}
        description={isBusy ? t('backup.import.busy') : undefined}
        isBusy={isBusy}
        onPress={startImport}
      />
      {importDialog}
    </>
  );
}

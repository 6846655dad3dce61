import Download from 'lucide-react-native/icons/download';
import type { ReactElement } from 'react';
import { useI18n } from '../../i18n/I18nContext';
import { Button } from '../../ui/Button';
import { useBackupImport } from './useBackupImport';

export function ImportBackupButton(): ReactElement {
  const { t } = useI18n();
  const { isBusy, importDialog, startImport } = useBackupImport();
  return (
    <>
      <Button
        label={t('backup.import.title')}
        variant="text"
        icon={Download}
        isBusy={isBusy}
        onPress={startImport}
      />
      {importDialog}
    </>
  );
}

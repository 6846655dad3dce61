import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { MAX_BACKUP_MEGABYTE_COUNT } from '../../domain/backup/backupFormat';
import type { ParseFailure } from '../../domain/backup/parseBackup';
import { useI18n } from '../../i18n/I18nContext';
import { Dialog } from '../../ui/Dialog';
import { IconList } from '../../ui/IconList';
import { Text } from '../../ui/Text';

interface RefusedFileDialogProps {
  failure: ParseFailure | { status: 'tooLarge' };
  onClose(): void;
}

export function RefusedFileDialog({ failure, onClose }: RefusedFileDialogProps): ReactElement {
  const { t } = useI18n();
  const field = failure.status === 'invalidRecord' ? failure.location.field : null;

  function describeFailure(): string {
    switch (failure.status) {
      case 'tooLarge':
        return t('backup.refused.tooLarge', { megabytes: MAX_BACKUP_MEGABYTE_COUNT });
      case 'invalidRecord': {
        const { collection, index } = failure.location;
        return t(`backup.refused.invalidRecord.${collection}`, { position: index + 1 });
      }
      default:
        return t(`backup.refused.${failure.status}`);
    }
  }

  return (
    <Dialog
      title={t('backup.refused.title')}
      message={describeFailure()}
      confirmLabel={t('common.confirm')}
      onConfirm={onClose}
    >
      {field !== null && (
        <Text variant="caption" isSecondary>
          {t('backup.refused.invalidField', { field })}
        </Text>
      )}
      <IconList
        items={[{ icon: ShieldCheck, tint: 'care', text: t('backup.refused.unchanged') }]}
      />
    </Dialog>
  );
}

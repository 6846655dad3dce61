import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useState, type ReactElement } from 'react';
import { useI18n } from '../../i18n/I18nContext';
import {
  requestHeadsUpPermission,
  restorePro,
  type RestoreStatus,
} from '../../store/commands/billing';
import { ListRow } from '../../ui/ListRow';
import { useShowToast } from '../../ui/Toast';
import { useBusyCommand } from '../common/useBusyCommand';
import { BillingFailureDialog } from './BillingFailureDialog';

type RestoreFailure = Exclude<RestoreStatus, 'granted' | 'cancelled'>;

export function RestoreRow(): ReactElement {
  const { t } = useI18n();
  const showToast = useShowToast();
  const { isBusy, runBusyCommand } = useBusyCommand();
  const [failure, setFailure] = useState<RestoreFailure | null>(null);

  function startRestore(): Promise<void> {
    setFailure(null);
    return runBusyCommand(async (store) => {
      const status = await restorePro(store);
      if (status === 'granted') {
        showToast({ type: 'success', message: t('settings.pro.restored') });
        await requestHeadsUpPermission(store);
      } else if (status !== 'cancelled') {
        setFailure(status);
      }
    });
  }

  return (
    <>
      <ListRow
        icon={RotateCcw}
        title={t('settings.pro.restore')}
        accessory="none"
        isBusy={isBusy}
        onPress={startRestore}
      />
      {failure && (
        <BillingFailureDialog
          status={failure}
          onRetry={startRestore}
          onDismiss={() => setFailure(null)}
        />
      )}
    </>
  );
}

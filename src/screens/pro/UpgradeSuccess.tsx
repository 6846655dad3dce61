import { useEffect, type ReactElement } from 'react';
import { useI18n } from '../../i18n/I18nContext';
import { requestHeadsUpPermission } from '../../store/commands/billing';
import { useStore } from '../../store/hooks';
import { Button } from '../../ui/Button';
import { useAnnouncement } from '../../ui/useAnnouncement';
import { BenefitList } from './BenefitList';
import { ProLayout } from './ProLayout';

export function UpgradeSuccess({ onContinue }: { onContinue(): void }): ReactElement {
  const { t } = useI18n();
  const store = useStore();
  const title = t('pro.success.title');
  useAnnouncement(title);

  useEffect(() => {
    store.services.playHaptic();
    void requestHeadsUpPermission(store);
  }, [store]);

  return (
    <ProLayout
      title={title}
      message={t('pro.success.message')}
      footer={<Button label={t('common.continue')} onPress={onContinue} />}
    >
      <BenefitList />
    </ProLayout>
  );
}

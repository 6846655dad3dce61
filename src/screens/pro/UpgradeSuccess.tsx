import { useEffect, type ReactElement } from 'react';
import { useI18n } from '../../i18n/I18nContext';
import { requestHeadsUpPermission } from '../../store/commands/billing';
import { useStore } from '../../store/hooks';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { IllustratedMessage } from '../../ui/IllustratedMessage';
import { Screen } from '../../ui/Screen';
import { useAnnouncement } from '../../ui/useAnnouncement';
import { BenefitList } from './BenefitList';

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
    <Screen footer={<Button label={t('common.continue')} onPress={onContinue} />}>
      <IllustratedMessage
        illustration="appreciate"
        size="large"
        title={title}
        message={t('pro.success.message')}
      >
        <Card>
          <BenefitList />
        </Card>
      </IllustratedMessage>
    </Screen>
  );
}

import type { ReactElement } from 'react';
import { useI18n } from '../../i18n/I18nContext';
import { useRootNavigation } from '../../navigation/routes';
import { Button } from '../../ui/Button';
import { IllustratedMessage } from '../../ui/IllustratedMessage';
import { Screen } from '../../ui/Screen';
import { useAnnouncement } from '../../ui/useAnnouncement';

export function PurchasePending(): ReactElement {
  const { t } = useI18n();
  const navigation = useRootNavigation();
  const title = t('pro.pending.title');
  useAnnouncement(title);
  return (
    <Screen footer={<Button label={t('common.close')} onPress={navigation.goBack} />}>
      <IllustratedMessage
        illustration="listen"
        size="large"
        title={title}
        message={t('pro.pending.message')}
      />
    </Screen>
  );
}

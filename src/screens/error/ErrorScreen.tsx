import type { ReactElement } from 'react';
import { useI18n } from '../../i18n/I18nContext';
import { Button } from '../../ui/Button';
import { IllustratedMessage } from '../../ui/IllustratedMessage';
import { Screen } from '../../ui/Screen';
import { useAnnouncement } from '../../ui/useAnnouncement';

/** Shown after a failed launch or render. It uses nothing from the store. */
export function ErrorScreen({ onRetry }: { onRetry(): void }): ReactElement {
  const { t } = useI18n();
  useAnnouncement(t('common.error.title'));
  return (
    <Screen footer={<Button label={t('common.retry')} onPress={onRetry} />}>
      <IllustratedMessage
        illustration="repair"
        title={t('common.error.title')}
        message={t('common.error.message')}
      />
    </Screen>
  );
}

import Info from 'lucide-react-native/icons/info';
import Phone from 'lucide-react-native/icons/phone';
import ShieldAlert from 'lucide-react-native/icons/shield-exclamation-point';
import type { ReactElement } from 'react';
import { useI18n } from '../../i18n/I18nContext';
import { Card } from '../../ui/Card';
import { IconList } from '../../ui/IconList';
import { IllustratedMessage } from '../../ui/IllustratedMessage';

export function DisclaimerContent({ title }: { title: string }): ReactElement {
  const { t } = useI18n();
  return (
    <IllustratedMessage illustration="repair" title={title}>
      <Card>
        <IconList
          items={[
            { icon: Info, tint: 'repair', text: t('onboarding.disclaimer.scope') },
            { icon: ShieldAlert, tint: 'reconnect', text: t('onboarding.disclaimer.safety') },
            { icon: Phone, tint: 'listen', text: t('onboarding.disclaimer.emergency') },
          ]}
        />
      </Card>
    </IllustratedMessage>
  );
}

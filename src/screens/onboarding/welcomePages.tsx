import CloudOff from 'lucide-react-native/icons/cloud-off';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Hand from 'lucide-react-native/icons/hand';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Scale from 'lucide-react-native/icons/scale';
import Upload from 'lucide-react-native/icons/upload';
import type { ReactElement } from 'react';
import { useI18n } from '../../i18n/I18nContext';
import { IconList } from '../../ui/IconList';
import { IllustratedMessage } from '../../ui/IllustratedMessage';
import { ImportBackupButton } from '../backup/ImportBackupButton';

function PurposePage(): ReactElement {
  const { t } = useI18n();
  return (
    <IllustratedMessage
      size="large"
      illustration="reconnect"
      title={t('onboarding.purpose.title')}
      message={t('onboarding.purpose.message')}
    />
  );
}

function RespectPage(): ReactElement {
  const { t } = useI18n();
  return (
    <IllustratedMessage size="large" illustration="listen" title={t('onboarding.respect.title')}>
      <IconList
        items={[
          { icon: Scale, tint: 'listen', text: t('onboarding.respect.noScore') },
          { icon: Hand, tint: 'reconnect', text: t('onboarding.respect.boundaries') },
          { icon: MessageCircle, tint: 'appreciate', text: t('onboarding.respect.consent') },
        ]}
      />
    </IllustratedMessage>
  );
}

function PrivacyPage(): ReactElement {
  const { t } = useI18n();
  return (
    <IllustratedMessage size="large" illustration="care" title={t('onboarding.privacy.title')}>
      <IconList
        items={[
          { icon: EyeOff, tint: 'care', text: t('onboarding.privacy.noAccount') },
          { icon: CloudOff, tint: 'listen', text: t('onboarding.privacy.noCloud') },
          { icon: Upload, tint: 'repair', text: t('onboarding.privacy.backup') },
        ]}
      />
      <ImportBackupButton />
    </IllustratedMessage>
  );
}

export const WELCOME_PAGES = [PurposePage, RespectPage, PrivacyPage];

import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { useI18n } from '../../i18n/I18nContext';
import { useRootNavigation } from '../../navigation/routes';
import { useAppState } from '../../store/hooks';
import { ListGroup } from '../../ui/ListGroup';
import { ListRow } from '../../ui/ListRow';
import { Section } from '../../ui/Section';
import { RestoreRow } from '../pro/RestoreRow';

export function SubscriptionSection(): ReactElement {
  const { t } = useI18n();
  const navigation = useRootNavigation();
  const isPro = useAppState((state) => state.isPro);
  return (
    <Section title={t('settings.sections.subscription')}>
      <ListGroup>
        <ListRow
          icon={Sparkles}
          title={t('settings.pro.title')}
          valueText={t(isPro ? 'settings.pro.active' : 'settings.pro.free')}
          onPress={() => navigation.navigate('Pro', { reason: 'settings' })}
        />
        <RestoreRow />
      </ListGroup>
    </Section>
  );
}

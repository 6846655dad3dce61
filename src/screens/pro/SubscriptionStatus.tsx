import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import type { Entitlement } from '../../domain/schemas';
import { useI18n } from '../../i18n/I18nContext';
import { manageSubscription } from '../../store/commands/billing';
import { Button } from '../../ui/Button';
import { ListGroup } from '../../ui/ListGroup';
import { ListRow } from '../../ui/ListRow';
import { useRunCommand } from '../common/useRunCommand';
import { BenefitList } from './BenefitList';
import { ProLayout } from './ProLayout';

/** The Pro sheet of a user who already has Pro. */
export function SubscriptionStatus({ entitlement }: { entitlement: Entitlement }): ReactElement {
  const { productId, willRenew } = entitlement;
  const { t } = useI18n();
  const runCommand = useRunCommand();
  return (
    <ProLayout
      title={t('pro.active.title')}
      message={t('pro.active.message')}
      footer={
        <Button
          label={t('pro.active.manage')}
          onPress={() =>
            runCommand((store) => manageSubscription(store, productId), t('common.openFailed'))
          }
        />
      }
    >
      <ListGroup>
        <ListRow
          icon={Sparkles}
          title={t(`pro.plans.${productId}.current`)}
          description={t(willRenew ? 'pro.active.renews' : 'pro.active.ends')}
        />
      </ListGroup>
      <BenefitList />
    </ProLayout>
  );
}

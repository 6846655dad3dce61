import CloudOff from 'lucide-react-native/icons/cloud-off';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Hand from 'lucide-react-native/icons/hand';
import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { useI18n } from '../../i18n/I18nContext';
import { useRootNavigation, type ProReason } from '../../navigation/routes';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { ListGroup } from '../../ui/ListGroup';
import { ListRow } from '../../ui/ListRow';
import { useIsLargeText } from '../../ui/theme/theme';
import { BenefitList } from './BenefitList';
import { BillingFailureDialog } from './BillingFailureDialog';
import { PlanPicker, PlanPickerSkeleton } from './PlanPicker';
import { ProLayout } from './ProLayout';
import { PurchasePending } from './PurchasePending';
import { PurchaseTerms } from './PurchaseTerms';
import { useCheckout, type Checkout } from './useCheckout';

/** In a shorter window, at font scale 1, the terms scroll with the benefits. */
const MIN_HEIGHT_FOR_FIXED_TERMS = 760;

function Plans({ checkout }: { checkout: Checkout }): ReactElement {
  const { t } = useI18n();
  const { productsState } = checkout;
  if (productsState.status === 'loading') return <PlanPickerSkeleton />;
  if (productsState.status === 'loaded') {
    return (
      <PlanPicker
        products={productsState.products}
        selectedId={checkout.selectedId}
        isDisabled={checkout.attempt?.status === 'running'}
        onSelect={checkout.selectProduct}
      />
    );
  }
  return (
    <Banner
      icon={productsState.status === 'timedOut' ? Hourglass : CloudOff}
      type="warning"
      title={t(`pro.notices.${productsState.status}.title`)}
      message={t(`pro.notices.${productsState.status}.message`)}
      action={{ label: t('common.retry'), onPress: checkout.reloadProducts }}
    />
  );
}

/** The Pro sheet of a user without Pro. */
export function ProOffer({ reason }: { reason: ProReason }): ReactElement {
  const { t } = useI18n();
  const navigation = useRootNavigation();
  const { height, fontScale } = useWindowDimensions();
  const hasFooter = !useIsLargeText();
  const checkout = useCheckout();
  const { attempt, productsState, runAction } = checkout;
  if (attempt?.status === 'pending') return <PurchasePending />;

  const areTermsInFooter = hasFooter && height / fontScale >= MIN_HEIGHT_FOR_FIXED_TERMS;
  const runningAction = attempt?.status === 'running' ? attempt.action : null;
  const purchaseControls = (
    <>
      <Plans checkout={checkout} />
      <Button
        label={t('pro.subscribe')}
        isBusy={runningAction === 'purchase'}
        isDisabled={runningAction === 'restore' || productsState.status === 'loading'}
        onPress={() => runAction('purchase')}
      />
    </>
  );
  const terms = (
    <PurchaseTerms
      isRestoring={runningAction === 'restore'}
      isRestoreDisabled={runningAction === 'purchase'}
      onRestore={() => runAction('restore')}
    />
  );

  return (
    <ProLayout
      title={t('pro.title')}
      message={t(`pro.reasons.${reason}`)}
      footer={
        hasFooter && (
          <>
            {purchaseControls}
            {areTermsInFooter && terms}
          </>
        )
      }
    >
      {reason === 'careItems' && (
        <ListGroup>
          <ListRow
            icon={Hand}
            title={t('pro.topicsToAvoid.title')}
            description={t('pro.topicsToAvoid.description')}
            onPress={() => navigation.navigate('TopicsToAvoid')}
          />
        </ListGroup>
      )}
      <BenefitList />
      {!hasFooter && purchaseControls}
      {!areTermsInFooter && terms}
      {attempt && attempt.status !== 'running' && (
        <BillingFailureDialog
          status={attempt.status}
          onRetry={() => runAction(attempt.action)}
          onDismiss={checkout.dismissAttempt}
        />
      )}
    </ProLayout>
  );
}

import type { ReactElement } from 'react';
import { useI18n } from '../../i18n/I18nContext';
import type { PurchaseStatus, RestoreStatus } from '../../store/commands/billing';
import { Dialog } from '../../ui/Dialog';

interface BillingFailureDialogProps {
  status: Exclude<PurchaseStatus | RestoreStatus, 'granted' | 'cancelled' | 'pending'>;
  onRetry(): void;
  onDismiss(): void;
}

/** Explains why a purchase or a restore did not grant Pro. */
export function BillingFailureDialog({
  status,
  onRetry,
  onDismiss,
}: BillingFailureDialogProps): ReactElement {
  const { t } = useI18n();
  const texts = {
    title: t(`pro.notices.${status}.title`),
    message: t(`pro.notices.${status}.message`),
  };
  if (status === 'notFound') {
    return <Dialog {...texts} confirmLabel={t('common.confirm')} onConfirm={onDismiss} />;
  }
  return (
    <Dialog
      {...texts}
      confirmLabel={t('common.retry')}
      onConfirm={onRetry}
      cancelLabel={t('common.notNow')}
      onCancel={onDismiss}
    />
  );
}

import { useState, type ReactElement } from 'react';
import type { RouteProps } from '../../navigation/routes';
import { useAppState } from '../../store/hooks';
import { ProOffer } from './ProOffer';
import { SubscriptionStatus } from './SubscriptionStatus';
import { UpgradeSuccess } from './UpgradeSuccess';

export function ProScreen({ navigation, route }: RouteProps<'Pro'>): ReactElement {
  const { reason } = route.params;
  const activeEntitlement = useAppState((state) => (state.isPro ? state.entitlement : null));
  const [wasProOnOpen] = useState(activeEntitlement !== null);

  /** Except for an unopened Care Item form, the route below resumes the action on focus. */
  function resumeAction(): void {
    const isFormBelow = navigation.getState().routes.at(-2)?.name === 'CareItemForm';
    if (reason === 'careItems' && !isFormBelow) navigation.replace('CareItemForm');
    else navigation.goBack();
  }

  if (!activeEntitlement) return <ProOffer reason={reason} />;
  if (wasProOnOpen) return <SubscriptionStatus entitlement={activeEntitlement} />;
  return <UpgradeSuccess onContinue={resumeAction} />;
}

import type { ReactElement } from 'react';
import { useI18n } from '../../i18n/I18nContext';
import type { RouteProps } from '../../navigation/routes';
import { Screen } from '../../ui/Screen';
import { DisclaimerContent } from '../common/DisclaimerContent';
import { StackHeader } from '../common/headers';
import { LegalDocument } from './LegalDocument';

export function LegalScreen({ route }: RouteProps<'Legal'>): ReactElement {
  const { page } = route.params;
  const { t } = useI18n();
  return (
    <Screen header={<StackHeader title={t(`legal.${page}.title`)} />}>
      {page === 'disclaimer' ? (
        <DisclaimerContent title={t('legal.disclaimer.headline')} />
      ) : (
        <LegalDocument page={page} />
      )}
    </Screen>
  );
}

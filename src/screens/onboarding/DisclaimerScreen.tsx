import type { ReactElement } from 'react';
import { useI18n } from '../../i18n/I18nContext';
import type { RouteProps } from '../../navigation/routes';
import { Button } from '../../ui/Button';
import { Screen } from '../../ui/Screen';
import { DisclaimerContent } from '../common/DisclaimerContent';
import { StackHeader } from '../common/headers';

export function DisclaimerScreen({ navigation }: RouteProps<'Disclaimer'>): ReactElement {
  const { t } = useI18n();
  return (
    <Screen
      header={<StackHeader />}
      footer={
        <Button
          label={t('onboarding.disclaimer.accept')}
          onPress={() => navigation.navigate('ReminderSetup')}
        />
      }
    >
      <DisclaimerContent title={t('onboarding.disclaimer.title')} />
    </Screen>
  );
}

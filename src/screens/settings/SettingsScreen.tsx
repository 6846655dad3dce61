import type { ReactElement } from 'react';
import { version } from '../../../app.json';
import { useI18n } from '../../i18n/I18nContext';
import type { RouteProps } from '../../navigation/routes';
import { Button } from '../../ui/Button';
import { ListGroup } from '../../ui/ListGroup';
import { Screen } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { ExportBackupRow } from '../backup/ExportBackupRow';
import { ImportBackupRow } from '../backup/ImportBackupRow';
import { AppLockRow } from '../lock/AppLockRow';
import { StackHeader } from '../common/headers';
import { AppSection } from './AppSection';
import { ReminderSection } from './ReminderSection';
import { SubscriptionSection } from './SubscriptionSection';
import { SuggestionsSection } from './SuggestionsSection';

export function SettingsScreen({ navigation }: RouteProps<'Settings'>): ReactElement {
  const { t } = useI18n();
  return (
    <Screen header={<StackHeader title={t('common.settings')} />}>
      <ReminderSection />
      <SuggestionsSection />
      <Section title={t('settings.sections.data')}>
        <ListGroup>
          <AppLockRow />
          <ExportBackupRow />
          <ImportBackupRow />
        </ListGroup>
      </Section>
      <SubscriptionSection />
      <AppSection />
      <Button
        label={t('settings.deleteData.title')}
        variant="destructiveText"
        onPress={() => navigation.navigate('DeleteData')}
      />
      <Text variant="caption" align="center" isSecondary>
        {t('settings.version', { version })}
      </Text>
    </Screen>
  );
}

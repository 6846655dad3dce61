import Bell from 'lucide-react-native/icons/bell';
import { useState, type ReactElement } from 'react';
import { useI18n } from '../../i18n/I18nContext';
import { updateReminderSettings } from '../../store/commands/settings';
import { useAppState } from '../../store/hooks';
import { Button } from '../../ui/Button';
import { IllustratedMessage } from '../../ui/IllustratedMessage';
import { ListGroup } from '../../ui/ListGroup';
import { Screen } from '../../ui/Screen';
import { StackHeader } from '../common/headers';
import { ReminderTimeRow } from '../common/ReminderTimeRow';
import { useRunCommand } from '../common/useRunCommand';

export function ReminderSetupScreen(): ReactElement {
  const { t } = useI18n();
  const runCommand = useRunCommand();
  const defaultTime = useAppState((state) => state.settings.reminderTime);
  const [reminderTime, setReminderTime] = useState(defaultTime);

  function finishOnboarding({ reminderOn }: { reminderOn: boolean }): Promise<void> {
    return runCommand((store) =>
      updateReminderSettings(store, { disclaimerAccepted: true, reminderOn, reminderTime }),
    );
  }

  return (
    <Screen
      header={<StackHeader />}
      footer={
        <>
          <Button
            label={t('onboarding.reminder.accept')}
            icon={Bell}
            onPress={() => finishOnboarding({ reminderOn: true })}
          />
          <Button
            label={t('common.notNow')}
            variant="text"
            onPress={() => finishOnboarding({ reminderOn: false })}
          />
        </>
      }
    >
      <IllustratedMessage
        illustration="appreciate"
        title={t('onboarding.reminder.title')}
        message={t('onboarding.reminder.message')}
      >
        <ListGroup>
          <ReminderTimeRow time={reminderTime} onChange={setReminderTime} />
        </ListGroup>
      </IllustratedMessage>
    </Screen>
  );
}

import Bell from 'lucide-react-native/icons/bell';
import type { ReactElement } from 'react';
import type { TimeOfDay } from '../../domain/calendar';
import { useI18n } from '../../i18n/I18nContext';
import { updateReminderSettings, updateSettings } from '../../store/commands/settings';
import { useAppState } from '../../store/hooks';
import { ListGroup } from '../../ui/ListGroup';
import { SwitchRow } from '../../ui/ListRow';
import { Section } from '../../ui/Section';
import { PermissionBanner } from '../common/PermissionBanner';
import { ReminderTimeRow } from '../common/ReminderTimeRow';
import { useRunCommand } from '../common/useRunCommand';

export function ReminderSection(): ReactElement {
  const { t } = useI18n();
  const runCommand = useRunCommand();
  const settings = useAppState((state) => state.settings);

  function setReminderOn(reminderOn: boolean): Promise<void> {
    return runCommand((store) => updateReminderSettings(store, { reminderOn }));
  }

  function setReminderTime(reminderTime: TimeOfDay): Promise<void> {
    return runCommand((store) => updateSettings(store, { reminderTime }));
  }

  return (
    <Section title={t('settings.sections.reminder')}>
      <ListGroup>
        <SwitchRow
          icon={Bell}
          title={t('settings.reminder.title')}
          description={t('settings.reminder.description')}
          isOn={settings.reminderOn}
          onChange={setReminderOn}
        />
        {settings.reminderOn && (
          <ReminderTimeRow time={settings.reminderTime} onChange={setReminderTime} />
        )}
      </ListGroup>
      <PermissionBanner />
    </Section>
  );
}

import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactElement } from 'react';
import { useI18n } from '../../i18n/I18nContext';
import type { AppState } from '../../store/AppState';
import { useAppState } from '../../store/hooks';
import { selectUsesNotifications } from '../../store/selectors';
import { Banner } from '../../ui/Banner';
import { useRunCommand } from './useRunCommand';

function selectIsPermissionMissing(state: AppState): boolean {
  return state.hasNotificationPermission === false && selectUsesNotifications(state);
}

/** Appears while a reminder or heads-up is on but the system does not permit notifications. */
export function PermissionBanner(): ReactElement | null {
  const { t } = useI18n();
  const runCommand = useRunCommand();
  const isPermissionMissing = useAppState(selectIsPermissionMissing);
  if (!isPermissionMissing) return null;

  return (
    <Banner
      icon={BellOff}
      type="warning"
      message={t('notifications.denied.message')}
      action={{
        label: t('notifications.denied.action'),
        onPress: () =>
          runCommand(
            ({ services }) => services.notifications.openSystemSettings(),
            t('common.openFailed'),
          ),
      }}
    />
  );
}

import LockOpen from 'lucide-react-native/icons/lock-open';
import { useEffect, type ReactElement } from 'react';
import { BackHandler, Keyboard, Platform } from 'react-native';
import { useI18n } from '../../i18n/I18nContext';
import { useRootNavigation } from '../../navigation/routes';
import { unlockApp } from '../../store/commands/appLock';
import { Button } from '../../ui/Button';
import { IllustratedMessage } from '../../ui/IllustratedMessage';
import { Screen } from '../../ui/Screen';
import { useRunCommand } from '../common/useRunCommand';

/** Keeps Android's back press from the navigator. */
function useInterceptBackPress(): void {
  const navigation = useRootNavigation();
  useEffect(() => {
    if (Platform.OS !== 'android') return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      // Exiting can destroy the activity, and with it any form that is open above the tabs.
      if (!navigation.canGoBack()) BackHandler.exitApp();
      return true;
    });
    return () => subscription.remove();
  }, [navigation]);
}

export function LockScreen(): ReactElement {
  const { t } = useI18n();
  const runCommand = useRunCommand();
  useInterceptBackPress();
  useEffect(() => Keyboard.dismiss(), []);

  return (
    <Screen
      footer={
        <Button
          label={t('settings.lock.unlock')}
          icon={LockOpen}
          onPress={() => runCommand(unlockApp)}
        />
      }
    >
      <IllustratedMessage
        size="large"
        illustration="listen"
        title={t('settings.lock.lockedTitle')}
        message={t('settings.lock.lockedMessage')}
      />
    </Screen>
  );
}

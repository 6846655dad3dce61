import Lock from 'lucide-react-native/icons/lock';
import { useState, type ReactElement } from 'react';
import { useI18n } from '../../i18n/I18nContext';
import { setAppLock } from '../../store/commands/appLock';
import { useAppState } from '../../store/hooks';
import { Dialog } from '../../ui/Dialog';
import { SwitchRow } from '../../ui/ListRow';
import { useRunCommand } from '../common/useRunCommand';

export function AppLockRow(): ReactElement {
  const { t } = useI18n();
  const runCommand = useRunCommand();
  const appLockOn = useAppState((state) => state.deviceSettings.appLockOn);
  const [isPasscodeNoticeOpen, setIsPasscodeNoticeOpen] = useState(false);

  function changeAppLock(isOn: boolean): Promise<void> {
    return runCommand(async (store) => {
      const { status } = await setAppLock(store, isOn);
      setIsPasscodeNoticeOpen(status === 'noPasscode');
    }, t('settings.lock.changeFailed'));
  }

  return (
    <>
      <SwitchRow
        icon={Lock}
        title={t('settings.lock.title')}
        description={t('settings.lock.description')}
        isOn={appLockOn}
        onChange={changeAppLock}
      />
      {isPasscodeNoticeOpen && (
        <Dialog
          title={t('settings.lock.noPasscode.title')}
          message={t('settings.lock.noPasscode.message')}
          confirmLabel={t('common.confirm')}
          onConfirm={() => setIsPasscodeNoticeOpen(false)}
        />
      )}
    </>
  );
}

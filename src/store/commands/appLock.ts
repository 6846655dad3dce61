import { deviceSettingsTable } from '../../database/deviceSettings';
import type { AuthenticationResult } from '../../services/DeviceAuthentication';
import { commitChanges } from '../commitChanges';
import type { Store } from '../createStore';
import { runOnForeground } from '../subscribers/runOnForeground';

/** How long a result that arrived in the background stays valid. */
const RESULT_EXPIRY_MS = 5000;

function waitForForeground(store: Store): Promise<void> {
  if (store.services.appLifecycle.isForeground()) return Promise.resolve();
  return new Promise((resolve) => {
    const unsubscribe = runOnForeground(store, () => {
      unsubscribe();
      resolve();
    });
  });
}

/** Shows the system's prompt. While one is in progress, a further call is denied without a prompt. */
async function authenticateUser(store: Store, reason: string): Promise<AuthenticationResult> {
  const { clock, deviceAuthentication } = store.services;
  if (store.getState().isAuthenticating) return 'denied';
  store.setState({ isAuthenticating: true });
  try {
    const result = await deviceAuthentication.authenticate(reason);
    const expiryEpochMs = clock.getEpochMs() + RESULT_EXPIRY_MS;
    // Android's passcode screen reports its result just before the app resumes. If the app resumes
    // much later, someone else may be holding the phone.
    await waitForForeground(store);
    return clock.getEpochMs() <= expiryEpochMs ? result : 'denied';
  } finally {
    store.setState({ isAuthenticating: false });
  }
}

/** A device without a passcode unlocks at once, so that nobody is locked out. Never rejects. */
export async function unlockApp(store: Store): Promise<void> {
  try {
    const reason = store.getState().i18n.t('settings.lock.reasons.unlock');
    const result = await authenticateUser(store, reason);
    if (result !== 'denied') store.setState({ isLocked: false });
  } catch (error) {
    store.services.logError(error);
  }
}

/** Authenticates first. On a device without a passcode, the lock can only be turned off. */
export async function setAppLock(
  store: Store,
  appLockOn: boolean,
): Promise<{ status: 'changed' | 'denied' | 'noPasscode' }> {
  const { t } = store.getState().i18n;
  const reason = t(appLockOn ? 'settings.lock.reasons.turnOn' : 'settings.lock.reasons.turnOff');
  const result = await authenticateUser(store, reason);
  if (result === 'denied') return { status: 'denied' };
  if (result === 'unavailable' && appLockOn) return { status: 'noPasscode' };

  commitChanges(store, (state) => {
    const deviceSettings = { ...state.deviceSettings, appLockOn };
    deviceSettingsTable.upsertRow(store.database, deviceSettings);
    // Android's passcode screen sends the app to the background, which may have locked it.
    return { deviceSettings, isLocked: false };
  });
  return { status: 'changed' };
}

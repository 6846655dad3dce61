import { setImmediate as flushPromises } from 'node:timers/promises';
import { createTestStore } from '../../../test/support/createTestStore';
import { setAppLock, unlockApp } from '../commands/appLock';
import { watchAppLock } from './watchAppLock';

/** Starts the watcher. Each system prompt stays open until `resolvePrompt` is called. */
async function startWatcher({ appLockOn = true, isForeground = true } = {}) {
  const store = await createTestStore({ appLockOn });
  const { appLifecycle, deviceAuthentication } = store.services;
  let resolveAuthentication;
  deviceAuthentication.authenticate.mockImplementation(
    () => new Promise((resolve) => (resolveAuthentication = resolve)),
  );
  appLifecycle.setForeground(isForeground);
  watchAppLock(store);
  return {
    store,
    authenticate: deviceAuthentication.authenticate,
    setForeground(value) {
      appLifecycle.setForeground(value);
      return flushPromises();
    },
    resolvePrompt(result) {
      resolveAuthentication(result);
      return flushPromises();
    },
  };
}

async function startUnlockedWatcher() {
  const watcher = await startWatcher();
  await watcher.resolvePrompt('authenticated');
  watcher.authenticate.mockClear();
  return watcher;
}

test.each([
  ['authenticated', false],
  ['denied', true],
  ['unavailable', false],
])('sets isLocked after the launch prompt’s result %s to %s', async (result, isLocked) => {
  const { resolvePrompt, store } = await startWatcher();

  await resolvePrompt(result);

  expect(store.getState().isLocked).toBe(isLocked);
});

test('defers the launch prompt until the app is in the foreground', async () => {
  const { authenticate, setForeground } = await startWatcher({ isForeground: false });
  expect(authenticate).not.toHaveBeenCalled();

  await setForeground(true);

  expect(authenticate).toHaveBeenCalledTimes(1);
});

test('locks on entering the background', async () => {
  const { setForeground, store } = await startUnlockedWatcher();

  await setForeground(false);

  expect(store.getState().isLocked).toBe(true);
});

test('does not lock while the setting is off', async () => {
  const { setForeground, store } = await startWatcher({ appLockOn: false });

  await setForeground(false);

  expect(store.getState().isLocked).toBe(false);
});

test('prompts once on resuming', async () => {
  const { authenticate, setForeground } = await startUnlockedWatcher();

  await setForeground(false);
  await setForeground(true);

  expect(authenticate).toHaveBeenCalledTimes(1);
});

test('does not prompt on resuming after a cancelled prompt', async () => {
  const { authenticate, resolvePrompt, setForeground } = await startWatcher();
  await resolvePrompt('denied');

  await setForeground(false);
  await setForeground(true);

  expect(authenticate).toHaveBeenCalledTimes(1);
});

test('starts no second prompt while one is open', async () => {
  const { authenticate, store } = await startWatcher();

  await unlockApp(store);

  expect(authenticate).toHaveBeenCalledTimes(1);
});

test('stays locked and can prompt again after authentication throws', async () => {
  const { authenticate, resolvePrompt, store } = await startWatcher();
  await resolvePrompt('denied');
  authenticate.mockRejectedValueOnce(new Error('No activity'));

  await unlockApp(store);

  expect(store.getState()).toMatchObject({ isLocked: true, isAuthenticating: false });
});

test('ignores a success after which the app stayed in the background', async () => {
  const { resolvePrompt, setForeground, store } = await startWatcher();
  await setForeground(false);
  await resolvePrompt('authenticated');

  store.services.clock.setTime('2027-01-09T09:01:00Z');
  await setForeground(true);

  expect(store.getState().isLocked).toBe(true);
});

describe.each(['before', 'after'])('a passcode screen that reports %s the resume', (order) => {
  async function completePasscodeScreen({ resolvePrompt, setForeground }, result) {
    await setForeground(false);
    if (order === 'before') await resolvePrompt(result);
    await setForeground(true);
    if (order === 'after') await resolvePrompt(result);
  }

  test.each([
    ['authenticated', false],
    ['denied', true],
  ])('does not prompt again after the result %s', async (result, isLocked) => {
    const watcher = await startWatcher();

    await completePasscodeScreen(watcher, result);

    expect(watcher.store.getState().isLocked).toBe(isLocked);
    expect(watcher.authenticate).toHaveBeenCalledTimes(1);
  });

  test('turns the lock off with one prompt', async () => {
    const watcher = await startUnlockedWatcher();

    void setAppLock(watcher.store, false);
    await completePasscodeScreen(watcher, 'authenticated');

    expect(watcher.store.getState()).toMatchObject({
      isLocked: false,
      deviceSettings: { appLockOn: false },
    });
    expect(watcher.authenticate).toHaveBeenCalledTimes(1);
  });

  test('turns the lock on without locking', async () => {
    const watcher = await startWatcher({ appLockOn: false });

    void setAppLock(watcher.store, true);
    await completePasscodeScreen(watcher, 'authenticated');

    expect(watcher.store.getState()).toMatchObject({
      isLocked: false,
      deviceSettings: { appLockOn: true },
    });
  });
});

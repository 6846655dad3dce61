import type { Unsubscribe } from '../../services/Unsubscribe';
import { unlockApp } from '../commands/appLock';
import type { Store } from '../createStore';

/**
 * Locks the app when it enters the background. Each locking prompts at most once by itself: Android's
 * passcode screen also sends the app to the background, so prompting on every resume would loop.
 */
export function watchAppLock(store: Store): Unsubscribe {
  const { appLifecycle } = store.services;
  let isPromptDue = store.getState().isLocked;

  function lockApp(): void {
    const { deviceSettings, isLocked } = store.getState();
    if (!deviceSettings.appLockOn || isLocked) return;
    isPromptDue = true;
    store.setState({ isLocked: true });
  }

  function showDuePrompt(): void {
    if (!isPromptDue) return;
    isPromptDue = false;
    void unlockApp(store);
  }

  if (appLifecycle.isForeground()) showDuePrompt();
  return appLifecycle.onForegroundChange((isForeground) => {
    if (isForeground) showDuePrompt();
    else lockApp();
  });
}

import type { Unsubscribe } from '../../services/Unsubscribe';
import type { AppState } from '../AppState';
import type { Store } from '../createStore';

/**
 * Keeps something outside the app equal to `deriveOutput(state)`.
 *
 * The work runs in a later task than the state change, so it never delays a tap's frame. Calls of
 * `applyOutput` never overlap. An unchanged output is skipped, except after a resume, because the
 * system may have dropped it. A failure is logged and retried with the next change.
 */
export function syncOutput<Output>(
  store: Store,
  deriveOutput: (state: AppState) => Output,
  applyOutput: (output: Output) => Promise<void>,
): Unsubscribe {
  const { appLifecycle, logError } = store.services;
  let appliedJson: string | undefined;
  let queue = Promise.resolve();
  let timer: ReturnType<typeof setTimeout> | undefined;

  async function applyLatestOutput(): Promise<void> {
    const output = deriveOutput(store.getState());
    const json = JSON.stringify(output);
    if (json === appliedJson) return;
    appliedJson = undefined;
    await applyOutput(output);
    appliedJson = json;
  }

  function enqueueUpdate(): void {
    queue = queue.then(applyLatestOutput).catch(logError);
  }

  function scheduleUpdate(): void {
    clearTimeout(timer);
    // Timers do not fire in the background.
    if (appLifecycle.isForeground()) timer = setTimeout(enqueueUpdate, 0);
    else enqueueUpdate();
  }

  scheduleUpdate();
  const unsubscribeFromState = store.subscribe(scheduleUpdate);
  const unsubscribeFromLifecycle = appLifecycle.onForegroundChange((isForeground) => {
    if (isForeground) appliedJson = undefined;
    scheduleUpdate();
  });
  return () => {
    clearTimeout(timer);
    unsubscribeFromState();
    unsubscribeFromLifecycle();
  };
}

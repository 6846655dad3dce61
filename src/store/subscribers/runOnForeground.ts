import type { Unsubscribe } from '../../services/Unsubscribe';
import type { Store } from '../createStore';

/** Calls `listener` each time the app returns to the foreground. */
export function runOnForeground(store: Store, listener: () => void): Unsubscribe {
  return store.services.appLifecycle.onForegroundChange((isForeground) => {
    if (isForeground) listener();
  });
}

import type { Store } from '../createStore';

/** Call it when the user turns on something that notifies. A failure counts as a denial. */
export async function requestNotificationPermission(store: Store): Promise<void> {
  const { notifications, logError } = store.services;
  try {
    store.setState({ hasNotificationPermission: await notifications.requestPermission() });
  } catch (error) {
    logError(error);
    store.setState({ hasNotificationPermission: false });
  }
}

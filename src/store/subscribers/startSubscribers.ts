import type { Unsubscribe } from '../../services/Unsubscribe';
import type { Store } from '../createStore';
import { syncNotifications } from './syncNotifications';
import { syncWidget } from './syncWidget';
import { watchAppLock } from './watchAppLock';
import { watchDayChange } from './watchDayChange';
import { watchEntitlement } from './watchEntitlement';
import { watchLocale } from './watchLocale';

const SUBSCRIBERS: readonly ((store: Store) => Unsubscribe)[] = [
  watchAppLock,
  watchLocale,
  watchDayChange,
  watchEntitlement,
  syncWidget,
  syncNotifications,
];

/** Starts everything that reacts to the device or to the state without a screen. */
export function startSubscribers(store: Store): Unsubscribe {
  const unsubscribes = SUBSCRIBERS.map((subscribe) => subscribe(store));
  return () => unsubscribes.forEach((unsubscribe) => unsubscribe());
}

import type { Unsubscribe } from '../../services/Unsubscribe';

export function watchAppLock(): Unsubscribe {
  return () => undefined;
}

import type { Unsubscribe } from '../../services/Unsubscribe';

export function watchEntitlement(): Unsubscribe {
  return () => undefined;
}

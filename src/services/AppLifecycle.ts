import type { Unsubscribe } from './Unsubscribe';

/** iOS's `inactive` state, entered under system dialogs, counts as foreground. */
export interface AppLifecycle {
  isForeground(): boolean;
  /** Calls `listener` only when the value changes. */
  onForegroundChange(listener: (isForeground: boolean) => void): Unsubscribe;
}

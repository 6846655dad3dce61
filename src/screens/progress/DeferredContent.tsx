import { useDeferredValue, type PropsWithChildren, type ReactNode } from 'react';

/** Mounts `children` in an interruptible render after the first frame, to reduce tap latency. */
export function DeferredContent({ children }: PropsWithChildren): ReactNode {
  const isFirstFrame = useDeferredValue(false, true);
  return isFirstFrame ? null : children;
}

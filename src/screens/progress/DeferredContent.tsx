import { useDeferredValue, type PropsWithChildren, type ReactNode } from 'react';

/** Mounts `children` in an interruptible render after the first frame, so a tap answers at once. */
export function DeferredContent({ children }: PropsWithChildren): ReactNode {
  const isFirstFrame = useDeferredValue(false, true);
  return isFirstFrame ? null : children;
}

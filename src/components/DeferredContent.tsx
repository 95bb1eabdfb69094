import { useDeferredValue, type ReactNode } from 'react';

/** Mounts `children` after the first paint, so that content below the fold does not delay it. */
export function DeferredContent({ children }: { children: ReactNode }): ReactNode {
  const isMounted = useDeferredValue(true, false);
  return isMounted && children;
}

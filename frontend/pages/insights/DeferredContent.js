import { useDeferredValue } from 'react';

/** Mounts children after the first paint, so off-screen charts do not delay the visible ones. */
export function DeferredContent({ children }) {
  const isMounted = useDeferredValue(true, false);
  return isMounted ? children : null;
}

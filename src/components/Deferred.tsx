import { useDeferredValue, type ReactNode } from 'react';

/**
 * Mounts and updates its children in an interruptible render, after the rest of the screen has
 * appeared. For content below the first viewport.
 */
export function Deferred({ children }: { children: ReactNode }): ReactNode {
  return useDeferredValue(children, null);
}

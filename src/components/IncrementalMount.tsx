import { Children, startTransition, useEffect, useState, type ReactNode } from 'react';

interface IncrementalMountProps {
  /** The number of children in the first render. */
  initialCount: number;
  batchSize: number;
  children: ReactNode;
}

/**
 * Mounts its children in order, a batch for each interruptible render, so that neither the first
 * frame nor a tap waits for all of them. Children added after the last batch mount at once.
 */
export function IncrementalMount({
  initialCount,
  batchSize,
  children,
}: IncrementalMountProps): ReactNode {
  const items = Children.toArray(children);
  const itemCount = items.length;
  const [mountLimit, setMountLimit] = useState(initialCount < itemCount ? initialCount : Infinity);

  useEffect(() => {
    if (mountLimit === Infinity) return;
    const nextLimit = mountLimit + batchSize;
    startTransition(() => setMountLimit(nextLimit < itemCount ? nextLimit : Infinity));
  }, [batchSize, itemCount, mountLimit]);

  return items.slice(0, mountLimit);
}

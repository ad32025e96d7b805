import { useState } from 'react';

interface BusyAction {
  isBusy: boolean;
  /** Runs `action`, which must not reject, with `isBusy` true. */
  runAction(action: () => Promise<void>): Promise<void>;
}

function waitForNextPaint(): Promise<void> {
  // An animation frame callback runs before its frame is drawn, and the timeout after it.
  return new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve, 0)));
}

/** For an action that starts with long synchronous work, which must not delay its spinner. */
export function useBusyAction(): BusyAction {
  const [isBusy, setIsBusy] = useState(false);

  async function runAction(action: () => Promise<void>): Promise<void> {
    setIsBusy(true);
    await waitForNextPaint();
    await action();
    setIsBusy(false);
  }

  return { isBusy, runAction };
}

import { useRef, useState } from 'react';

interface BusyAction {
  isBusy: boolean;
  /** Runs `action`, which must not reject, with `isBusy` true. Ignored while one is running. */
  runAction(action: () => Promise<void>): Promise<void>;
}

function waitForNextPaint(): Promise<void> {
  // An animation frame callback runs before its frame is drawn, so the second follows a paint.
  return new Promise((resolve) =>
    requestAnimationFrame(() => requestAnimationFrame(() => resolve())),
  );
}

/** For an action that starts with long synchronous work, which must not delay its spinner. */
export function useBusyAction(): BusyAction {
  const [isBusy, setIsBusy] = useState(false);
  // The second press of a double tap can arrive before the render that disables the button.
  const isRunningRef = useRef(false);

  async function runAction(action: () => Promise<void>): Promise<void> {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsBusy(true);
    await waitForNextPaint();
    await action();
    isRunningRef.current = false;
    setIsBusy(false);
  }

  return { isBusy, runAction };
}

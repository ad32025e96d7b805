import { useEffect } from 'react';

import { useIsOnline } from './useIsOnline';
import { useServices } from './useServices';

/** Calls the memoised `sendRequest` on mount, on reconnecting and on return to the foreground. */
export function useNetworkRequest(sendRequest: () => void): void {
  const { device } = useServices();
  const isOnline = useIsOnline();
  useEffect(() => {
    if (!isOnline) return undefined;
    sendRequest();
    return device.subscribeToForeground(sendRequest);
  }, [device, isOnline, sendRequest]);
}

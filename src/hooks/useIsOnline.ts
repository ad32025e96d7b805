import { useEffect, useState } from 'react';

import { useServices } from './useServices';

export function useIsOnline(): boolean {
  const { device } = useServices();
  const [isOnline, setIsOnline] = useState(true);
  useEffect(() => device.subscribeToConnectivity(setIsOnline), [device]);
  return isOnline;
}

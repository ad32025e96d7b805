import { useEffect, useState } from 'react';

import { useServices } from '../../hooks/useServices';
import type { Camera, PermissionStatus } from '../../services/types';

export type CameraPermission = 'checking' | 'asking' | 'granted' | 'denied';

function readStatus(camera: Camera): Promise<PermissionStatus> {
  return camera.getPermission().catch(() => 'denied');
}

/** Shows the system prompt at most once per mount, and notices a grant made in system settings. */
export function useCameraPermission(): CameraPermission {
  const { camera, device } = useServices();
  const [permission, setPermission] = useState<CameraPermission>('checking');

  useEffect(() => {
    void readStatus(camera).then(async (initialStatus) => {
      let status = initialStatus;
      if (status === 'undetermined') {
        setPermission('asking');
        status = await camera.requestPermission().catch(() => 'denied' as const);
      }
      // Android still reports undetermined after one refusal.
      setPermission(status === 'granted' ? 'granted' : 'denied');
    });
  }, [camera]);

  useEffect(() => {
    if (permission !== 'denied') return undefined;
    return device.subscribeToForeground(async () => {
      if ((await readStatus(camera)) === 'granted') setPermission('granted');
    });
  }, [camera, device, permission]);

  return permission;
}

import { useEffect, useState } from 'react';

import { useIsAppActive } from '@/hooks/useIsAppActive';
import type { CameraPermission } from '@/services/capture/types';
import { useServices } from '@/services/context';

/** `permission` is null until it is read, and is read again on return from the system settings. */
export function useCameraPermission() {
  const { faceCamera } = useServices();
  const isAppActive = useIsAppActive();
  const [permission, setPermission] = useState<CameraPermission | null>(null);

  useEffect(() => {
    if (isAppActive) void faceCamera.getPermission().then(setPermission);
  }, [faceCamera, isAppActive]);

  // Android reports an expired one-time grant or a dismissed dialog as a denial until the next
  // request. After a permanent denial, the request shows no dialog.
  useEffect(() => {
    void faceCamera.getPermission().then(async (initialPermission) => {
      const isDenied = initialPermission === 'denied' || initialPermission === 'blocked';
      if (isDenied) setPermission(await faceCamera.requestPermission());
    });
  }, [faceCamera]);

  return {
    permission,
    requestPermission: async () => setPermission(await faceCamera.requestPermission()),
  };
}

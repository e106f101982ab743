import { useEffect, useState } from 'react';

import type { PermissionState } from '@/device/types';

import { useRuntime } from '@/hooks/app';

interface CameraPermission {
  /** Undefined until the first check has completed. */
  permission: PermissionState | undefined;
  requestPermission(): Promise<void>;
}

/** Checks again on each return to the foreground, since the guard may come from the settings. */
export function useCameraPermission(): CameraPermission {
  const { appState, permissions } = useRuntime().device;
  const [permission, setPermission] = useState<PermissionState>();

  useEffect(() => {
    const checkPermission = (): void => void permissions.getState('camera').then(setPermission);
    checkPermission();
    return appState.subscribe((visibility) => visibility === 'foreground' && checkPermission());
  }, [appState, permissions]);

  return {
    permission,
    requestPermission: async () => setPermission(await permissions.request('camera')),
  };
}

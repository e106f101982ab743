import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import type { PermissionName, PermissionState } from '@/device';

import { useOpenSettings } from './useOpenSettings';
import { useRuntime } from './useRuntime';

interface Permission {
  /** Shows the system dialog while that is possible, and the phone's settings otherwise. */
  changePermission(): Promise<void>;
  /** Undefined until the first check has completed. */
  permission: PermissionState | undefined;
}

/** Checks again on focus and in the foreground, since the user may come from the settings. */
export function usePermission(name: PermissionName): Permission {
  const { appState, permissions } = useRuntime().device;
  const openSettings = useOpenSettings();
  const [permission, setPermission] = useState<PermissionState>();

  useFocusEffect(
    useCallback(() => {
      const checkPermission = (): void => void permissions.getState(name).then(setPermission);
      checkPermission();
      return appState.subscribe((visibility) => visibility === 'foreground' && checkPermission());
    }, [appState, name, permissions]),
  );

  return {
    changePermission: () =>
      permission === 'requestable'
        ? permissions.requestPermission(name).then(setPermission)
        : openSettings(),
    permission,
  };
}

import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { PermissionName, PermissionState } from '@/device';

import { useFloatingMessage } from '@/components';
import { useRuntime } from '@/hooks/app';

export interface PermissionSetting {
  /** Shows the system dialog while that is possible, and the phone's settings otherwise. */
  change(): Promise<void>;
  /** Undefined until the phone has answered. */
  state: PermissionState | undefined;
}

export function usePermissionSetting(name: PermissionName): PermissionSetting {
  const { t } = useTranslation('settings');
  const { device } = useRuntime();
  const showMessage = useFloatingMessage();
  const [state, setState] = useState<PermissionState>();

  useFocusEffect(
    useCallback(() => {
      const readState = (): void => void device.permissions.getState(name).then(setState);
      readState();
      return device.appState.subscribe(readState);
    }, [device, name]),
  );

  async function change(): Promise<void> {
    if (state === 'requestable') {
      setState(await device.permissions.request(name));
    } else {
      await device.links
        .openSettings()
        .catch(() => showMessage({ title: t('permissions.openFailed'), tone: 'danger' }));
    }
  }

  return { change, state };
}

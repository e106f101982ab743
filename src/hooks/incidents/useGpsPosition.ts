import { useCallback, useEffect, useState } from 'react';

import type { GpsState } from '@/components/organisms/incidents';
import type { PermissionState } from '@/device/types';
import type { Coordinates } from '@domain';

import { useRuntime } from '@/hooks/app';

const GPS_TIMEOUT_MS = 15_000;

interface GpsPositionOptions {
  /** True when a draft has a position, which may be the scene that the guard has since left. */
  hasInitialPosition: boolean;
  /** Must keep its identity across renders. */
  onLocated: (coordinates: Coordinates) => void;
}

export interface GpsPosition {
  requestPosition: () => void;
  state: GpsState;
}

/** Requests the permission only as the form opens or on a press, so never over the camera. */
export function useGpsPosition({ hasInitialPosition, onLocated }: GpsPositionOptions): GpsPosition {
  const { appState, location, permissions } = useRuntime().device;
  const [state, setState] = useState<GpsState>(hasInitialPosition ? 'located' : 'locating');

  const readPosition = useCallback(
    async (permission: PermissionState): Promise<void> => {
      if (permission !== 'granted') {
        setState(permission);
        return;
      }
      setState('locating');
      const coordinates = await location.getCoordinates({ timeoutMs: GPS_TIMEOUT_MS });
      if (coordinates) {
        onLocated(coordinates);
      }
      setState(coordinates ? 'located' : 'no_fix');
    },
    [location, onLocated],
  );

  const requestPosition = useCallback(
    () => void permissions.requestPermission('location').then(readPosition),
    [permissions, readPosition],
  );

  useEffect(() => {
    if (!hasInitialPosition) {
      requestPosition();
    }
  }, [hasInitialPosition, requestPosition]);

  // The guard may return from the phone's settings with the permission granted.
  const lacksPermission = state === 'denied' || state === 'requestable';
  useEffect(() => {
    if (!lacksPermission) {
      return;
    }
    return appState.subscribe((visibility) => {
      if (visibility === 'foreground') {
        void permissions.getState('location').then(readPosition);
      }
    });
  }, [appState, lacksPermission, permissions, readPosition]);

  return { requestPosition, state };
}

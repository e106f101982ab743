import Geolocation from 'react-native-geolocation-service';

import type { Coordinates } from '@domain';

import { MINUTE_MS, withTimeout } from '@domain';

import type { Device } from '../types';

const MAX_FIX_AGE_MS = MINUTE_MS;

function readCoordinates(timeoutMs: number): Promise<Coordinates> {
  return new Promise((resolve, reject) => {
    Geolocation.getCurrentPosition(
      ({ coords }) => resolve({ lat: coords.latitude, lng: coords.longitude }),
      reject,
      {
        enableHighAccuracy: true,
        // Android: use whichever provider is on when the settings do not allow high accuracy.
        forceRequestLocation: true,
        maximumAge: MAX_FIX_AGE_MS,
        showLocationDialog: false,
        timeout: timeoutMs,
      },
    );
  });
}

export function createLocation(permissions: Device['permissions']): Device['location'] {
  return {
    async getCoordinates({ timeoutMs }) {
      if ((await permissions.getState('location')) !== 'granted') {
        return null;
      }
      // The library's own timeout starts only after its settings check, which can stall.
      return withTimeout(readCoordinates(timeoutMs), timeoutMs).catch(() => null);
    },
  };
}

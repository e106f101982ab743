import type { Permission, PermissionStatus } from 'react-native-permissions';

import { Platform } from 'react-native';
import { checkMultiple, PERMISSIONS, requestMultiple, RESULTS } from 'react-native-permissions';

import type { Device, PermissionName, PermissionState } from '../types';

const ANDROID_PERMISSIONS: Record<PermissionName, Permission[]> = {
  camera: [PERMISSIONS.ANDROID.CAMERA],
  // Android 12 requires both in one request, and the user may grant only the coarse one.
  location: [PERMISSIONS.ANDROID.ACCESS_FINE_LOCATION, PERMISSIONS.ANDROID.ACCESS_COARSE_LOCATION],
};

const IOS_PERMISSIONS: Record<PermissionName, Permission[]> = {
  camera: [PERMISSIONS.IOS.CAMERA],
  location: [PERMISSIONS.IOS.LOCATION_WHEN_IN_USE],
};

function getPermissions(name: PermissionName): Permission[] {
  return Platform.OS === 'ios' ? IOS_PERMISSIONS[name] : ANDROID_PERMISSIONS[name];
}

function toPermissionState(results: Record<string, PermissionStatus>): PermissionState {
  const statuses = Object.values(results);
  if (statuses.includes(RESULTS.GRANTED)) {
    return 'granted';
  }
  // The library's DENIED means "not granted yet"; BLOCKED and UNAVAILABLE show no dialog.
  return statuses.includes(RESULTS.DENIED) ? 'requestable' : 'denied';
}

export function createPermissions(): Device['permissions'] {
  // Android reports BLOCKED only as the result of a request, never from a check.
  const lastRequestStates = new Map<PermissionName, PermissionState>();
  let previousRequest: Promise<unknown> = Promise.resolve();

  async function showDialog(name: PermissionName): Promise<PermissionState> {
    try {
      const state = toPermissionState(await requestMultiple(getPermissions(name)));
      lastRequestStates.set(name, state);
      return state;
    } catch {
      return 'denied';
    }
  }

  return {
    async getState(name) {
      try {
        const state = toPermissionState(await checkMultiple(getPermissions(name)));
        return state === 'requestable' && lastRequestStates.get(name) === 'denied'
          ? 'denied'
          : state;
      } catch {
        return 'denied';
      }
    },

    requestPermission(name) {
      // Android cancels a request that starts while another dialog is open.
      const request = previousRequest.then(() => showDialog(name));
      previousRequest = request;
      return request;
    },
  };
}

import type {
  Device,
  PermissionName,
  PermissionState,
  PhotoCapture,
  VibrationPattern,
} from '@/device/types';
import type { Coordinates } from '@domain';

import { SAMPLE_JPEG_BASE64 } from './sampleJpeg';

type BiometricOutcome = Awaited<ReturnType<Device['biometrics']['authenticateUser']>>;

/** Mutable state: a caller assigns the settings and reads the counts and lists. */
export interface CapabilityControls {
  /** A promise as `outcome` keeps the prompt open until it resolves. */
  biometrics: {
    isAvailable: boolean;
    outcome: BiometricOutcome | Promise<BiometricOutcome>;
    promptCount: number;
  };
  /** Each capture takes the first of `nextCaptures`, or the sample JPEG when it is empty. */
  camera: { captureCount: number; nextCaptures: (PhotoCapture | Promise<PhotoCapture>)[] };
  haptics: { vibrations: VibrationPattern[] };
  links: { calledNumbers: string[]; canCall: boolean; settingsOpenCount: number };
  locale: { languageCodes: string[] };
  /** `timeout` resolves to null after the caller's timeout; `hang` never resolves. */
  location: { result: 'hang' | 'timeout' | Coordinates | null };
  permissions: {
    /** The state that results from the dialog of a `requestable` permission. */
    answers: Record<PermissionName, PermissionState>;
    /** The dialogs shown, oldest first. */
    requests: PermissionName[];
    states: Record<PermissionName, PermissionState>;
  };
}

export interface FakeCapabilities {
  capabilities: Pick<Device, Exclude<keyof CapabilityControls, 'camera'>>;
  controls: CapabilityControls;
  takePhoto: Device['camera']['takePhoto'];
}

export function createFakeCapabilities(): FakeCapabilities {
  const controls: CapabilityControls = {
    biometrics: { isAvailable: true, outcome: 'success', promptCount: 0 },
    camera: { captureCount: 0, nextCaptures: [] },
    haptics: { vibrations: [] },
    links: { calledNumbers: [], canCall: true, settingsOpenCount: 0 },
    locale: { languageCodes: ['en'] },
    location: { result: { lat: 19.4326, lng: -99.1332 } },
    permissions: {
      answers: { camera: 'granted', location: 'granted' },
      requests: [],
      states: { camera: 'granted', location: 'granted' },
    },
  };
  const { biometrics, camera, haptics, links, locale, location, permissions } = controls;

  async function requestPermission(name: PermissionName): Promise<PermissionState> {
    if (permissions.states[name] === 'requestable') {
      permissions.requests.push(name);
      permissions.states[name] = permissions.answers[name];
    }
    return permissions.states[name];
  }

  async function takePhoto(): Promise<PhotoCapture> {
    if ((await requestPermission('camera')) !== 'granted') {
      return { outcome: 'permission_denied' };
    }
    camera.captureCount += 1;
    return camera.nextCaptures.shift() ?? { jpegBase64: SAMPLE_JPEG_BASE64, outcome: 'captured' };
  }

  function getCoordinates({ timeoutMs }: { timeoutMs: number }): Promise<Coordinates | null> {
    const result = permissions.states.location === 'granted' ? location.result : null;
    return new Promise((resolve) => {
      if (result === 'timeout') {
        setTimeout(() => resolve(null), timeoutMs);
      } else if (result !== 'hang') {
        resolve(result);
      }
    });
  }

  const capabilities: FakeCapabilities['capabilities'] = {
    biometrics: {
      async authenticateUser() {
        biometrics.promptCount += 1;
        return biometrics.isAvailable ? biometrics.outcome : 'failed';
      },
      isAvailable: async () => biometrics.isAvailable,
    },
    haptics: {
      playVibration(pattern) {
        haptics.vibrations.push(pattern);
      },
    },
    links: {
      async callPhone(phoneNumber) {
        if (!links.canCall) {
          throw new Error(`no application can call phoneNumber ${phoneNumber}`);
        }
        links.calledNumbers.push(phoneNumber);
      },
      async openSettings() {
        links.settingsOpenCount += 1;
      },
    },
    locale: { getLanguageCodes: () => locale.languageCodes },
    location: { getCoordinates },
    permissions: { getState: async (name) => permissions.states[name], requestPermission },
  };

  return { capabilities, controls, takePhoto };
}

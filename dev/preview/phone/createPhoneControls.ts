import type { Auth } from 'firebase/auth';

import type { PhoneControls, PhoneSettings } from '../../browser/types';
import type { FakeDeviceControls } from '../../fakes/createFakeDevice';
import type { FakePushGateway } from '../../fakes/createFakePushGateway';

const SETTINGS_KEY = 'phoneSettings';

const DEFAULT_SETTINGS: PhoneSettings = {
  biometrics: 'success',
  isConnected: true,
  permissions: { camera: 'granted', location: 'granted' },
};

function readSettings(): PhoneSettings {
  const text = sessionStorage.getItem(SETTINGS_KEY);
  return text ? (JSON.parse(text) as PhoneSettings) : DEFAULT_SETTINGS;
}

function applySettings(device: FakeDeviceControls, changes: Partial<PhoneSettings>): void {
  const { biometrics, isConnected, permissions } = changes;
  if (biometrics) {
    device.biometrics.isAvailable = biometrics !== 'unavailable';
    device.biometrics.outcome = biometrics === 'unavailable' ? 'failed' : biometrics;
  }
  if (isConnected !== undefined) {
    device.connectivity.setConnected(isConnected);
  }
  if (permissions) {
    Object.assign(device.permissions.states, permissions);
    // On a phone, changing a permission means leaving the app for the system settings.
    device.appState.setVisibility('background');
    device.appState.setVisibility('foreground');
  }
}

export function createPhoneControls(
  device: FakeDeviceControls,
  auth: Auth,
  pushGateway: FakePushGateway,
): PhoneControls {
  applySettings(device, readSettings());

  return {
    device,
    getSettings: readSettings,
    getSignedInUserId: () => auth.currentUser?.uid,
    receivePush: (payload, wasOpened) => pushGateway.emitMessage({ payload, wasOpened }),
    runInBackground(durationMs) {
      // The interval ends now, so that the phone's clock still agrees with the server's afterwards.
      device.clock.advanceWallClock(-durationMs);
      device.appState.setVisibility('background');
      device.clock.advanceWallClock(durationMs);
      device.appState.setVisibility('foreground');
    },
    updateSettings(changes) {
      sessionStorage.setItem(SETTINGS_KEY, JSON.stringify({ ...readSettings(), ...changes }));
      applySettings(device, changes);
    },
  };
}

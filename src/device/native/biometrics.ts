import ReactNativeBiometrics from 'react-native-biometrics';

import type { Device } from '../types';

const sensor = new ReactNativeBiometrics({ allowDeviceCredentials: true });

export const biometrics: Device['biometrics'] = {
  async authenticateUser({ cancelLabel, fallbackLabel, promptMessage }) {
    try {
      const { success } = await sensor.simplePrompt({
        cancelButtonText: cancelLabel,
        fallbackPromptMessage: fallbackLabel,
        promptMessage,
      });
      return success ? 'success' : 'cancelled';
    } catch {
      return 'failed';
    }
  },

  async isAvailable() {
    try {
      const { available } = await sensor.isSensorAvailable();
      return available;
    } catch {
      return false;
    }
  },
};

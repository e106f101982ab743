import { useEffect, useState } from 'react';

import { useRuntime } from '@/hooks/app';

/** Undefined until the phone has answered. Checked again after a visit to the phone's settings. */
export function useBiometricAvailability(): boolean | undefined {
  const { device } = useRuntime();
  const [isAvailable, setIsAvailable] = useState<boolean>();

  useEffect(() => {
    const checkAvailability = (): void => void device.biometrics.isAvailable().then(setIsAvailable);
    checkAvailability();
    return device.appState.subscribe(checkAvailability);
  }, [device]);

  return isAvailable;
}

import { useEffect, useState } from 'react';

import { useRuntime } from '@/hooks/app';
import { MINUTE_MS } from '@domain';

const IDLE_TIMEOUT_MS = 2 * MINUTE_MS;
const IDLE_CHECK_INTERVAL_MS = 1000;

interface CameraActivity {
  isActive: boolean;
  isPaused: boolean;
  resumeCamera(): void;
}

/** Saves the battery: a running camera pauses in the background and after IDLE_TIMEOUT_MS. */
export function useCameraActivity(isNeeded: boolean): CameraActivity {
  const { appState, clock } = useRuntime().device;
  const [isPaused, setIsPaused] = useState(false);
  const isActive = isNeeded && !isPaused;

  useEffect(() => {
    if (!isActive) {
      return;
    }
    const deadlineMs = clock.getMonotonicMs() + IDLE_TIMEOUT_MS;
    const timer = setInterval(() => {
      if (clock.getMonotonicMs() >= deadlineMs) {
        setIsPaused(true);
      }
    }, IDLE_CHECK_INTERVAL_MS);
    const unsubscribe = appState.subscribe((visibility) => {
      if (visibility === 'background') {
        setIsPaused(true);
      }
    });
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, [appState, clock, isActive]);

  return { isActive, isPaused, resumeCamera: () => setIsPaused(false) };
}

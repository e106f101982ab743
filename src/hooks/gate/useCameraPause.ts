import { useEffect } from 'react';

import { useRuntime } from '@/hooks/app';
import { MINUTE_MS } from '@domain';

const IDLE_TIMEOUT_MS = 2 * MINUTE_MS;
const IDLE_CHECK_INTERVAL_MS = 1000;

/** Reduces power use: calls `pauseCamera` in the background and after IDLE_TIMEOUT_MS. */
export function useCameraPause(isActive: boolean, pauseCamera: () => void): void {
  const { appState, clock } = useRuntime().device;

  useEffect(() => {
    if (!isActive) {
      return;
    }
    const deadlineMs = clock.getMonotonicMs() + IDLE_TIMEOUT_MS;
    const timer = setInterval(() => {
      if (clock.getMonotonicMs() >= deadlineMs) {
        pauseCamera();
      }
    }, IDLE_CHECK_INTERVAL_MS);
    const unsubscribe = appState.subscribe((visibility) => {
      if (visibility === 'background') {
        pauseCamera();
      }
    });
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, [appState, clock, isActive, pauseCamera]);
}

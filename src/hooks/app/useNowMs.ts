import { useEffect, useState } from 'react';

import { useRuntime } from './useRuntime';

/** The server-corrected time, updated every `intervalMs` and on return to the foreground. */
export function useNowMs(intervalMs: number = 15_000): number {
  const { clock, device } = useRuntime();
  const [nowMs, setNowMs] = useState(clock.getNowMs);

  useEffect(() => {
    const updateNowMs = (): void => setNowMs(clock.getNowMs());
    const timer = setInterval(updateNowMs, intervalMs);
    const unsubscribe = device.appState.subscribe(updateNowMs);
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, [clock, device, intervalMs]);

  return nowMs;
}

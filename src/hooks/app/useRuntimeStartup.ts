import { useCallback, useEffect, useState } from 'react';

import type { AppDependencies, Runtime } from '@/sync/types';

import { startRuntime } from '@/sync/startRuntime';

export type Startup = { runtime: Runtime; state: 'ready' } | { state: 'failed' | 'loading' };

export function useRuntimeStartup({ device, firebase, pushGateway }: AppDependencies): {
  retryStartup: () => void;
  startup: Startup;
} {
  const [attemptCount, setAttemptCount] = useState(0);
  const [startup, setStartup] = useState<Startup>({ state: 'loading' });

  useEffect(() => {
    let isMounted = true;
    let runtime: Runtime | undefined;
    startRuntime({ device, firebase, pushGateway }).then(
      (startedRuntime) => {
        runtime = startedRuntime;
        return isMounted ? setStartup({ runtime, state: 'ready' }) : runtime.stopRuntime();
      },
      () => isMounted && setStartup({ state: 'failed' }),
    );
    return () => {
      isMounted = false;
      runtime?.stopRuntime();
    };
  }, [attemptCount, device, firebase, pushGateway]);

  const retryStartup = useCallback(() => {
    setStartup({ state: 'loading' });
    setAttemptCount((count) => count + 1);
  }, []);

  return { retryStartup, startup };
}

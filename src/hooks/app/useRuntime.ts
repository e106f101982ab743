import { useContext } from 'react';

import type { Runtime } from '@/sync/types';

import { RuntimeContext } from '@/context/RuntimeContext';

export function useRuntime(): Runtime {
  const runtime = useContext(RuntimeContext);
  if (!runtime) {
    throw new Error('useRuntime must be called inside RuntimeContext');
  }
  return runtime;
}

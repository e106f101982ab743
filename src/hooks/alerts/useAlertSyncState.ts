import { useEffect, useState } from 'react';

import { useStoreSelector } from '@/hooks/app';
import { selectIsOffline } from '@/store';

const CATCH_UP_TIMEOUT_MS = 15_000;

export type AlertSyncState = 'current' | 'failed' | 'loading' | 'offline';

/** Whether the cached alerts are complete. Only `current` allows "No active alerts". */
export function useAlertSyncState(): AlertSyncState {
  const isOffline = useStoreSelector(selectIsOffline);
  const isCaughtUp = useStoreSelector((state) => state.status.isCaughtUp);
  const [hasTimedOut, setHasTimedOut] = useState(false);
  const isWaiting = !isOffline && !isCaughtUp;

  useEffect(() => {
    if (!isWaiting) {
      return undefined;
    }
    const timer = setTimeout(() => setHasTimedOut(true), CATCH_UP_TIMEOUT_MS);
    return () => {
      clearTimeout(timer);
      setHasTimedOut(false);
    };
  }, [isWaiting]);

  if (isWaiting) {
    return hasTimedOut ? 'failed' : 'loading';
  }
  return isOffline ? 'offline' : 'current';
}

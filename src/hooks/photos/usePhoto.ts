import { useEffect, useState } from 'react';

import type { PhotoResult } from '@/sync/photos/loadPhoto';

import { useRuntime, useStoreSelector } from '@/hooks/app';
import { selectIsOffline } from '@/store';
import { loadPhoto } from '@/sync/photos/loadPhoto';

interface PhotoAccess {
  photo: PhotoResult | { state: 'loading' };
  /** Reports that the bytes of the photo could not be decoded. */
  reportImageError: () => void;
  retryLoading: () => void;
}

/** Loads the photo, and tries again on every change of connectivity until it has it. */
export function usePhoto(photoKey: string): PhotoAccess {
  const runtime = useRuntime();
  const isOffline = useStoreSelector(selectIsOffline);
  const [attemptCount, setAttemptCount] = useState(0);
  const [loaded, setLoaded] = useState<{ photoKey: string; result: PhotoResult }>();
  const result = loaded?.photoKey === photoKey ? loaded.result : undefined;
  const isReady = result?.state === 'ready';
  const [undecodablePhotoKey, setUndecodablePhotoKey] = useState<string>();

  useEffect(() => {
    if (isReady) {
      return undefined;
    }
    let isCurrent = true;
    void loadPhoto(runtime, photoKey).then(
      (nextResult) => isCurrent && setLoaded({ photoKey, result: nextResult }),
    );
    return () => {
      isCurrent = false;
    };
  }, [attemptCount, isOffline, isReady, photoKey, runtime]);

  return {
    photo:
      undecodablePhotoKey === photoKey ? { state: 'failed' } : (result ?? { state: 'loading' }),
    reportImageError: () => setUndecodablePhotoKey(photoKey),
    retryLoading() {
      setLoaded(undefined);
      setUndecodablePhotoKey(undefined);
      setAttemptCount((count) => count + 1);
    },
  };
}

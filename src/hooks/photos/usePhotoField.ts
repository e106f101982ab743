import { useEffect, useRef, useState } from 'react';

import type { CaptureProblem } from '@/sync/photos/capturePhoto';

import { useRuntime } from '@/hooks/app';
import { capturePhoto } from '@/sync/photos/capturePhoto';
import { discardPhoto } from '@/sync/photos/discardPhoto';
import { useExclusivePress } from '@/utils';

interface PhotoFieldValue {
  maxCount: number;
  onChange: (photoKeys: string[]) => void;
  photoKeys: string[];
}

interface PhotoFieldActions {
  isCapturing: boolean;
  problem: CaptureProblem | null;
  removePhoto: (photoKey: string) => void;
  /** In a full field, the new photo replaces the last one. */
  takePhoto: () => void;
}

export function usePhotoField(value: PhotoFieldValue): PhotoFieldActions {
  const runtime = useRuntime();
  const [problem, setProblem] = useState<CaptureProblem | null>(null);
  // The form can change while the camera is open.
  const latestValue = useRef(value);
  useEffect(() => {
    latestValue.current = value;
  });

  // The user may return from the settings with the permission granted.
  useEffect(() => {
    if (problem !== 'permission_denied') {
      return;
    }
    const { appState, permissions } = runtime.device;
    async function checkPermission(): Promise<void> {
      if ((await permissions.getState('camera')) === 'granted') {
        setProblem(null);
      }
    }
    return appState.subscribe((visibility) => visibility === 'foreground' && checkPermission());
  }, [problem, runtime]);

  const { handlePress: takePhoto, isRunning: isCapturing } = useExclusivePress(async () => {
    setProblem(null);
    const result = await capturePhoto(runtime);
    if (result.outcome === 'saved') {
      const { maxCount, onChange, photoKeys } = latestValue.current;
      onChange([...photoKeys.slice(0, maxCount - 1), result.photoKey]);
      photoKeys.slice(maxCount - 1).forEach((photoKey) => discardPhoto(runtime, photoKey));
    } else if (result.outcome !== 'cancelled') {
      setProblem(result.outcome);
    }
  });

  return {
    isCapturing,
    problem,
    removePhoto(photoKey) {
      value.onChange(value.photoKeys.filter((key) => key !== photoKey));
      discardPhoto(runtime, photoKey);
    },
    takePhoto,
  };
}

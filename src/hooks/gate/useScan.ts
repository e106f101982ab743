import { useEffect, useMemo, useSyncExternalStore } from 'react';

import type { VibrationPattern } from '@/device/types';
import type { Scan, ScanState } from '@/sync/gate/createScan';
import type { ValidationResult } from '@/sync/gate/validationResult';

import { useFloatingMessage } from '@/components';
import { useRuntime } from '@/hooks/app';
import { createScan } from '@/sync/gate/createScan';

const VIBRATION_PATTERNS: Partial<Record<ValidationResult['status'], VibrationPattern>> = {
  rejected: 'error',
  unverified: 'error',
  valid: 'success',
  verified_offline: 'warning',
};

/** Validates `code` while the caller is mounted, and vibrates for each result. */
export function useScan(code: string): ScanState & { scan: Scan } {
  const runtime = useRuntime();
  const showMessage = useFloatingMessage();
  const scan = useMemo(() => createScan(runtime, code), [code, runtime]);
  const state = useSyncExternalStore(scan.subscribe, scan.getState);
  const vibrationPattern = VIBRATION_PATTERNS[state.result.status];

  useEffect(() => scan.startChecks(), [scan]);

  // The previous visitor's "admitted" message would cover the result banner.
  useEffect(() => showMessage(null), [scan, showMessage]);

  useEffect(() => {
    if (vibrationPattern) {
      runtime.device.haptics.playVibration(vibrationPattern);
    }
  }, [runtime, vibrationPattern]);

  return { ...state, scan };
}

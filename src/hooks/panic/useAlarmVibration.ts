import { useEffect, useState } from 'react';

import type { PanicAlert } from '@domain';

import { useRuntime, useStoreSelector } from '@/hooks/app';
import { selectIsPanicScreenOpen } from '@/store/selectors/panic';

// The `alarm` pattern lasts about 4 s.
const ALARM_INTERVAL_MS = 6000;

interface AlarmVibration {
  isVibrating: boolean;
  /** Silences the current alerts. A later alert vibrates again. */
  silenceAlarm(): void;
}

/** Vibrates while any of `alerts` is not silenced, except during the user's own emergency. */
export function useAlarmVibration(alerts: PanicAlert[]): AlarmVibration {
  const { haptics } = useRuntime().device;
  const isPanicScreenOpen = useStoreSelector(selectIsPanicScreenOpen);
  const [silencedIds, setSilencedIds] = useState<string[]>([]);
  const isVibrating = !isPanicScreenOpen && alerts.some(({ id }) => !silencedIds.includes(id));

  useEffect(() => {
    if (!isVibrating) {
      return undefined;
    }
    haptics.playVibration('alarm');
    const timer = setInterval(() => haptics.playVibration('alarm'), ALARM_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [haptics, isVibrating]);

  return { isVibrating, silenceAlarm: () => setSilencedIds(alerts.map(({ id }) => id)) };
}

import { getRetryDelayMs } from '@domain';

import type { SyncSource } from './syncSource';

const MAX_RESTART_DELAY_MS = 30_000;

export interface SupervisedSource {
  hasFailed(): boolean;
  isCurrent(): boolean;
  restartSource(): void;
  stopSource(): void;
}

/** Starts `source`, and starts it again after each error. `onChange` follows `isCurrent`. */
export function superviseSource(
  source: SyncSource,
  onChange: (isCurrent: boolean) => void,
): SupervisedSource {
  let errorCount = 0;
  let isCurrent = false;
  let restartTimer: ReturnType<typeof setTimeout> | undefined;
  let stopRun: (() => void) | undefined;

  function stopSource(): void {
    clearTimeout(restartTimer);
    restartTimer = undefined;
    stopRun?.();
    stopRun = undefined;
  }

  function setIsCurrent(value: boolean): void {
    errorCount = value ? 0 : errorCount;
    if (value !== isCurrent) {
      isCurrent = value;
      onChange(value);
    }
  }

  function restartSource(): void {
    stopSource();
    let isActive = true;
    const unsubscribeFromSource = source({
      onError() {
        if (isActive) {
          stopSource();
          errorCount += 1;
          restartTimer = setTimeout(
            restartSource,
            Math.min(getRetryDelayMs(errorCount), MAX_RESTART_DELAY_MS),
          );
          setIsCurrent(false);
        }
      },
      setIsCurrent: (value) => isActive && setIsCurrent(value),
    });
    stopRun = () => {
      isActive = false;
      unsubscribeFromSource();
    };
  }

  restartSource();
  return {
    hasFailed: () => restartTimer !== undefined,
    isCurrent: () => isCurrent,
    restartSource,
    stopSource,
  };
}

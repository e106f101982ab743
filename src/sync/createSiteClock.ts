import type { Device } from '@/device';
import type { AppStore } from '@/store';

import { updateClock } from '@/store';

/** The current time, corrected by the server's. Setting the phone's clock back does not affect it. */
export interface SiteClock {
  /** A lower bound of the current time, independent of the wall clock. */
  getMinimumNowMs(): number;
  getNowMs(): number;
  /** Stores `getMinimumNowMs()`, so that the lower bound persists across a restart. */
  saveProgress(): void;
  setServerTime(serverMs: number): void;
}

export function createSiteClock({ clock }: Device, store: AppStore): SiteClock {
  let monotonicOffsetMs = store.getState().clock.minimumNowMs - clock.getMonotonicMs();

  function getMinimumNowMs(): number {
    return Math.floor(clock.getMonotonicMs() + monotonicOffsetMs);
  }

  return {
    getMinimumNowMs,
    getNowMs: () =>
      Math.max(clock.getWallClockMs() + store.getState().clock.offsetMs, getMinimumNowMs()),
    saveProgress() {
      store.dispatch(updateClock({ minimumNowMs: getMinimumNowMs() }));
    },
    setServerTime(serverMs) {
      monotonicOffsetMs = serverMs - clock.getMonotonicMs();
      store.dispatch(
        updateClock({
          minimumNowMs: serverMs,
          offsetMs: serverMs - clock.getWallClockMs(),
          serverMs,
        }),
      );
    },
  };
}

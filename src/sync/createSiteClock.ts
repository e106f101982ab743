import type { Device } from '@/device';
import type { AppStore } from '@/store';

import { updateClock } from '@/store';

/** The current time, corrected by the server's. Setting the phone's clock back does not affect it. */
export interface SiteClock {
  /** A time that has certainly passed, whatever the phone's clock says. */
  getMinimumNowMs(): number;
  getNowMs(): number;
  /** Stores the time that has certainly passed, so that a restart cannot go back before it. */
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

import type { Device } from '@/device/types';

/** Both clocks keep running in real time. Moving them fires no timer. */
export interface ClockControls {
  /** Moves both clocks, as elapsed time does. */
  advanceClocks(durationMs: number): void;
  advanceMonotonic(durationMs: number): void;
  /** Moves only the wall clock, as sleep or a change of the phone's time does. */
  advanceWallClock(durationMs: number): void;
  setWallClock(nowMs: number): void;
}

export interface FakeClock {
  controls: ClockControls;
  /** Returns the clock of a new process, whose monotonic time starts at 0. */
  createProcessClock(): Device['clock'];
}

export function createFakeClock(): FakeClock {
  let monotonicOffsetMs = 0;
  let wallClockOffsetMs = 0;

  return {
    controls: {
      advanceClocks(durationMs) {
        monotonicOffsetMs += durationMs;
        wallClockOffsetMs += durationMs;
      },
      advanceMonotonic(durationMs) {
        monotonicOffsetMs += durationMs;
      },
      advanceWallClock(durationMs) {
        wallClockOffsetMs += durationMs;
      },
      setWallClock(nowMs) {
        wallClockOffsetMs = nowMs - Date.now();
      },
    },
    createProcessClock() {
      const originMs = performance.now() + monotonicOffsetMs;
      return {
        getMonotonicMs: () => performance.now() + monotonicOffsetMs - originMs,
        getWallClockMs: () => Date.now() + wallClockOffsetMs,
      };
    },
  };
}

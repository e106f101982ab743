import { DateTime } from 'luxon';

import { MINUTE_MS } from './limits';

const MAX_RETRY_DELAY_MS = 5 * MINUTE_MS;

export interface TimeRange {
  /** Exclusive. */
  endMs: number;
  startMs: number;
}

/** The calendar day in `timezone` that contains `nowMs`. */
export function getSiteDayRange(timezone: string, nowMs: number): TimeRange {
  const start = getDayStart(DateTime.fromMillis(nowMs, { zone: timezone }));
  return { endMs: getDayStart(start.plus({ days: 1 })).toMillis(), startMs: start.toMillis() };
}

// Where daylight saving repeats midnight (Havana, the Azores), `startOf` can return the second one.
function getDayStart(instant: DateTime): DateTime {
  const midnight = instant.startOf('day');
  const beforeMidnight = midnight.minus({ milliseconds: 1 });
  return beforeMidnight.day === midnight.day ? beforeMidnight.startOf('day') : midnight;
}

/** 2, 4, 8 … seconds after `attemptCount` failed attempts, capped at 5 minutes. */
export function getRetryDelayMs(attemptCount: number): number {
  return Math.min(1000 * 2 ** attemptCount, MAX_RETRY_DELAY_MS);
}

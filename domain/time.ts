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
  const start = DateTime.fromMillis(nowMs, { zone: timezone }).startOf('day');
  return { endMs: start.plus({ days: 1 }).startOf('day').toMillis(), startMs: start.toMillis() };
}

/** 2, 4, 8 … seconds after `attemptCount` failed attempts, capped at 5 minutes. */
export function getRetryDelayMs(attemptCount: number): number {
  return Math.min(1000 * 2 ** attemptCount, MAX_RETRY_DELAY_MS);
}

import { DateTime } from 'luxon';

import type { Movement, PassType, TimeRange } from '@domain';

import { getSiteDayRange } from '@domain';

export const DATE_PRESETS = ['today', 'yesterday', 'last7Days', 'last30Days'] as const;
export type DatePreset = (typeof DATE_PRESETS)[number];

/** Calendar dates of the site in the format `yyyy-MM-dd`. Both are inclusive. */
export interface DateRange {
  fromDate: string;
  toDate: string;
}

export interface HistoryFilters {
  dates?: DatePreset | DateRange;
  movement?: Movement;
  passType?: PassType;
  searchText: string;
}

const PRESET_DAYS_AGO: Record<DatePreset, { from: number; to: number }> = {
  last30Days: { from: 29, to: 0 },
  last7Days: { from: 6, to: 0 },
  today: { from: 0, to: 0 },
  yesterday: { from: 1, to: 1 },
};

export function getSiteDate(timezone: string, nowMs: number): string {
  return DateTime.fromMillis(nowMs, { zone: timezone }).toISODate() ?? '';
}

export function getDateRange(dates: DatePreset | DateRange, todayDate: string): DateRange {
  if (typeof dates !== 'string') {
    return dates;
  }
  const getDateBefore = (days: number): string =>
    DateTime.fromISO(todayDate, { zone: 'utc' }).minus({ days }).toISODate() ?? '';
  const { from, to } = PRESET_DAYS_AGO[dates];
  return { fromDate: getDateBefore(from), toDate: getDateBefore(to) };
}

export function getTimeRange({ fromDate, toDate }: DateRange, timezone: string): TimeRange {
  const getDayRange = (date: string): TimeRange =>
    getSiteDayRange(timezone, DateTime.fromISO(`${date}T12:00`, { zone: timezone }).toMillis());
  return { endMs: getDayRange(toDate).endMs, startMs: getDayRange(fromDate).startMs };
}

export function hasActiveFilters(filters: HistoryFilters): boolean {
  const { dates, movement, passType, searchText } = filters;
  return Boolean(dates ?? movement ?? passType ?? searchText.trim());
}

import type { TFunction } from 'i18next';

import { DateTime, Info } from 'luxon';

import type { Pass } from '@domain';

import { DAY_MS, HOUR_MS, MINUTE_MS } from '@domain';

// prettier-ignore
const MONTH_KEYS = [
  'jan', 'feb', 'mar', 'apr', 'may', 'jun', 'jul', 'aug', 'sep', 'oct', 'nov', 'dec',
] as const;
const WEEKDAY_KEYS = ['sun', 'mon', 'tue', 'wed', 'thu', 'fri', 'sat'] as const;
const RELATIVE_DAY_KEYS: Record<number, 'today' | 'tomorrow' | 'yesterday'> = {
  [-1]: 'yesterday',
  0: 'today',
  1: 'tomorrow',
};

// A timezone changes its UTC offset only on a quarter hour.
const OFFSET_INTERVAL_MS = 15 * MINUTE_MS;

type ValidityWindow = Pick<Pass, 'validFrom' | 'validTo'>;

export interface TimeFormatter {
  /** "just now", "12 min ago", "2 d 3 h ago" */
  formatAge(instantMs: number, nowMs: number): string;
  /** "8 Jan" for the calendar date "2027-01-08"; another year is named. */
  formatCalendarDate(isoDate: string, nowMs: number): string;
  /** "Today, 14:32", "8 Jan, 07:00" */
  formatDateTime(instantMs: number, nowMs: number): string;
  /** "Today", "Yesterday", "Tomorrow", "8 Jan" */
  formatDay(instantMs: number, nowMs: number): string;
  /** For use inside a sentence: "today at 09:14", "on 8 Jan at 07:00" */
  formatDayAtTime(instantMs: number, nowMs: number): string;
  /** "4 min", "2 h 05 min", "3 d 4 h" */
  formatDuration(durationMs: number): string;
  /** "0:42" */
  formatElapsedSeconds(durationMs: number): string;
  /** "14:32" */
  formatTime(instantMs: number): string;
  /** "14:32" today, otherwise "Yesterday, 22:41" */
  formatTimestamp(instantMs: number, nowMs: number): string;
  /** "Today, 12:00 – 18:00", "8 Jan, 07:00 – 15 Jan, 19:00", "Any time" */
  formatValidityWindow(validity: ValidityWindow, nowMs: number): string;
  /** "Friday" */
  formatWeekday(instantMs: number): string;
  /** Equal for two instants on the same calendar day of the site. */
  getDayIndex(instantMs: number): number;
}

function padTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

/** Returns a function that shifts an instant so that its UTC fields read as time in `timezone`. */
function createZoneConverter(timezone: string): (instantMs: number) => Date {
  const zone = Info.normalizeZone(timezone);
  // Each offset lookup calls Intl, which is too slow on Hermes to repeat for every list row.
  const offsetsMs = new Map<number, number>();

  return (instantMs) => {
    const intervalIndex = Math.floor(instantMs / OFFSET_INTERVAL_MS);
    const offsetMs = offsetsMs.get(intervalIndex) ?? zone.offset(instantMs) * MINUTE_MS;
    offsetsMs.set(intervalIndex, offsetMs);
    return new Date(instantMs + offsetMs);
  };
}

/** Formats instants in `timezone`. Create one per language and site, and reuse it. */
export function createTimeFormatter(t: TFunction, timezone: string): TimeFormatter {
  const toSiteDate = createZoneConverter(timezone);

  function getDayIndex(instantMs: number): number {
    return Math.floor(toSiteDate(instantMs).getTime() / DAY_MS);
  }

  function getRelativeDayKey(
    instantMs: number,
    nowMs: number,
  ): (typeof RELATIVE_DAY_KEYS)[number] | undefined {
    return RELATIVE_DAY_KEYS[getDayIndex(instantMs) - getDayIndex(nowMs)];
  }

  function formatTime(instantMs: number): string {
    const date = toSiteDate(instantMs);
    return `${padTwoDigits(date.getUTCHours())}:${padTwoDigits(date.getUTCMinutes())}`;
  }

  function formatDate(instantMs: number, nowMs: number): string {
    const date = toSiteDate(instantMs);
    const month = t(`months.${MONTH_KEYS[date.getUTCMonth()] ?? 'jan'}`);
    const dayAndMonth = `${date.getUTCDate()} ${month}`;
    const year = date.getUTCFullYear();
    return year === toSiteDate(nowMs).getUTCFullYear() ? dayAndMonth : `${dayAndMonth} ${year}`;
  }

  function formatDay(instantMs: number, nowMs: number): string {
    const key = getRelativeDayKey(instantMs, nowMs);
    return key ? t(`time.${key}`) : formatDate(instantMs, nowMs);
  }

  function formatDateTime(instantMs: number, nowMs: number): string {
    return `${formatDay(instantMs, nowMs)}, ${formatTime(instantMs)}`;
  }

  function formatDayAtTime(instantMs: number, nowMs: number): string {
    const key = getRelativeDayKey(instantMs, nowMs);
    const time = formatTime(instantMs);
    return key
      ? t(`time.${key}At`, { time })
      : t('time.dateAt', { date: formatDate(instantMs, nowMs), time });
  }

  function formatDuration(durationMs: number): string {
    const days = Math.floor(durationMs / DAY_MS);
    const hours = Math.floor((durationMs % DAY_MS) / HOUR_MS);
    const minutes = Math.floor((durationMs % HOUR_MS) / MINUTE_MS);
    if (days > 0) {
      return `${days} d ${hours} h`;
    }
    if (hours > 0) {
      return `${hours} h ${padTwoDigits(minutes)} min`;
    }
    return minutes > 0 ? `${minutes} min` : '< 1 min';
  }

  function formatValidityWindow({ validFrom, validTo }: ValidityWindow, nowMs: number): string {
    if (validFrom === undefined) {
      return validTo === undefined
        ? t('time.anyTime')
        : t('time.until', { end: formatDateTime(validTo, nowMs) });
    }
    const start = formatDateTime(validFrom, nowMs);
    if (validTo === undefined) {
      return t('time.from', { start });
    }
    const isSameDay = getDayIndex(validFrom) === getDayIndex(validTo);
    return `${start} – ${isSameDay ? formatTime(validTo) : formatDateTime(validTo, nowMs)}`;
  }

  return {
    formatAge: (instantMs, nowMs) =>
      nowMs - instantMs < MINUTE_MS
        ? t('time.justNow')
        : t('time.ago', { duration: formatDuration(nowMs - instantMs) }),
    formatCalendarDate: (isoDate, nowMs) =>
      formatDate(DateTime.fromISO(isoDate, { zone: timezone }).toMillis(), nowMs),
    formatDateTime,
    formatDay,
    formatDayAtTime,
    formatDuration,
    formatElapsedSeconds: (durationMs) => {
      const seconds = Math.max(0, Math.floor(durationMs / 1000));
      return `${Math.floor(seconds / 60)}:${padTwoDigits(seconds % 60)}`;
    },
    formatTime,
    formatTimestamp: (instantMs, nowMs) =>
      getRelativeDayKey(instantMs, nowMs) === 'today'
        ? formatTime(instantMs)
        : formatDateTime(instantMs, nowMs),
    formatValidityWindow,
    formatWeekday: (instantMs) =>
      t(`weekdays.${WEEKDAY_KEYS[toSiteDate(instantMs).getUTCDay()] ?? 'sun'}`),
    getDayIndex,
  };
}

import { DateTime } from 'luxon';

/** The first and last millisecond that a typed time covers. They differ only for a date alone. */
export interface TypedTime {
  firstMs: number;
  lastMs: number;
}

// No format puts the day and month first as numbers: 01/02/2027 has two readings.
const DATE_FORMATS = [
  'yyyy-M-d',
  'yyyy/M/d',
  'yyyy.M.d',
  'd MMM yyyy',
  'd MMMM yyyy',
  'MMM d yyyy',
  'MMMM d yyyy',
];
const CLOCK_FORMATS = ['H:mm', 'H:mm:ss', 'h:mm a', 'h a'];
const DATE_TIME_FORMATS = DATE_FORMATS.flatMap((date) =>
  CLOCK_FORMATS.map((clock) => `${date} ${clock}`),
);
const ISO_WITH_OFFSET_PATTERN = /^\d{4}-\d\d-\d\d[T ][\d:.]+(Z|[+-]\d\d:\d\d)$/;

/** Reads `text` in `timezone`, unless it is an ISO 8601 time with its own offset. */
export function parseSiteTime(field: string, text: string, timezone: string): TypedTime {
  const trimmedText = text.trim();
  const instant = DateTime.fromISO(trimmedText.replace(' ', 'T'));
  if (ISO_WITH_OFFSET_PATTERN.test(trimmedText) && instant.isValid) {
    return { firstMs: instant.toMillis(), lastMs: instant.toMillis() };
  }

  const date = parseWallClock(trimmedText, DATE_FORMATS);
  if (date) {
    const day = date.setZone(timezone, { keepLocalTime: true });
    return { firstMs: day.startOf('day').toMillis(), lastMs: day.endOf('day').toMillis() };
  }

  const wallClock = parseWallClock(trimmedText, DATE_TIME_FORMATS);
  if (!wallClock) {
    throw new Error(
      `${field} "${text}" is ambiguous or not a date; write it as 2027-01-15 or "2027-01-15 09:00"`,
    );
  }
  const time = wallClock.setZone(timezone, { keepLocalTime: true });
  if (time.hour !== wallClock.hour || time.minute !== wallClock.minute) {
    throw new Error(
      `${field} "${text}" does not exist in ${timezone}: a daylight saving transition skips it`,
    );
  }
  const readings = time.getPossibleOffsets().map((reading) => formatSiteTime(+reading, timezone));
  if (readings.length > 1) {
    throw new Error(
      `${field} "${text}" occurs twice in ${timezone}; write "${readings.join('" or "')}"`,
    );
  }
  return { firstMs: time.toMillis(), lastMs: time.toMillis() };
}

export function formatSiteTime(instantMs: number, timezone: string): string {
  return DateTime.fromMillis(instantMs, { zone: timezone }).toFormat('yyyy-MM-dd HH:mm:ssZZ');
}

/** Parses in UTC, where every wall-clock time exists exactly once. */
function parseWallClock(text: string, formats: string[]): DateTime | undefined {
  const spacedText = text.replace(/(?<=\d)T(?=\d)|[\s,]+/g, ' ').replace(/(?<=\d)(?=[ap]m$)/i, ' ');
  return formats
    .map((format) => DateTime.fromFormat(spacedText, format, { locale: 'en-US', zone: 'utc' }))
    .find((time) => time.isValid);
}

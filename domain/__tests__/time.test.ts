import fc from 'fast-check';

import { DAY_MS, HOUR_MS, MINUTE_MS } from '../limits';
import { getRetryDelayMs, getSiteDayRange } from '../time';

// Each date has a daylight saving transition in its zone.
const TRANSITIONS = [
  ['America/Los_Angeles', '2027-03-14'],
  ['America/Los_Angeles', '2027-11-07'],
  ['Australia/Lord_Howe', '2024-10-06'],
  ['America/Santiago', '2024-04-07'],
  ['America/Santiago', '2024-09-08'],
  ['America/Havana', '2024-03-10'],
  ['America/Havana', '2024-11-03'],
  ['Asia/Beirut', '2024-03-31'],
  ['Atlantic/Azores', '2024-10-27'],
];

const siteInstant = fc.oneof(
  fc.record({
    nowMs: fc.integer({ max: Date.parse('2040-01-01'), min: Date.parse('2020-01-01') }),
    timezone: fc.constantFrom(...Intl.supportedValuesOf('timeZone')),
  }),
  fc
    .tuple(fc.constantFrom(...TRANSITIONS), fc.integer({ max: 96, min: -48 }))
    .map(([[timezone, date], halfHourCount]) => ({
      nowMs: Date.parse(date) + halfHourCount * 30 * MINUTE_MS,
      timezone,
    })),
);

function formatLocalDate(timezone, instantMs) {
  return new Date(instantMs).toLocaleDateString('en-CA', { timeZone: timezone });
}

describe('getSiteDayRange', () => {
  it.each([
    ['an ordinary day', 'America/Los_Angeles', '2027-01-16T07:59Z', '2027-01-15T08:00Z', 24],
    ['local midnight', 'America/Los_Angeles', '2027-01-16T08:00Z', '2027-01-16T08:00Z', 24],
    ['a fractional offset', 'Asia/Kathmandu', '2027-01-15T12:00Z', '2027-01-14T18:15Z', 24],
    ['a skipped hour', 'America/Los_Angeles', '2027-03-14T20:00Z', '2027-03-14T08:00Z', 23],
    ['a repeated hour', 'America/Los_Angeles', '2027-11-07T20:00Z', '2027-11-07T07:00Z', 25],
    ['a skipped midnight', 'America/Santiago', '2024-09-08T15:00Z', '2024-09-08T04:00Z', 23],
    ['a skipped next midnight', 'America/Santiago', '2024-09-07T15:00Z', '2024-09-07T04:00Z', 24],
    ['a repeated midnight', 'America/Havana', '2024-11-03T17:00Z', '2024-11-03T04:00Z', 25],
    ['a repeated next midnight', 'America/Havana', '2024-11-02T17:00Z', '2024-11-02T04:00Z', 24],
  ])('returns the local day for %s', (_, timezone, now, start, hourCount) => {
    expect(getSiteDayRange(timezone, Date.parse(now))).toEqual({
      endMs: Date.parse(start) + hourCount * HOUR_MS,
      startMs: Date.parse(start),
    });
  });

  it('contains nowMs', () => {
    fc.assert(
      fc.property(siteInstant, ({ nowMs, timezone }) => {
        const { endMs, startMs } = getSiteDayRange(timezone, nowMs);
        return startMs <= nowMs && nowMs < endMs;
      }),
    );
  });

  it('covers exactly the local date of nowMs', () => {
    fc.assert(
      fc.property(siteInstant, ({ nowMs, timezone }) => {
        const { endMs, startMs } = getSiteDayRange(timezone, nowMs);
        const hasSameDate = [startMs - 1, startMs, endMs - 1, endMs].map(
          (instantMs) => formatLocalDate(timezone, instantMs) === formatLocalDate(timezone, nowMs),
        );
        expect(hasSameDate).toEqual([false, true, true, false]);
      }),
    );
  });

  it('ends where the next day starts', () => {
    fc.assert(
      fc.property(siteInstant, ({ nowMs, timezone }) => {
        const { endMs } = getSiteDayRange(timezone, nowMs);
        expect(getSiteDayRange(timezone, endMs + DAY_MS / 2).startMs).toBe(endMs);
      }),
    );
  });
});

describe('getRetryDelayMs', () => {
  it.each([
    [1, 2000],
    [2, 4000],
    [3, 8000],
    [8, 256_000],
    [9, 300_000],
    [5000, 300_000],
  ])('returns for attemptCount %d a delay of %d ms', (attemptCount, expectedMs) => {
    expect(getRetryDelayMs(attemptCount)).toBe(expectedMs);
  });

  it('doubles with each attempt, up to 5 minutes', () => {
    fc.assert(
      fc.property(fc.oneof(fc.integer({ max: 12, min: 1 }), fc.integer({ min: 1 })), (count) => {
        expect(getRetryDelayMs(count + 1)).toBe(
          Math.min(2 * getRetryDelayMs(count), 5 * MINUTE_MS),
        );
      }),
    );
  });
});

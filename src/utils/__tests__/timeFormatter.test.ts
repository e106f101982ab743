import { createI18n } from '@/assets/locales';
import { HOUR_MS, MINUTE_MS } from '@domain';

import { createTimeFormatter } from '../timeFormatter';

const TIMEZONE = 'America/Los_Angeles';
const english = createTimeFormatter(createI18n('en').t, TIMEZONE);
const spanish = createTimeFormatter(createI18n('es').t, TIMEZONE);

function parseSiteTime(text) {
  return Date.parse(`${text}-08:00`);
}

const NOW_MS = parseSiteTime('2027-01-10T20:00');

test('formatTime uses the site timezone', () => {
  expect(english.formatTime(Date.parse('2027-01-15T17:30Z'))).toBe('09:30');
});

test('formatTime follows a daylight saving transition', () => {
  const transitionMs = Date.parse('2027-03-14T10:00Z');

  expect([transitionMs - 1, transitionMs].map(english.formatTime)).toEqual(['01:59', '03:00']);
});

test.each([
  ['2027-01-10T00:00', 'Today'],
  ['2027-01-09T23:59', 'Yesterday'],
  ['2027-01-11T00:00', 'Tomorrow'],
  ['2027-01-08T12:00', '8 Jan'],
  ['2026-12-31T23:00', '31 Dec 2026'],
])('formatDay formats %s as %s', (siteTime, expected) => {
  expect(english.formatDay(parseSiteTime(siteTime), NOW_MS)).toBe(expected);
});

test.each([
  ['2027-01-10T09:14', 'today at 09:14'],
  ['2027-01-08T07:00', 'on 8 Jan at 07:00'],
])('formatDayAtTime formats %s as %s', (siteTime, expected) => {
  expect(english.formatDayAtTime(parseSiteTime(siteTime), NOW_MS)).toBe(expected);
});

test.each([
  ['2027-01-10T09:14', '09:14'],
  ['2027-01-09T22:41', 'Yesterday, 22:41'],
])('formatTimestamp formats %s as %s', (siteTime, expected) => {
  expect(english.formatTimestamp(parseSiteTime(siteTime), NOW_MS)).toBe(expected);
});

test('formatCalendarDate takes the month name from the locale', () => {
  expect(spanish.formatCalendarDate('2027-01-08', NOW_MS)).toBe('8 ene');
});

test('formatWeekday uses the site day', () => {
  expect(english.formatWeekday(NOW_MS)).toBe('Sunday');
});

test.each([
  ['2027-01-10T12:00', '2027-01-10T18:00', 'Today, 12:00 – 18:00'],
  ['2027-01-08T07:00', '2027-01-15T19:00', '8 Jan, 07:00 – 15 Jan, 19:00'],
  ['2027-01-08T07:00', undefined, 'From 8 Jan, 07:00'],
  [undefined, '2027-01-15T19:00', 'Until 15 Jan, 19:00'],
  [undefined, undefined, 'Any time'],
])('formatValidityWindow formats %s to %s as %s', (from, to, expected) => {
  const validity = { validFrom: from && parseSiteTime(from), validTo: to && parseSiteTime(to) };

  expect(english.formatValidityWindow(validity, NOW_MS)).toBe(expected);
});

test.each([
  [-5000, '< 1 min'],
  [59_999, '< 1 min'],
  [4 * MINUTE_MS, '4 min'],
  [125 * MINUTE_MS, '2 h 05 min'],
  [76 * HOUR_MS, '3 d 4 h'],
])('formatDuration formats %d ms as %s', (durationMs, expected) => {
  expect(english.formatDuration(durationMs)).toBe(expected);
});

test.each([
  [-MINUTE_MS, 'just now'],
  [59_999, 'just now'],
  [12 * MINUTE_MS, '12 min ago'],
])('formatAge formats an age of %d ms as %s', (ageMs, expected) => {
  expect(english.formatAge(NOW_MS - ageMs, NOW_MS)).toBe(expected);
});

test('formatElapsedSeconds pads the seconds', () => {
  expect(english.formatElapsedSeconds(65_900)).toBe('1:05');
});

test("formatTime uses the phone's timezone until the site is known", () => {
  const { formatTime } = createTimeFormatter(createI18n('en').t, 'system');

  expect(formatTime(new Date(2027, 0, 15, 9, 30).getTime())).toBe('09:30');
});

import { HOUR_MS } from '@domain';

import { getDateRange, getSiteDate, getTimeRange } from '../historyFilters';

test.each([
  ['today', '2027-03-02', '2027-03-02'],
  ['yesterday', '2027-03-01', '2027-03-01'],
  ['last7Days', '2027-02-24', '2027-03-02'],
  ['last30Days', '2027-02-01', '2027-03-02'],
])('resolves the preset %s to %s through %s', (preset, fromDate, toDate) => {
  expect(getDateRange(preset, '2027-03-02')).toEqual({ fromDate, toDate });
});

test("returns the calendar date in the site's timezone", () => {
  expect(getSiteDate('America/Los_Angeles', Date.parse('2027-01-15T03:00Z'))).toBe('2027-01-14');
});

test('covers 25 hours on the day that daylight saving ends', () => {
  const dates = { fromDate: '2027-11-07', toDate: '2027-11-07' };

  const { endMs, startMs } = getTimeRange(dates, 'America/Los_Angeles');

  expect(endMs - startMs).toBe(25 * HOUR_MS);
});

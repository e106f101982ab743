import { parseSiteTime } from '../siteTime';

const parseTime = (text: string) => parseSiteTime('--from', text, 'America/Los_Angeles');

test.each([
  '2027-01-15 21:00',
  ' 2027-01-15T21:00:00 ',
  '2027/1/15 9:00 PM',
  '15 Jan 2027 9pm',
  'January 15, 2027, 21:00',
  '2027-01-16T05:00:00Z',
  '2027-01-15 21:00:00-08:00',
])('reads "%s" as 21:00 at the site', (text) => {
  const expectedMs = Date.parse('2027-01-16T05:00:00Z');

  expect(parseTime(text)).toEqual({ firstMs: expectedMs, lastMs: expectedMs });
});

test('a date covers the whole day on a daylight saving transition', () => {
  expect(parseTime('2027-03-14')).toEqual({
    firstMs: Date.parse('2027-03-14T00:00:00-08:00'),
    lastMs: Date.parse('2027-03-14T23:59:59.999-07:00'),
  });
});

test.each([
  ['01/02/2027', 'is ambiguous or not a date'],
  ['27-01-15', 'is ambiguous or not a date'],
  ['2027-02-30', 'is ambiguous or not a date'],
  ['09:00', 'is ambiguous or not a date'],
  ['2027-03-14 02:30', 'a daylight saving transition skips it'],
  ['2027-11-07 01:30', 'occurs twice'],
])('rejects "%s"', (text, expectedMessage) => {
  expect(() => parseTime(text)).toThrow(expectedMessage);
});

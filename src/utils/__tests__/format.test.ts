import { formatCoordinates, formatNumber, getInitials, shortenName } from '../format';

test.each([
  ['en', '12,840'],
  ['es', '12.840'],
])('formatNumber groups digits in %s', (language, expected) => {
  expect(formatNumber(12_840, language)).toBe(expected);
});

test('formatCoordinates rounds to five decimals', () => {
  expect(formatCoordinates({ lat: 19.432_608, lng: -99.1 })).toBe('19.43261, -99.10000');
});

test.each([
  ['Ana Rivera', 'AR'],
  ['  inés de la Peña ', 'IP'],
  ['Cher', 'C'],
  ['E\u0301ric (courier)', 'ÉC'],
  ['🚚 Иван Петров', 'ИП'],
  ['', ''],
])('getInitials(%j) returns %j', (name, expected) => {
  expect(getInitials(name)).toBe(expected);
});

test.each([
  ['a'.repeat(40), 'a'.repeat(40)],
  [`${'a'.repeat(39)} Ruiz`, `${'a'.repeat(39)}…`],
  [`${'a'.repeat(39)}🚚b`, `${'a'.repeat(39)}🚚…`],
])('shortenName(%j) returns %j', (name, expected) => {
  expect(shortenName(name)).toBe(expected);
});

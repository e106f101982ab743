import { getValueProblem, normalizeWatchlistValue } from '../watchlistValues';

const ENTRIES = [
  { kind: 'name', value: 'Raúl Ibarra' },
  { kind: 'plate', value: 'XTR-909' },
];

test.each([
  ['name', 'Rui Costa', null],
  ['name', 'Raúl', null],
  ['name', 'XTR-909', null],
  ['name', ' -- ', 'nameRequired'],
  ['name', 'x'.repeat(121), 'nameTooLong'],
  ['name', 'RAUL  IBARRA', 'duplicate'],
  ['plate', 'klm 482', null],
  ['plate', '', 'plateInvalid'],
  ['plate', 'AB#12', 'plateInvalid'],
  ['plate', 'xtr909', 'duplicate'],
])('getValueProblem(%s, %j) returns %s', (kind, text, expectedProblem) => {
  expect(getValueProblem(kind, text, ENTRIES)).toBe(expectedProblem);
});

test('normalizeWatchlistValue collapses the whitespace of a name and keeps its case', () => {
  expect(normalizeWatchlistValue('name', '  Raúl \n Ibarra ')).toBe('Raúl Ibarra');
});

import { getUnitId } from '../unitIds';

test.each(['a101', ' A 101 ', 'A–101', 'Ａ１０１', '#A-101'])(
  '"%s" has the id of A-101',
  (label) => {
    expect(getUnitId('site', label)).toBe(getUnitId('site', 'A-101'));
  },
);

test.each([
  ['1-12', '11-2'],
  ['N-1', 'Ñ-1'],
])('%s and %s have different ids', (firstLabel, secondLabel) => {
  expect(getUnitId('site', firstLabel)).not.toBe(getUnitId('site', secondLabel));
});

test('one label has a different id at each site', () => {
  expect(getUnitId('north', 'A-101')).not.toBe(getUnitId('south', 'A-101'));
});

import fc from 'fast-check';

import { findWatchlistMatches } from '../watchlist';
import { createTextArbitrary } from './arbitraries';

const NAME_ENTRY = { id: 'entry-1', kind: 'name', value: 'José Peña-Ruiz' };
const PLATE_ENTRY = { id: 'entry-2', kind: 'plate', value: 'ABC-123' };
const ENTRIES = [NAME_ENTRY, PLATE_ENTRY];

describe('findWatchlistMatches', () => {
  it.each(['José Peña-Ruiz', 'JOSE PENA RUIZ', ' jose  penaruiz '])(
    'matches the name "%s"',
    (visitorName) => {
      expect(findWatchlistMatches(ENTRIES, { visitorName })).toEqual([NAME_ENTRY]);
    },
  );

  it.each(['ABC-123', 'abc123', 'ABC 123'])('matches the plate "%s"', (plate) => {
    expect(findWatchlistMatches(ENTRIES, { plate, visitorName: 'Ana' })).toEqual([PLATE_ENTRY]);
  });

  it('returns every matching entry', () => {
    const visitor = { plate: 'ABC123', visitorName: 'Jose Pena Ruiz' };

    expect(findWatchlistMatches(ENTRIES, visitor)).toEqual(ENTRIES);
  });

  it.each([
    ['a part of the name', { visitorName: 'José Peña' }],
    ['a longer name', { visitorName: 'José Peña-Ruiz Gil' }],
    ['a part of the plate', { plate: 'ABC-12', visitorName: 'Ana' }],
    ['a name that equals a listed plate', { visitorName: 'ABC-123' }],
  ])('does not match %s', (_, visitor) => {
    expect(findWatchlistMatches(ENTRIES, visitor)).toEqual([]);
  });

  it('does not match an absent plate with an entry that has no letter or digit', () => {
    expect(findWatchlistMatches([{ kind: 'plate', value: '--' }], { visitorName: 'Ana' })).toEqual(
      [],
    );
  });

  it('never throws', () => {
    fc.assert(
      fc.property(createTextArbitrary(), createTextArbitrary(), (value, visitorName) => {
        expect(() =>
          findWatchlistMatches([{ kind: 'name', value }], { visitorName }),
        ).not.toThrow();
      }),
    );
  });
});

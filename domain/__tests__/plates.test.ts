import fc from 'fast-check';

import { isValidPlate, normalizePlate } from '../plates';
import { createStringArbitrary, createTextArbitrary } from './arbitraries';

describe('normalizePlate', () => {
  it.each([
    ['lowercase', 'abc-123', 'ABC-123'],
    ['whitespace', ' abc\u00A0 123\n', 'ABC123'],
    ['an en dash', 'ABC–123', 'ABC-123'],
    ['full-width characters', 'ＡＢＣ－１２３', 'ABC-123'],
    ['invisible formatting characters', '\u200EABC\u200B123', 'ABC123'],
    ['a decomposed letter', 'mu\u0308-12', 'MÜ-12'],
    ['Cyrillic letters', 'а123вс', 'А123ВС'],
  ])('normalizes %s', (_, text, expected) => {
    expect(normalizePlate(text)).toBe(expected);
  });

  it('is idempotent', () => {
    fc.assert(
      fc.property(createTextArbitrary(), (text) => {
        const plate = normalizePlate(text);
        expect(normalizePlate(plate)).toBe(plate);
      }),
    );
  });

  it('returns no whitespace for any text', () => {
    fc.assert(fc.property(createTextArbitrary(), (text) => !/\s/.test(normalizePlate(text))));
  });

  it('ignores case and spaces in any Latin plate', () => {
    fc.assert(
      fc.property(createStringArbitrary('ABCIZÑ0189-', 2, 10), (plate) => {
        expect(normalizePlate([...plate.toLowerCase()].join(' '))).toBe(plate);
      }),
    );
  });
});

describe('isValidPlate', () => {
  it.each(['A1', 'ABC-123', 'ABCDE-1234', '京A12345', '12가3456', 'А123ВС', 'दिल्ली12'])(
    'accepts "%s"',
    (plate) => {
      expect(isValidPlate(plate)).toBe(true);
    },
  );

  it.each(['', 'A', 'ABCDE-12345', '--', 'AB.123', 'AB/123', 'AB 123', 'AB😀', 'AB12\n'])(
    'rejects %j',
    (plate) => {
      expect(isValidPlate(plate)).toBe(false);
    },
  );

  it('accepts only 2 to 10 characters for any text', () => {
    fc.assert(
      fc.property(createTextArbitrary(14), (text) => {
        const characterCount = [...text].length;
        return !isValidPlate(text) || (characterCount >= 2 && characterCount <= 10);
      }),
    );
  });
});

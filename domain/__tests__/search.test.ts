import fc from 'fast-check';

import { MAX_NAME_LENGTH, MAX_SEARCH_TOKENS } from '../limits';
import { normalizePlate } from '../plates';
import { createSearchTokens, foldText, getQueryToken, matchesSearchQuery } from '../search';
import { createStringArbitrary, createTextArbitrary } from './arbitraries';

const RECORD = { plate: 'ABC-1234', unitLabel: 'B-204', visitorName: 'Inés de la Peña' };

const LETTERS = 'abcdefghijklmnopqrstuvwxyz';
const HANGUL_SYLLABLES = '김민준박선영정현숙강동원한석봉윤철홍길';

// Long punctuated words and decomposing scripts produce the most tokens per character.
const name = fc.oneof(
  createTextArbitrary(MAX_NAME_LENGTH),
  createStringArbitrary(`${LETTERS}--- `, 100, MAX_NAME_LENGTH),
  createStringArbitrary(`${HANGUL_SYLLABLES}---  `, 100, MAX_NAME_LENGTH),
);
const searchableRecord = fc.record(
  { plate: createTextArbitrary(10).map(normalizePlate), unitLabel: name, visitorName: name },
  { requiredKeys: ['unitLabel', 'visitorName'] },
);

/** Every prefix of every word and word part of `record`, and every suffix of its plate. */
function getCandidateQueries({ plate = '', unitLabel, visitorName }) {
  const text = `${visitorName} ${unitLabel}`;
  const words = [...text.split(' '), ...text.split(/[ -]/), ...text.replace(/-/g, '').split(' ')];
  const prefixes = words.flatMap((word) => [1, 2, 5, 20].map((length) => word.slice(0, length)));
  return [...new Set([...prefixes, ...[...plate].map((_, index) => plate.slice(index))])];
}

describe('matchesSearchQuery', () => {
  it.each([
    ['an empty query', ''],
    ['only punctuation', ' - '],
    ['words without diacritics', 'ines pena'],
    ['uppercase', 'PEÑA'],
    ['decomposed diacritics', 'Pen\u0303a'],
    ['words in another order', 'pena ines'],
    ['a word prefix', 'pe'],
    ['the unit as written', 'B-204'],
    ['the unit without its hyphen', 'b204'],
    ['a part of the unit', '204'],
    ['the plate with a space', 'abc 1234'],
    ['the middle of the plate', 'c12'],
    ['name, unit and plate together', 'ines 204 1234'],
    ['an invisible character inside a word', 'Pe\u00ADña'],
  ])('matches %s', (_, query) => {
    expect(matchesSearchQuery(RECORD, query)).toBe(true);
  });

  it.each([
    ['the middle of a name', 'nes'],
    ['one absent word', 'ines garcia'],
    ['another plate', 'abc-999'],
    ['a word longer than the name', 'penalosa'],
  ])('does not match %s', (_, query) => {
    expect(matchesSearchQuery(RECORD, query)).toBe(false);
  });

  it.each([
    ["O'Brien", 'obrien'],
    ["O'Brien", 'brien'],
    ["O'Brien", 'o’brien'],
    ['Anne Marie', 'anne-marie'],
    ['Hawaiʻi', 'hawaii'],
    ['OʼBrien', "o'brien"],
    ['O´Brien', 'obrien'],
    ['Strauß', 'STRAUSS'],
    ['Łukasz Sørensen', 'lukasz sorensen'],
    ['Işık', 'ISIK'],
    ['İpek', 'ipek'],
    ['Guðrún Þórsdóttir', 'gudrun thors'],
    ['Κώστας', 'ΚΩΣ'],
    ['Пётр', 'петр'],
    ['مُحَمَّد', 'محمد'],
    ['李明', '李'],
    ['김민준', '김민'],
  ])('matches the name "%s" with "%s"', (visitorName, query) => {
    expect(matchesSearchQuery({ unitLabel: '', visitorName }, query)).toBe(true);
  });

  it('matches any record with its own name, unit and plate', () => {
    fc.assert(
      fc.property(searchableRecord, (record) =>
        Object.values(record).every((query) => matchesSearchQuery(record, query)),
      ),
    );
  });

  it('never throws', () => {
    fc.assert(
      fc.property(searchableRecord, createTextArbitrary(), (record, query) => {
        expect(() => matchesSearchQuery(record, query)).not.toThrow();
      }),
    );
  });
});

describe('foldText', () => {
  it('keeps only folded letters and digits', () => {
    expect(foldText(' José-María  2º ')).toBe('josemaria2o');
  });

  it('is idempotent', () => {
    fc.assert(
      fc.property(createTextArbitrary(), (text) => {
        expect(foldText(foldText(text))).toBe(foldText(text));
      }),
    );
  });
});

describe('getQueryToken', () => {
  it('returns the longest word', () => {
    expect(getQueryToken('de la Peña')).toBe('pena');
  });

  it('returns the first part of a word with punctuation', () => {
    expect(getQueryToken('ABC-1234')).toBe('abc');
  });

  it('truncates a word to the token length', () => {
    expect(getQueryToken('Wolfeschlegelstein')).toBe('wolfeschlege');
  });

  it('returns null for a query without words', () => {
    expect(getQueryToken(' - ')).toBeNull();
  });
});

describe('createSearchTokens', () => {
  it('returns the word prefixes and the plate substrings once each', () => {
    const tokens = createSearchTokens({ plate: 'A-12', unitLabel: '7', visitorName: 'Ana' });

    expect(tokens.sort()).toEqual(['1', '12', '2', '7', 'a', 'a1', 'a12', 'an', 'ana']);
  });

  it('returns no token for a record without text', () => {
    expect(createSearchTokens({ unitLabel: '', visitorName: '' })).toEqual([]);
  });

  it('returns at most MAX_SEARCH_TOKENS for any record', () => {
    fc.assert(
      fc.property(
        searchableRecord,
        (record) => createSearchTokens(record).length <= MAX_SEARCH_TOKENS,
      ),
    );
  });

  it('includes the token of every query that matches the record', () => {
    fc.assert(
      fc.property(searchableRecord, (record) => {
        const tokens = new Set([null, ...createSearchTokens(record)]);
        const missedQueries = getCandidateQueries(record).filter(
          (query) => !tokens.has(getQueryToken(query)) && matchesSearchQuery(record, query),
        );
        expect(missedQueries).toEqual([]);
      }),
    );
  });
});

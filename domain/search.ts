import { getAlphanumericRuns } from './alphanumeric';
import { MAX_SEARCH_TOKENS } from './limits';

export interface SearchableRecord {
  plate?: string;
  unitLabel: string;
  visitorName: string;
}

/** The folded text of a record. Compute it once per record, not once per keystroke. */
export interface SearchKey {
  plate: string;
  /** Every word of the name and unit, each preceded by one space. */
  words: string;
}

type SearchMatcher = (key: SearchKey) => boolean;

const MAX_TOKEN_LENGTH = 12;

// Letters that Unicode decomposition does not reduce to a base letter.
const LETTER_FOLDS: Record<string, string> = {
  æ: 'ae',
  đ: 'd',
  ð: 'd',
  ħ: 'h',
  ı: 'i',
  ł: 'l',
  ø: 'o',
  œ: 'oe',
  ß: 'ss',
  þ: 'th',
  ς: 'σ',
};
const FOLDED_LETTER_PATTERN = new RegExp(`[${Object.keys(LETTER_FOLDS).join('')}]`, 'g');

// Both are typed as apostrophes. Unicode decomposes the accent into a space, and classifies the
// modifiers, such as the ʻokina, as letters.
const ACUTE_ACCENT_PATTERN = /´/g;
const MODIFIER_APOSTROPHE_PATTERN = /[\u02B9-\u02BF]/g;

/** Folds case and diacritics. Returns the punctuation-separated parts of each word of `text`. */
export function splitFoldedWords(text: string): string[][] {
  return text
    .replace(ACUTE_ACCENT_PATTERN, "'")
    .normalize('NFKD')
    .replace(MODIFIER_APOSTROPHE_PATTERN, "'")
    .toLowerCase()
    .replace(/\p{M}/gu, '')
    .replace(FOLDED_LETTER_PATTERN, (letter) => LETTER_FOLDS[letter] ?? letter)
    .split(/\s+/)
    .map(getAlphanumericRuns)
    .filter((parts) => parts.length > 0);
}

/** Reduces `text` to its folded letters and digits. */
export function foldText(text: string): string {
  return splitFoldedWords(text).flat().join('');
}

export function createSearchKey({ plate, unitLabel, visitorName }: SearchableRecord): SearchKey {
  const words = splitFoldedWords(`${visitorName} ${unitLabel}`).flatMap((parts) =>
    parts.length > 1 ? [parts.join(''), ...parts] : parts,
  );
  return { plate: plate ? foldText(plate) : '', words: ` ${words.join(' ')}` };
}

/**
 * Every word of `query` must be a prefix of a word of the name or unit, or a substring of the
 * plate. A word with punctuation matches either joined or part by part.
 */
export function createSearchMatcher(query: string): SearchMatcher {
  return combineMatchers(splitFoldedWords(query).map(createWordMatcher));
}

function createWordMatcher(parts: string[]): SearchMatcher {
  const matchesJoined = createTermMatcher(parts.join(''));
  if (parts.length === 1) {
    return matchesJoined;
  }
  const matchesParts = combineMatchers(parts.map(createTermMatcher));
  return (key) => matchesJoined(key) || matchesParts(key);
}

function createTermMatcher(term: string): SearchMatcher {
  const wordPrefix = ` ${term}`;
  return ({ plate, words }) => words.includes(wordPrefix) || (plate !== '' && plate.includes(term));
}

/** Requires all of `matchers`. Unlike `every`, it allocates no closure for each record. */
function combineMatchers([first = () => true, ...rest]: SearchMatcher[]): SearchMatcher {
  return rest.reduce((left, right) => (key) => left(key) && right(key), first);
}

export function matchesSearchQuery(record: SearchableRecord, query: string): boolean {
  return createSearchMatcher(query)(createSearchKey(record));
}

/**
 * The `searchTokens` of an access event: the word prefixes and the plate substrings. A name and a
 * unit of MAX_NAME_LENGTH fit in MAX_SEARCH_TOKENS unless folding expands most of their characters.
 */
export function createSearchTokens(record: SearchableRecord): string[] {
  const key = createSearchKey(record);
  const plateSuffixes = [...key.plate].map((_, index, characters) =>
    characters.slice(index).join(''),
  );
  const tokens = [...plateSuffixes, ...key.words.split(' ')].flatMap(getPrefixes);
  return [...new Set(tokens)].slice(0, MAX_SEARCH_TOKENS);
}

/**
 * Returns the longest token that every record matching `query` has in its `searchTokens`, or null
 * when `query` has no words.
 */
export function getQueryToken(query: string): string | null {
  const tokens = splitFoldedWords(query).flatMap(([firstPart = '']) => getPrefixes(firstPart));
  return tokens.sort((left, right) => right.length - left.length)[0] ?? null;
}

function getPrefixes(word: string): string[] {
  const characters = [...word].slice(0, MAX_TOKEN_LENGTH);
  return characters.map((_, index) => characters.slice(0, index + 1).join(''));
}

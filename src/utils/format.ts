import type { Coordinates } from '@domain';

import { getAlphanumericRuns } from '@domain';

// Five decimals resolve about one metre.
const COORDINATE_DECIMALS = 5;
const MAX_SHORT_NAME_LENGTH = 40;

export function formatNumber(value: number, language: string): string {
  return value.toLocaleString(language);
}

/** Uses a decimal point in every language, so that the text can be typed into a map. */
export function formatCoordinates({ lat, lng }: Coordinates): string {
  return `${lat.toFixed(COORDINATE_DECIMALS)}, ${lng.toFixed(COORDINATE_DECIMALS)}`;
}

/** The first letter or digit of the first and last words; empty when `name` has none. */
export function getInitials(name: string): string {
  const initials = name
    .normalize('NFC')
    .split(/\s+/)
    .flatMap((word) => [...getAlphanumericRuns(word).join('')].slice(0, 1));
  const [first = '', ...rest] = initials;
  return `${first}${rest.at(-1) ?? ''}`.toUpperCase();
}

/** For a name inside a short message, whose other words must stay visible. */
export function shortenName(name: string): string {
  const characters = [...name];
  return characters.length > MAX_SHORT_NAME_LENGTH
    ? `${characters.slice(0, MAX_SHORT_NAME_LENGTH).join('').trimEnd()}…`
    : name;
}

/** Pasted text can bring line breaks and tabs into a single-line field. */
export function normalizeLine(text: string): string {
  return text.replace(/\s+/g, ' ').trim();
}

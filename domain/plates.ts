import { getAlphanumericRuns } from './alphanumeric';
import { normalizeTypedCode } from './typedCodes';

const PLATE_LENGTH_PATTERN = /^.{2,10}$/u;
const MARK_OR_HYPHEN_PATTERN = /[\p{M}-]/gu;

/** Uppercases, removes whitespace, and maps full-width characters and dashes to plain ones. */
export function normalizePlate(text: string): string {
  return normalizeTypedCode(text).toUpperCase().normalize('NFC');
}

/** `plate` is a normalized plate: 2 to 10 letters, digits or hyphens, in any script. */
export function isValidPlate(plate: string): boolean {
  const characters = plate.replace(MARK_OR_HYPHEN_PATTERN, '');
  return PLATE_LENGTH_PATTERN.test(plate) && getAlphanumericRuns(characters)[0] === characters;
}

import { getAlphanumericRuns } from './alphanumeric';
import { normalizeTypedCode } from './typedCodes';

const PLATE_PATTERN = /^[\p{L}\p{M}\p{N}-]{2,10}$/u;

/** Uppercases, removes whitespace, and maps full-width characters and dashes to plain ones. */
export function normalizePlate(text: string): string {
  return normalizeTypedCode(text).toUpperCase().normalize('NFC');
}

/** `plate` is a normalized plate: 2 to 10 letters, digits or hyphens, in any script. */
export function isValidPlate(plate: string): boolean {
  return PLATE_PATTERN.test(plate) && getAlphanumericRuns(plate).length > 0;
}

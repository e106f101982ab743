import { createHash } from 'node:crypto';

const UNIT_ID_LENGTH = 24;

/**
 * The identity of a unit label. It ignores case, width and separators ("a 101" is "A-101"), except
 * that a separator between two digits counts ("1-12" is not "11-2"). Accents count: N is not Ñ.
 */
export function getUnitKey(label: string): string {
  const normalizedLabel = label.normalize('NFKC').toLowerCase();
  return normalizedLabel
    .replace(/[^\p{L}\p{M}\p{N}]+/gu, ' ')
    .replace(/(?<!\p{N}) | (?!\p{N})/gu, '');
}

/** The same site and label always give the same id, so a repeated import updates in place. */
export function getUnitId(siteId: string, label: string): string {
  const hash = createHash('sha256').update(`${siteId}/${getUnitKey(label)}`);
  return hash.digest('hex').slice(0, UNIT_ID_LENGTH);
}

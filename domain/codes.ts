import { MAX_CODE_LENGTH } from './limits';
import { normalizeTypedCode } from './typedCodes';

export interface QrPayload {
  passId: string;
  signature: string;
  siteId: string;
}

/** Omits 0, 1, I, L and O, which are confused with each other. */
export const SHORT_CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';
export const SHORT_CODE_LENGTH = 8;

// Firestore reserves document ids of the form __name__, so no passId has that form.
const QR_PATTERN = /^v1\.(?!__[\w-]*__\.)([\w-]{1,128})\.([\w-]{1,128})\.([\w-]+)$/i;
const SHORT_CODE_PATTERN = new RegExp(`^[${SHORT_CODE_ALPHABET}]{${SHORT_CODE_LENGTH}}$`);

export function formatQrPayload({ passId, signature, siteId }: QrPayload): string {
  return `v1.${passId}.${siteId}.${signature}`;
}

/** Ignores whitespace, which line wrapping adds to a pasted code. */
export function parseQrPayload(text: string): QrPayload | null {
  if (text.length > MAX_CODE_LENGTH) {
    return null;
  }
  const [, passId, siteId, signature] = QR_PATTERN.exec(normalizeTypedCode(text)) ?? [];
  return passId && siteId && signature ? { passId, signature, siteId } : null;
}

/** Uppercases `text`, and removes its whitespace and hyphens. */
export function normalizeShortCode(text: string): string {
  return normalizeTypedCode(text).replace(/-/g, '').toUpperCase();
}

/** Returns the canonical short code, ignoring case, whitespace and hyphens. */
export function parseShortCode(text: string): string | null {
  if (text.length > MAX_CODE_LENGTH) {
    return null;
  }
  const shortCode = normalizeShortCode(text);
  return SHORT_CODE_PATTERN.test(shortCode) ? shortCode : null;
}

import { createHash, createHmac, randomInt, timingSafeEqual } from 'node:crypto';

import type { QrPayload } from '@domain';

import { SHORT_CODE_ALPHABET, SHORT_CODE_LENGTH } from '@domain';

export function signPass(signingKey: string, passId: string, siteId: string): string {
  return createHmac('sha256', signingKey).update(`v1.${passId}.${siteId}`).digest('base64url');
}

export function hashSignature(signature: string): string {
  return createHash('sha256').update(signature).digest('hex');
}

/** Compares in constant time. The hashes give both operands the same length. */
export function hasValidSignature(signingKey: string, payload: QrPayload): boolean {
  const expectedSignature = signPass(signingKey, payload.passId, payload.siteId);
  return timingSafeEqual(
    Buffer.from(hashSignature(payload.signature)),
    Buffer.from(hashSignature(expectedSignature)),
  );
}

export function generateShortCode(): string {
  return Array.from({ length: SHORT_CODE_LENGTH }, () =>
    SHORT_CODE_ALPHABET.charAt(randomInt(SHORT_CODE_ALPHABET.length)),
  ).join('');
}

/** The id in `passCodes`. It is keyed because a plain hash of 8 characters can be enumerated. */
export function hashShortCode(signingKey: string, shortCode: string): string {
  return createHmac('sha256', signingKey).update(`short-code.${shortCode}`).digest('hex');
}

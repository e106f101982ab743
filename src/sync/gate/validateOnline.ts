import { getAccessErrorReason } from '@/data/firebase/errors';
import { cachePasses, cacheRecords } from '@/store';
import { formatQrPayload, parseQrPayload, parseShortCode } from '@domain';

import type { Services } from '../types';
import type { ValidationResult } from './validationResult';

/** The form of `text` that is sent to the server, or null when `text` is malformed. */
export function getCanonicalCode(text: string): string | null {
  const payload = parseQrPayload(text);
  return payload ? formatQrPayload(payload) : parseShortCode(text);
}

/** Caches the pass and its open visit. Resolves to null without an answer. Never rejects. */
export async function validateOnline(
  { server, store }: Services,
  canonicalCode: string,
  timeoutMs?: number,
): Promise<ValidationResult | null> {
  try {
    const response = await server.callFunction('validatePass', { code: canonicalCode }, timeoutMs);
    const { openVisit, pass, rejectionReason, serverNowMs } = response;
    if (pass) {
      store.dispatch(cachePasses([pass]));
    }
    if (openVisit) {
      store.dispatch(cacheRecords({ visits: [openVisit] }));
    }
    return pass && !rejectionReason
      ? { confirmedAt: serverNowMs, pass, status: 'valid' }
      : { pass, reason: rejectionReason ?? 'invalid_code', status: 'rejected' };
  } catch (error) {
    // The server would refuse the entry of this session too, so the cache must not admit it.
    return getAccessErrorReason(error) ? { cause: 'access_refused', status: 'unverified' } : null;
  }
}

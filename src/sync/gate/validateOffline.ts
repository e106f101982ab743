import { requireSessionUser, selectPass } from '@/store';
import { parseQrPayload, parseShortCode } from '@domain';

import type { Services } from '../types';
import type { ValidationResult } from './validationResult';

import { applyPassRules } from './validationResult';

/** Takes constant time. The result has a pass only when the signature of `code` is genuine. */
export async function validateOffline(
  { clock, device, store }: Services,
  code: string,
): Promise<ValidationResult> {
  if (parseShortCode(code)) {
    return { cause: 'short_code', status: 'unverified' };
  }
  const payload = parseQrPayload(code);
  if (!payload) {
    return { reason: 'invalid_code', status: 'rejected' };
  }
  if (payload.siteId !== requireSessionUser(store.getState()).siteId) {
    return { reason: 'wrong_site', status: 'rejected' };
  }
  const signatureHash = await device.crypto.hashSha256(payload.signature);
  const pass = selectPass(store.getState(), payload.passId);
  if (!pass) {
    return { cause: 'not_cached', status: 'unverified' };
  }
  return signatureHash === pass.signatureHash
    ? applyPassRules({ pass, status: 'verified_offline' }, clock.getNowMs())
    : { reason: 'invalid_code', status: 'rejected' };
}

import type { AppState } from '@/store';
import type { Pass } from '@domain';

import { applyConsumedMark, selectPass } from '@/store';

import type { ValidationResult } from './validationResult';

import { applyPassRules, isAdmissible } from './validationResult';

/** The validations of one code. Each result is absent until it has completed. */
export interface Validations {
  /** True when the server request has failed or timed out, or the server is unreachable. */
  canCacheDecide: boolean;
  isAnswerOutstanding: boolean;
  offline?: ValidationResult;
  /** Null when the request failed. */
  online?: ValidationResult | null;
}

function getLatestPass(state: AppState, pass: Pass): Pass {
  return selectPass(state, pass.id) ?? applyConsumedMark(state.outbox.consumedPassTimes, pass);
}

/**
 * The server's result replaces the cache's. A result that allows entry is checked again, against
 * the latest cached pass, the consumed mark and `nowMs`.
 */
export function getCurrentResult(
  state: AppState,
  { canCacheDecide, offline, online }: Validations,
  nowMs: number,
): ValidationResult {
  const result = online ?? (canCacheDecide ? offline : undefined);
  if (!result) {
    return { pass: offline?.pass, status: 'checking' };
  }
  return isAdmissible(result)
    ? applyPassRules({ ...result, pass: getLatestPass(state, result.pass) }, nowMs)
    : result;
}

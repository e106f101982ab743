import { shallowEqual } from 'react-redux';

import type { AdmissionProblem, Pass, ScanRejectionReason } from '@domain';

import { getPassRejectionReason, SCAN_REJECTION_REASONS } from '@domain';

/** `access_refused`: the server refused the session or the account, not the pass. */
export type UnverifiedCause = 'access_refused' | 'not_cached' | 'short_code';

/** `valid` is green, `verified_offline` amber, `rejected` and `unverified` red. */
export type ValidationResult =
  | { cause: UnverifiedCause; pass?: undefined; status: 'unverified' }
  | { confirmedAt: number; pass: Pass; status: 'valid' }
  | { pass: Pass; status: 'verified_offline' }
  | { pass?: Pass; reason: ScanRejectionReason; status: 'rejected' }
  | { pass?: Pass; status: 'checking' };

export type AdmissibleResult = Extract<ValidationResult, { status: 'valid' | 'verified_offline' }>;

export function isAdmissible(result: ValidationResult): result is AdmissibleResult {
  return result.status === 'valid' || result.status === 'verified_offline';
}

/** Returns `result`, or its rejection when its pass is not usable at `nowMs`. */
export function applyPassRules(result: AdmissibleResult, nowMs: number): ValidationResult {
  const reason = getPassRejectionReason(result.pass, nowMs);
  return reason ? { pass: result.pass, reason, status: 'rejected' } : result;
}

export function isSameResult(left: ValidationResult, right: ValidationResult): boolean {
  const { pass: leftPass, ...leftFields } = left;
  const { pass: rightPass, ...rightFields } = right;
  return shallowEqual(leftFields, rightFields) && shallowEqual(leftPass, rightPass);
}

/** True when `problem` concerns the pass, rather than something that the guard can supply. */
export function isScanRejection(problem: AdmissionProblem): problem is ScanRejectionReason {
  return SCAN_REJECTION_REASONS.some((reason) => reason === problem);
}

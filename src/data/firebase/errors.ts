import type { AccessErrorDetails } from '@domain';

/**
 * `transient`: retry. `unauthenticated`: the session or account cannot write at present.
 * `refused`: the server rejected this request, and a retry gives the same answer.
 */
export type ErrorClass = 'refused' | 'transient' | 'unauthenticated';

const REFUSAL_CODES = new Set([
  'already-exists',
  'failed-precondition',
  'invalid-argument',
  'not-found',
  'out-of-range',
  'permission-denied',
]);

/** Returns the Firebase error code without its service prefix, or '' for any other error. */
export function getErrorCode(error: unknown): string {
  const { code } = (error ?? {}) as { code?: unknown };
  return typeof code === 'string' ? code.replace(/^\w+\//, '') : '';
}

export function getAccessErrorReason(error: unknown): AccessErrorDetails['reason'] | undefined {
  return (error as { details?: Partial<AccessErrorDetails> } | undefined)?.details?.reason;
}

export function classifyError(error: unknown): ErrorClass {
  const code = getErrorCode(error);
  const reason = getAccessErrorReason(error);
  if (code === 'unauthenticated' || reason === 'account_disabled' || reason === 'no_site') {
    return 'unauthenticated';
  }
  return REFUSAL_CODES.has(code) ? 'refused' : 'transient';
}

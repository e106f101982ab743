import type { FunctionsErrorCode } from 'firebase-functions/https';

import type { AccessErrorDetails } from '@domain';

/** A refused request. Callables send it as an HttpsError; the admin tool prints its message. */
export class RequestError extends Error {
  constructor(
    readonly code: FunctionsErrorCode,
    message: string,
    readonly details?: AccessErrorDetails,
  ) {
    super(message);
    this.name = 'RequestError';
  }
}

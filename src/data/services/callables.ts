import { httpsCallable } from 'firebase/functions';

import type { CallableName, CallableRequest, CallableResponse } from '@domain';

import { withTimeout } from '@domain';

import type { FirebaseClient } from '../firebase/types';

export const REQUEST_TIMEOUT_MS = 15_000;

export async function callFunction<Name extends CallableName>(
  { functions }: FirebaseClient,
  name: Name,
  request: CallableRequest<Name>,
  timeoutMs: number = REQUEST_TIMEOUT_MS,
): Promise<CallableResponse<Name>> {
  const callable = httpsCallable<unknown, CallableResponse<Name>>(functions, name, {
    timeout: timeoutMs,
  });
  // The SDK would encode an undefined field as null, and its own timeout excludes the token fetch.
  const definedFields: unknown = JSON.parse(JSON.stringify(request));
  const { data } = await withTimeout(callable(definedFields), timeoutMs);
  return data;
}

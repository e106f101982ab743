import type { AuthIdentity } from '@/data/services/auth';

import { getErrorCode } from '@/data/firebase/errors';
import { authenticateUser, removeAuthUser } from '@/data/services/auth';
import { fetchUser } from '@/data/services/users';
import { endSession, selectSessionUser, setAccessProblem, startSession } from '@/store';
import { truncateName } from '@domain';

import type { Services } from '../types';

export type SignInFailure =
  | 'account_disabled'
  | 'no_connection'
  | 'no_site'
  | 'site_changed'
  | 'storage_failed'
  | 'too_many_attempts'
  | 'wrong_credentials'
  | 'wrong_password';

const FAILURES_BY_ERROR_CODE: Record<string, SignInFailure> = {
  'invalid-credential': 'wrong_credentials',
  'invalid-email': 'wrong_credentials',
  'missing-password': 'wrong_credentials',
  'too-many-requests': 'too_many_attempts',
  'user-disabled': 'account_disabled',
  'user-not-found': 'wrong_credentials',
  'wrong-password': 'wrong_credentials',
};

/**
 * Starts a session, or renews and unlocks the current one. While a session exists, `email` must be
 * its user's: changing user is a sign-out. Resolves to null on success, and never rejects.
 */
export async function signIn(
  services: Services,
  email: string,
  password: string,
): Promise<SignInFailure | null> {
  const normalizedEmail = email.trim().toLowerCase();
  try {
    const identity = await authenticateUser(services.firebase, normalizedEmail, password);
    const failure = await openSession(services, identity, normalizedEmail);
    if (failure && !selectSessionUser(services.store.getState())) {
      await removeAuthUser(services.firebase);
    }
    return failure;
  } catch (error) {
    const failure = FAILURES_BY_ERROR_CODE[getErrorCode(error)] ?? 'no_connection';
    const hasSession = selectSessionUser(services.store.getState()) !== null;
    if (hasSession && failure === 'account_disabled') {
      services.store.dispatch(setAccessProblem(failure));
    }
    return hasSession && failure === 'wrong_credentials' ? 'wrong_password' : failure;
  }
}

async function openSession(
  { clock, firebase, persistence, store }: Services,
  { issuedAt, role, signedInAt, siteId, userId }: AuthIdentity,
  email: string,
): Promise<SignInFailure | null> {
  if (!role || !siteId) {
    return 'no_site';
  }
  const previousUser = selectSessionUser(store.getState());
  if (previousUser && (previousUser.userId !== userId || previousUser.siteId !== siteId)) {
    return 'site_changed';
  }
  const user = await fetchUser(firebase, userId);
  if (!user || user.disabled) {
    return user ? 'account_disabled' : 'no_site';
  }

  try {
    if (!previousUser) {
      // An interrupted sign-out may have left data behind.
      await persistence.eraseData();
    }
    clock.setServerTime(issuedAt);
    const displayName = truncateName(user.displayName);
    store.dispatch(startSession({ displayName, email, role, signedInAt, siteId, userId }));
    await persistence.flushRecords();
    return null;
  } catch {
    if (previousUser) {
      // The renewal is in effect, and the next successful write stores it.
      return null;
    }
    store.dispatch(endSession());
    return 'storage_failed';
  }
}

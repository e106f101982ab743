import type { User as AuthUser, Unsubscribe } from 'firebase/auth';

import { onIdTokenChanged, signInWithEmailAndPassword, signOut } from 'firebase/auth';

import type { Role } from '@domain';

import { isRole, withTimeout } from '@domain';

import type { FirebaseClient } from '../firebase/types';

import { REQUEST_TIMEOUT_MS } from './callables';

export interface AuthIdentity {
  /** The server time at which the token was issued. */
  issuedAt: number;
  role?: Role;
  /** The `auth_time` claim, from which the server measures the session. */
  signedInAt: number;
  siteId?: string;
  userId: string;
}

async function getAuthIdentity(user: AuthUser): Promise<AuthIdentity> {
  const { claims } = await user.getIdTokenResult();
  return {
    issuedAt: Number(claims.iat) * 1000,
    role: isRole(claims.role) ? claims.role : undefined,
    signedInAt: Number(claims.auth_time) * 1000,
    siteId: typeof claims.siteId === 'string' ? claims.siteId : undefined,
    userId: user.uid,
  };
}

export function authenticateUser(
  { auth }: FirebaseClient,
  email: string,
  password: string,
): Promise<AuthIdentity> {
  const identity = signInWithEmailAndPassword(auth, email, password).then(({ user }) =>
    getAuthIdentity(user),
  );
  return withTimeout(identity, REQUEST_TIMEOUT_MS);
}

/** Removes the refresh token from the keychain. Makes no request. */
export function removeAuthUser({ auth }: FirebaseClient): Promise<void> {
  return signOut(auth);
}

export async function refreshIdToken({ auth }: FirebaseClient): Promise<void> {
  if (auth.currentUser) {
    await withTimeout(auth.currentUser.getIdToken(true), REQUEST_TIMEOUT_MS);
  }
}

export function getAuthUserId({ auth }: FirebaseClient): string | null {
  return auth.currentUser?.uid ?? null;
}

/** Reports the user once the SDK has started, then again at each token change. */
export function listenToAuthUser(
  { auth }: FirebaseClient,
  onUserId: (userId: string | null) => void,
  onIdentity: (identity: AuthIdentity) => void,
): Unsubscribe {
  return onIdTokenChanged(auth, (user) => {
    onUserId(user?.uid ?? null);
    if (user) {
      // Reading the claims of an expired token fails offline; its refresh reports them later.
      getAuthIdentity(user).then(onIdentity, () => undefined);
    }
  });
}

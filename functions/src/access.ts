import type { Firestore } from 'firebase-admin/firestore';
import type { CallableRequest } from 'firebase-functions/https';

import type { AccessErrorDetails, Role, StaffMember, User } from '@domain';

import { hasSupervisorRights, isRole, ROLES, SESSION_DURATION_MS } from '@domain';

import { findRecord, getReference } from './records';
import { RequestError } from './RequestError';

export const SUPERVISOR_ROLES = ROLES.filter(hasSupervisorRights);

/** A signed-in caller with an enabled account: a resident or a staff member. */
export interface Account {
  claims: { role: unknown; siteId: unknown };
  /** Applies to staff only. */
  sessionExpiresAt: number;
  user: User;
}

export function createAccessError(
  reason: AccessErrorDetails['reason'],
  message: string,
): RequestError {
  const code = reason === 'session_expired' ? 'unauthenticated' : 'permission-denied';
  return new RequestError(code, message, { reason });
}

/** Reads the user document, because an ID token outlives a disabled account by up to an hour. */
export async function authenticateAccount(
  firestore: Firestore,
  auth: CallableRequest['auth'],
): Promise<Account> {
  if (!auth) {
    throw new RequestError('unauthenticated', 'the request has no ID token');
  }
  const user = await findRecord(getReference(firestore, 'users', auth.uid));
  if (!user || user.disabled) {
    throw createAccessError('account_disabled', `user ${auth.uid} is disabled or not provisioned`);
  }
  return {
    claims: { role: auth.token.role, siteId: auth.token.siteId },
    sessionExpiresAt: auth.token.auth_time * 1000 + SESSION_DURATION_MS,
    user,
  };
}

/** The claims and the user document must both allow it, so a demotion applies immediately. */
export function authorizeStaff({ claims, user }: Account, roles: readonly Role[]): StaffMember {
  const { displayName, id, role, siteId } = user;
  if (!isRole(claims.role) || !role || !roles.includes(claims.role) || !roles.includes(role)) {
    const received = `claim ${String(claims.role)}, user document ${role}`;
    throw createAccessError('wrong_role', `role must be one of ${roles.join(', ')} (${received})`);
  }
  if (!siteId || claims.siteId !== siteId) {
    throw createAccessError(
      'no_site',
      `the siteId claim ${String(claims.siteId)} must be the siteId of user ${id}`,
    );
  }
  return { displayName, role, siteId, userId: id };
}

export function assertSessionActive({ sessionExpiresAt }: Account, instantMs: number): void {
  if (instantMs >= sessionExpiresAt) {
    const expiry = new Date(sessionExpiresAt).toISOString();
    throw createAccessError('session_expired', `the session expired at ${expiry}`);
  }
}

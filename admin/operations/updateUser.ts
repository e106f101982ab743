import { FieldValue } from 'firebase-admin/firestore';

import type { Role, User } from '@domain';

import { fromDocumentData } from '@domain';

import type { AdminServices } from './types';

import { parseName } from './fields';
import { verifyAssignment } from './verifyAssignment';

/** An undefined field keeps its value. Null removes it; removing the role also removes the site. */
export interface UserChanges {
  disabled?: boolean;
  displayName?: string;
  password?: string;
  role?: null | Role;
  siteId?: null | string;
}

/**
 * Applies `changes` to the account, its claims and its document. A new name or staff role keeps the
 * refresh tokens: revoking them would pause the phone's outbox and panic alerts until a sign-in.
 */
export async function updateUser(
  services: AdminServices,
  userId: string,
  changes: UserChanges,
): Promise<User> {
  const { auth, firestore } = services;
  const reference = firestore.collection('users').doc(userId);
  const [account, snapshot] = await Promise.all([auth.getUser(userId), reference.get()]);
  // An account that was created in the Firebase console has no document yet.
  const storedUser = fromDocumentData<Partial<User>>(snapshot.data() ?? {});

  const role = applyChange(storedUser.role, changes.role);
  const siteId = applyChange(role && storedUser.siteId, changes.siteId);
  const disabled = changes.disabled ?? account.disabled;
  const displayName = parseName(
    'displayName',
    changes.displayName ?? storedUser.displayName ?? account.displayName ?? account.email ?? '',
  );
  await verifyAssignment(services, { role, siteId });

  await auth.updateUser(userId, { disabled, displayName, password: changes.password });
  await auth.setCustomUserClaims(userId, { ...account.customClaims, role, siteId });
  if (disabled || siteId !== storedUser.siteId || changes.password !== undefined) {
    await auth.revokeRefreshTokens(userId);
  }
  // An issued ID token stays valid for up to 1 h, so the rules and functions also read this document.
  const user: User = { authId: userId, disabled, displayName, id: userId, role, siteId };
  await reference.set(
    { ...user, role: role ?? FieldValue.delete(), siteId: siteId ?? FieldValue.delete() },
    { merge: true },
  );
  return user;
}

function applyChange<Value>(
  storedValue: undefined | Value,
  change: null | undefined | Value,
): undefined | Value {
  return change === null ? undefined : (change ?? storedValue);
}

import type { Role, User } from '@domain';

import { toDocumentData } from '@domain';

import type { AdminServices } from './types';

import { parseName } from './fields';
import { verifyAssignment } from './verifyAssignment';

/** Without `role` the account is a resident. A staff account may have no `siteId`. */
export interface UserInput {
  displayName: string;
  email: string;
  password: string;
  role?: Role;
  siteId?: string;
}

export async function createUser(services: AdminServices, input: UserInput): Promise<User> {
  const { auth, firestore } = services;
  const { email, password, role, siteId } = input;
  const displayName = parseName('displayName', input.displayName);
  await verifyAssignment(services, input);

  const { uid } = await auth.createUser({ displayName, email: email.trim(), password });
  const user: User = { authId: uid, disabled: false, displayName, id: uid, role, siteId };
  await firestore.collection('users').doc(uid).set(toDocumentData(user));
  if (role) {
    await auth.setCustomUserClaims(uid, { role, siteId });
  }
  return user;
}

import type { Role, User } from '@domain';

import type { AdminServices } from './types';

import { getReference } from '../../functions/src/records';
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

  const { uid } = await auth.createUser({ displayName, email, password });
  const user: User = { authId: uid, disabled: false, displayName, id: uid, role, siteId };
  await getReference(firestore, 'users', uid).set(user);
  if (role) {
    await auth.setCustomUserClaims(uid, { role, siteId });
  }
  return user;
}

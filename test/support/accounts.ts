import { deleteApp } from 'firebase/app';
import { signInWithEmailAndPassword } from 'firebase/auth';
import { httpsCallable } from 'firebase/functions';
import { randomUUID } from 'node:crypto';

import type { FirebaseClient } from '@/data/firebase/types';
import type { CallableName, CallableRequest, CallableResponse, Role, User } from '@domain';

import type { Login } from '../../dev/logins';

import { createUser } from '../../admin/operations/createUser';
import { EMULATOR_CLIENT_ENVIRONMENT, EMULATOR_PROJECT_ID } from '../../dev/emulators/config';
import { connectFirebaseClient } from '../../dev/emulators/connectFirebaseClient';
import { DEV_PASSWORD } from '../../dev/logins';
import { getAdminServices } from './adminServices';
import { addFileCleanup } from './cleanup';

export type TestUser = Login & User;

const clientsByUserId = new Map<string | null, Promise<FirebaseClient>>();

export async function createTestUser(fields: {
  displayName: string;
  role?: Role;
  siteId?: string;
}): Promise<TestUser> {
  const credentials = { email: `${randomUUID()}@gatelight.test`, password: DEV_PASSWORD };
  const user = await createUser(getAdminServices(), { ...fields, ...credentials });
  return { ...user, ...credentials };
}

async function connectClient(user: TestUser | null) {
  const client = connectFirebaseClient({ appName: randomUUID() });
  addFileCleanup(() => deleteApp(client.auth.app));
  if (user) {
    await signInWithEmailAndPassword(client.auth, user.email, user.password);
  }
  return client;
}

/** Returns a client that signs in as `user` on first use. A null `user` is signed out. */
export function getClientAs(user: TestUser | null) {
  const userId = user?.id ?? null;
  const client = clientsByUserId.get(userId) ?? connectClient(user);
  clientsByUserId.set(userId, client);
  return client;
}

/** Rejects with the SDK's error, whose `code` has the prefix `functions/`. */
export async function callAs<Name extends CallableName>(
  user: TestUser | null,
  name: Name,
  request: CallableRequest<Name>,
) {
  const { functions } = await getClientAs(user);
  const response = await httpsCallable(functions, name)(request);
  return response.data as CallableResponse<Name>;
}

/**
 * Moves the sign-in of `user` to `ageMs` ago. The emulator derives `auth_time` from `lastLoginAt`,
 * so a phone sees the change at its next token refresh, and a new sign-in resets it.
 */
export async function ageSession(user: TestUser, ageMs: number) {
  const { auth } = await getClientAs(user);
  const apiUrl = `http://${EMULATOR_CLIENT_ENVIRONMENT.FIREBASE_AUTH_EMULATOR_HOST}/identitytoolkit.googleapis.com/v1`;
  const response = await fetch(`${apiUrl}/projects/${EMULATOR_PROJECT_ID}/accounts:update`, {
    body: JSON.stringify({ lastLoginAt: String(Date.now() - ageMs), localId: user.id }),
    headers: { Authorization: 'Bearer owner', 'Content-Type': 'application/json' },
    method: 'POST',
  });
  const responseText = await response.text();
  if (!response.ok) {
    throw new Error(`accounts:update returned status ${response.status}: ${responseText}`);
  }
  await auth.currentUser?.getIdToken(true);
}

import { deleteField, doc, getDoc, updateDoc } from 'firebase/firestore/lite';

import type { User } from '@domain';

import { fromDocumentData, withTimeout } from '@domain';

import type { FirebaseClient } from '../firebase/types';

import { REQUEST_TIMEOUT_MS } from './callables';

export async function fetchUser(
  { firestoreLite }: FirebaseClient,
  userId: string,
): Promise<User | null> {
  const snapshot = await withTimeout(
    getDoc(doc(firestoreLite, 'users', userId)),
    REQUEST_TIMEOUT_MS,
  );
  return snapshot.exists() ? fromDocumentData<User>(snapshot.data()) : null;
}

/** A null `pushToken` removes the field. */
export function savePushToken(
  { firestoreLite }: FirebaseClient,
  userId: string,
  pushToken: string | null,
  timeoutMs: number = REQUEST_TIMEOUT_MS,
): Promise<void> {
  const write = updateDoc(doc(firestoreLite, 'users', userId), {
    pushToken: pushToken ?? deleteField(),
  });
  return withTimeout(write, timeoutMs);
}

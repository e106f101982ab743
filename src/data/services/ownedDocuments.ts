import { doc, getDoc, serverTimestamp, setDoc } from 'firebase/firestore/lite';

import type { CollectionRecords } from '@domain';

import { toDocumentData, withTimeout } from '@domain';

import type { FirebaseClient } from '../firebase/types';

import { getErrorCode } from '../firebase/errors';
import { REQUEST_TIMEOUT_MS } from './callables';

const OWNER_FIELDS = {
  accessEvents: 'guardId',
  handoverNotes: 'guardId',
  incidents: 'reportedBy',
  panicAlerts: 'guardId',
} as const;

export type OwnedCollectionName = keyof typeof OWNER_FIELDS;

/** Creates a document under its client uuid. Creating the same document again succeeds. */
export function createOwnedDocument<Name extends OwnedCollectionName>(
  firebase: FirebaseClient,
  collectionName: Name,
  record: CollectionRecords[Name] & { searchTokens?: string[] },
  timeoutMs: number = REQUEST_TIMEOUT_MS,
): Promise<void> {
  const reference = doc(firebase.firestoreLite, collectionName, record.id);
  const data = toDocumentData(record);
  const ownerField = OWNER_FIELDS[collectionName];

  // The rules allow only a create, so they refuse the replay of a write whose response was lost.
  async function acceptReplay(error: unknown): Promise<void> {
    if (getErrorCode(error) !== 'permission-denied') {
      throw error;
    }
    const snapshot = await getDoc(reference);
    if (snapshot.get(ownerField) !== data[ownerField]) {
      throw error;
    }
  }

  const write = setDoc(reference, { ...data, receivedAt: serverTimestamp() });
  return withTimeout(write.catch(acceptReplay), timeoutMs);
}

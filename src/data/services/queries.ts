import type { Query, QueryDocumentSnapshot, Unsubscribe } from 'firebase/firestore';

import {
  collection,
  disableNetwork,
  doc,
  enableNetwork,
  getDocsFromServer,
  limit,
  onSnapshot,
  orderBy,
  query,
  startAfter,
  where,
} from 'firebase/firestore';

import type { CollectionName, CollectionRecords } from '@domain';

import { fromDocumentData, withTimeout } from '@domain';

import type { FirebaseClient } from '../firebase/types';
import type { QueryDefinition } from './queryDefinitions';

import { getErrorCode } from '../firebase/errors';
import { REQUEST_TIMEOUT_MS } from './callables';

export type PageCursor = QueryDocumentSnapshot;

export interface Page<Name extends CollectionName> {
  /** Absent on the last page. */
  nextCursor?: PageCursor;
  records: CollectionRecords[Name][];
}

export interface QueryChanges<Name extends CollectionName> {
  /** False while the SDK is not in sync with the server. */
  isCurrent: boolean;
  records: CollectionRecords[Name][];
  removedIds: string[];
}

function createQuery({ firestore }: FirebaseClient, definition: QueryDefinition): Query {
  const { collectionName, filters, order, siteId } = definition;
  return query(
    collection(firestore, collectionName),
    where('siteId', '==', siteId),
    ...filters.map(({ field, operator, value }) => where(field, operator, value)),
    ...(order ? [orderBy(order.field, order.direction)] : []),
    ...(definition.limit ? [limit(definition.limit)] : []),
  );
}

/** Rejects when offline. `definition.limit` is the page size. */
export async function fetchPage<Name extends CollectionName>(
  firebase: FirebaseClient,
  definition: QueryDefinition<Name>,
  cursor?: PageCursor,
  timeoutMs: number = REQUEST_TIMEOUT_MS,
): Promise<Page<Name>> {
  const pageQuery = query(
    createQuery(firebase, definition),
    ...(cursor ? [startAfter(cursor)] : []),
  );
  // `reconnectListeners` rejects every query in progress with `unavailable`.
  const request = getDocsFromServer(pageQuery).catch((error: unknown) => {
    if (getErrorCode(error) !== 'unavailable') {
      throw error;
    }
    return getDocsFromServer(pageQuery);
  });
  const { docs } = await withTimeout(request, timeoutMs);
  return {
    nextCursor: docs.length === definition.limit ? docs[docs.length - 1] : undefined,
    records: docs.map((snapshot) => fromDocumentData(snapshot.data())),
  };
}

/** The listener ends after `onError`. */
export function listenToQuery<Name extends CollectionName>(
  firebase: FirebaseClient,
  definition: QueryDefinition<Name>,
  onChanges: (changes: QueryChanges<Name>) => void,
  onError: (error: unknown) => void,
): Unsubscribe {
  return onSnapshot(
    createQuery(firebase, definition),
    { includeMetadataChanges: true },
    (snapshot) => {
      const changes = snapshot.docChanges();
      onChanges({
        isCurrent: !snapshot.metadata.fromCache,
        records: changes
          .filter(({ type }) => type !== 'removed')
          .map((change) => fromDocumentData(change.doc.data())),
        removedIds: changes.filter(({ type }) => type === 'removed').map((change) => change.doc.id),
      });
    },
    onError,
  );
}

/** Reports the document while it exists. The listener ends after `onError`. */
export function listenToDocument<Name extends CollectionName>(
  { firestore }: FirebaseClient,
  { collectionName, id }: { collectionName: Name; id: string },
  onRecord: (record: CollectionRecords[Name]) => void,
  onError: (error: unknown) => void,
): Unsubscribe {
  return onSnapshot(
    doc(firestore, collectionName, id),
    (snapshot) => {
      if (snapshot.exists()) {
        onRecord(fromDocumentData(snapshot.data()));
      }
    },
    onError,
  );
}

/** Reconnects immediately. After an outage the SDK's own backoff lasts up to 42 s. */
export async function reconnectListeners({ firestore }: FirebaseClient): Promise<void> {
  // The SDK runs both in order. Issued together, no query runs between them.
  await Promise.all([disableNetwork(firestore), enableNetwork(firestore)]);
}

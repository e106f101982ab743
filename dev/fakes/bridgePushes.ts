import type { Firestore, Query } from 'firebase-admin/firestore';

import type { PushPayload } from '@domain';

import { fromDocumentData } from '@domain';

/** A document of `devPushes`, where the functions' fake gateway records each send. */
export interface RecordedPush {
  deliveredUserIds: string[];
  payload: PushPayload;
  sentAt: number;
  userIds: string[];
}

export function queryPushesTo(firestore: Firestore, userId: string): Query {
  return firestore.collection('devPushes').where('userIds', 'array-contains', userId);
}

/**
 * Calls `onPush` for each later push that is delivered to `userId`. Resolves, once the listener is
 * registered, to the function that removes it.
 */
export function bridgePushes(
  firestore: Firestore,
  userId: string,
  onPush: (payload: PushPayload) => void,
): Promise<() => void> {
  return new Promise((resolve, reject) => {
    let isFirstSnapshot = true;
    const unsubscribe = queryPushesTo(firestore, userId).onSnapshot((snapshot) => {
      if (isFirstSnapshot) {
        isFirstSnapshot = false;
        resolve(unsubscribe);
        return;
      }
      snapshot
        .docChanges()
        .filter((change) => change.type === 'added')
        .map((change) => fromDocumentData<RecordedPush>(change.doc.data()))
        .filter((push) => push.deliveredUserIds.includes(userId))
        .forEach((push) => onPush(push.payload));
    }, reject);
  });
}

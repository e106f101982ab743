import type { Firestore } from 'firebase-admin/firestore';

import type { PushSender } from '@domain';

/** A document of `devPushFailures`, whose id is the user that it applies to. */
export interface PushFailure {
  /** `undelivered` skips that user; `throw` fails every send that includes that user. */
  mode: 'throw' | 'undelivered';
}

/** Records each send in Firestore, because every emulated function has its own process. */
export function createFakePushSender(firestore: Firestore): PushSender {
  return {
    async send(userIds, payload) {
      const snapshots = await firestore.getAll(
        ...userIds.map((userId) => firestore.collection('devPushFailures').doc(userId)),
      );
      const failures = snapshots.map((snapshot) => snapshot.data() as PushFailure | undefined);
      const shouldThrow = failures.some((failure) => failure?.mode === 'throw');
      const deliveredUserIds = shouldThrow ? [] : userIds.filter((_, index) => !failures[index]);
      await firestore
        .collection('devPushes')
        .doc()
        .set({ deliveredUserIds, payload, sentAt: new Date(), userIds });
      if (shouldThrow) {
        throw new Error(`simulated failure of a push to userIds ${userIds.join(', ')}`);
      }
      return { deliveredUserIds };
    },
  };
}

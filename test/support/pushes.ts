import type { PushPayload } from '@domain';

import { fromDocumentData } from '@domain';

import type { RecordedPush } from '../../dev/fakes/bridgePushes';

import { queryPushesTo } from '../../dev/fakes/bridgePushes';
import { getAdminServices } from './adminServices';

/** Returns the pushes addressed to `user`, delivered or not, oldest first. */
export async function getPushesTo(user: { id: string }, kind?: PushPayload['kind']) {
  const snapshot = await queryPushesTo(getAdminServices().firestore, user.id).get();
  return snapshot.docs
    .map((document) => fromDocumentData<RecordedPush>(document.data()))
    .filter((push) => !kind || push.payload.kind === kind)
    .sort((first, second) => first.sentAt - second.sentAt);
}

/** Makes every later push to `user` fail. A null `mode` restores delivery. */
export async function failPushesTo(
  user: { id: string },
  mode: 'throw' | 'undelivered' | null = 'undelivered',
) {
  const reference = getAdminServices().firestore.doc(`devPushFailures/${user.id}`);
  await (mode ? reference.set({ mode }) : reference.delete());
}

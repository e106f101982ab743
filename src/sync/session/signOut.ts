import { removeAuthUser } from '@/data/services/auth';
import { savePushToken } from '@/data/services/users';
import {
  endSession,
  hasItemFailed,
  observeStore,
  requireSessionUser,
  selectOutboxItems,
  selectUnsyncedActionCount,
} from '@/store';
import { withTimeout } from '@domain';

import type { Services } from '../types';

const PUSH_TOKEN_TIMEOUT_MS = 2000;
// The wait ends when no item has been sent for this long.
const PROGRESS_TIMEOUT_MS = 4000;

/** Sends what the outbox can. Resolves to the number of actions that a sign-out would lose. */
export async function drainOutbox({ outbox, store }: Services): Promise<number> {
  function getSendableCount(): number {
    return selectOutboxItems(store.getState()).filter((item) => !hasItemFailed(item)).length;
  }

  async function waitForProgress(previousCount: number): Promise<boolean> {
    let unsubscribe: (() => void) | undefined;
    const progress = new Promise<boolean>((resolve) => {
      unsubscribe = observeStore(
        store,
        getSendableCount,
        (count) => count < previousCount && resolve(true),
      );
    });
    return withTimeout(progress, PROGRESS_TIMEOUT_MS)
      .catch(() => false)
      .finally(() => unsubscribe?.());
  }

  outbox.retryNow();
  let isProgressing = store.getState().status.isNetworkConnected;
  while (isProgressing && getSendableCount() > 0) {
    isProgressing = await waitForProgress(getSendableCount());
  }
  return selectUnsyncedActionCount(store.getState());
}

/**
 * Deletes everything of the session from the phone, unsynced items included. Rejects when the
 * deletion fails; the next sign-in repeats it.
 */
export async function signOut({ firebase, persistence, store }: Services): Promise<void> {
  const { userId } = requireSessionUser(store.getState());
  await savePushToken(firebase, userId, null, PUSH_TOKEN_TIMEOUT_MS).catch(() => undefined);
  store.dispatch(endSession());
  await Promise.all([persistence.erase(), removeAuthUser(firebase)]);
}

import { removeAuthUser } from '@/data/services/auth';
import { savePushToken } from '@/data/services/users';
import { endSession, requireSessionUser, selectUnsyncedActionCount, updateStatus } from '@/store';

import type { Services } from '../types';

import { drainOutbox } from './drainOutbox';

const PUSH_TOKEN_TIMEOUT_MS = 2000;

/** After `erase_failed` the session has ended, and the next sign-in repeats the deletion. */
export type SignOutOutcome = 'blocked' | 'erase_failed' | 'signed_out';

/**
 * Deletes everything of the session from the phone. `allowedLossCount` is the number of unsynced
 * actions that the user has agreed to lose; with more than that, the session continues.
 */
export async function signOut(
  { firebase, persistence, store }: Services,
  allowedLossCount: number = 0,
): Promise<SignOutOutcome> {
  const { userId } = requireSessionUser(store.getState());
  await savePushToken(firebase, userId, null, PUSH_TOKEN_TIMEOUT_MS).catch(() => undefined);
  // Counted after the request, because a panic alert can be raised during it.
  if (selectUnsyncedActionCount(store.getState()) > allowedLossCount) {
    // Registers the push token again.
    store.dispatch(updateStatus({ pushState: 'unknown' }));
    return 'blocked';
  }
  store.dispatch(endSession());
  const results = await Promise.allSettled([persistence.eraseData(), removeAuthUser(firebase)]);
  return results.some(({ status }) => status === 'rejected') ? 'erase_failed' : 'signed_out';
}

/** Sends the outbox, and signs out only if that empties it. */
export async function syncAndSignOut(services: Services): Promise<SignOutOutcome> {
  return (await drainOutbox(services)) > 0 ? 'blocked' : signOut(services);
}

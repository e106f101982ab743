import { requireSessionUser, startSession } from '@/store';
import { signIn } from '@/sync/session/signIn';
import { HOUR_MS, SESSION_DURATION_MS } from '@domain';

import { ageSession, waitUntil } from '../../support';

/** Resolves when the site's listeners have their first server snapshot. */
export async function startSignedInRuntime(phone, user) {
  const runtime = await phone.startRuntime();
  await signIn(runtime, user.email, user.password);
  await waitUntil(() => runtime.store.getState().status.isCaughtUp);
  return runtime;
}

/** Ages the session in the token and in the stored session record. */
export async function expireSession({ firebase, persistence, store }, user) {
  const ageMs = SESSION_DURATION_MS + HOUR_MS;
  await ageSession(user, ageMs);
  await firebase.auth.currentUser.getIdToken(true);
  store.dispatch(
    startSession({ ...requireSessionUser(store.getState()), signedInAt: Date.now() - ageMs }),
  );
  await persistence.flushRecords();
  await waitUntil(() => store.getState().status.isSessionExpired);
}

import {
  selectSessionPhase,
  selectSessionUser,
  selectSyncState,
  startSession,
  updateStatus,
} from '@/store';
import { signIn } from '@/sync/session/signIn';
import { signOut } from '@/sync/session/signOut';
import { SESSION_DURATION_MS } from '@domain';

import type { SiteFixture } from '../../support';

import { waitUntil } from '../../support';
import { createPhone } from '../../support/phone/createPhone';

export type Gate = Awaited<ReturnType<typeof createGate>>;

// Allows for a long backlog with retry delays, while the emulator starts its function processes.
const SYNC_TIMEOUT_MS = 150_000;

/** A phone without screens, on which two guards alternate. */
export async function createGate(fixture: SiteFixture) {
  const phone = await createPhone();
  const guards = await Promise.all([fixture.addStaff(), fixture.addStaff()]);
  const ruleRemovers: (() => void)[] = [];
  let runtime = await phone.startRuntime();

  function clearNetworkFaults() {
    ruleRemovers.splice(0).forEach((removeRule) => removeRule());
    phone.goOnline();
  }

  async function signInGuard() {
    clearNetworkFaults();
    expect(await signIn(runtime, guards[0].email, guards[0].password)).toBeNull();
  }

  async function waitForSync() {
    await waitUntil(
      () => {
        const state = runtime.store.getState();
        if (selectSyncState(state) !== 'synced') {
          const { outbox, session, status } = state;
          const requests = phone.network
            .getRequests()
            .slice(-12)
            .map(({ serverStatus, target }) => `${target} ${serverStatus}`);
          const items = outbox.items.map(
            ({ attempts, kind, lastError }) => `${kind} ${attempts} ${lastError}`,
          );
          throw new Error(`not synced: ${JSON.stringify({ items, requests, session, status })}`);
        }
      },
      { timeoutMs: SYNC_TIMEOUT_MS },
    );
  }

  async function unlockApp() {
    if (selectSessionPhase(runtime.store.getState()) === 'expired') {
      await signInGuard();
    }
    runtime.store.dispatch(updateStatus({ isLocked: false }));
  }

  async function recoverFromFaults() {
    clearNetworkFaults();
    await unlockApp();
    await runtime.syncNow();
    await waitForSync();
  }

  await signInGuard();
  await waitForSync();

  return {
    addNetworkRule: (target, action) =>
      ruleRemovers.push(phone.network.addRule({ action, target, times: 1 })),
    async changeGuard() {
      await recoverFromFaults();
      await signOut(runtime);
      guards.reverse();
      await signInGuard();
      await waitForSync();
    },
    /** Moves the sign-in 12 hours back, on the server and on the phone. */
    async expireSession() {
      await fixture.ageSession(guards[0], SESSION_DURATION_MS);
      if (phone.network.getMode() === 'online') {
        await phone.firebase.auth.currentUser?.getIdToken(true);
      }
      const signedInAt = runtime.clock.getMinimumNowMs() - SESSION_DURATION_MS;
      runtime.store.dispatch(
        startSession({ ...selectSessionUser(runtime.store.getState()), signedInAt }),
      );
      await runtime.persistence.flushRecords();
      await waitUntil(() => selectSessionPhase(runtime.store.getState()) === 'expired');
    },
    getGuardId: () => guards[0].id,
    phone,
    recoverFromFaults,
    async restartProcess() {
      await phone.restartProcess();
      runtime = await phone.startRuntime();
    },
    get runtime() {
      return runtime;
    },
    unlockApp,
  };
}

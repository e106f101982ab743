import type { ErrorClass } from '@/data/firebase/errors';
import type { FirebaseClient } from '@/data/firebase/types';
import type { AppStore } from '@/store';
import type { CallableName, CallableRequest, CallableResponse } from '@domain';

import { classifyError, getAccessErrorReason, getErrorCode } from '@/data/firebase/errors';
import { refreshIdToken } from '@/data/services/auth';
import { callFunction, REQUEST_TIMEOUT_MS } from '@/data/services/callables';
import { selectSessionUser, setAccessProblem, updateStatus } from '@/store';

import type { SiteClock } from './createSiteClock';

const PROBE_TIMEOUT_MS = 8000;

/** Calls the functions, and derives the clock offset and reachability from the outcomes. */
export interface ServerConnection {
  /** Rejects after `timeoutMs`, and when the user has changed since the call began. */
  callFunction<Name extends CallableName>(
    name: Name,
    request: CallableRequest<Name>,
    timeoutMs?: number,
  ): Promise<CallableResponse<Name>>;
  /** Classifies the error of a write. It is `refused` only if the account itself is accepted. */
  diagnoseError(error: unknown): Promise<ErrorClass>;
  /** Calls `getServerTime`. Resolves to the class of the failure, or to null on success. */
  probeServer(): Promise<ErrorClass | null>;
}

export function createServerConnection(
  firebase: FirebaseClient,
  store: AppStore,
  clock: SiteClock,
): ServerConnection {
  let activeProbe: Promise<ErrorClass | null> | null = null;

  async function callAsSessionUser<Name extends CallableName>(
    name: Name,
    request: CallableRequest<Name>,
    timeoutMs?: number,
  ): Promise<CallableResponse<Name>> {
    const userId = selectSessionUser(store.getState())?.userId;
    const startedAt = clock.getNowMs();
    const [result] = await Promise.allSettled([callFunction(firebase, name, request, timeoutMs)]);
    if (selectSessionUser(store.getState())?.userId !== userId) {
      throw new Error(`the session of userId ${userId} ended during ${name}`);
    }
    if (result.status === 'rejected') {
      if (getAccessErrorReason(result.reason) === 'account_disabled') {
        store.dispatch(setAccessProblem('account_disabled'));
      }
      throw result.reason;
    }
    // Timers stop in the background, so a response can be handled long after its `serverNowMs`.
    if (clock.getNowMs() - startedAt <= REQUEST_TIMEOUT_MS) {
      clock.setServerTime(result.value.serverNowMs);
    }
    store.dispatch(updateStatus({ isServerReachable: true }));
    return result.value;
  }

  async function requestServerTime(): Promise<ErrorClass | null> {
    const serverMs = store.getState().clock.serverMs;
    try {
      await callAsSessionUser('getServerTime', {}, PROBE_TIMEOUT_MS);
      return null;
    } catch (error) {
      const isUnauthenticated = classifyError(error) === 'unauthenticated';
      const hasOtherCallSucceeded = store.getState().clock.serverMs !== serverMs;
      store.dispatch(
        updateStatus({ isServerReachable: isUnauthenticated || hasOtherCallSucceeded }),
      );
      return isUnauthenticated ? 'unauthenticated' : 'transient';
    } finally {
      activeProbe = null;
    }
  }

  function probeServer(): Promise<ErrorClass | null> {
    activeProbe ??= requestServerTime();
    return activeProbe;
  }

  return {
    async callFunction(name, request, timeoutMs) {
      try {
        return await callAsSessionUser(name, request, timeoutMs);
      } catch (error) {
        // One failed request does not show that the server is unreachable.
        if (classifyError(error) === 'transient') {
          void probeServer();
        }
        throw error;
      }
    },
    async diagnoseError(error) {
      const errorClass = classifyError(error);
      if (errorClass === 'unauthenticated') {
        void refreshIdToken(firebase).catch(() => undefined);
      }
      // An expired session and a captive portal also answer `permission-denied` or `not-found`.
      const isAmbiguous = errorClass === 'refused' && getErrorCode(error) !== 'invalid-argument';
      if (!isAmbiguous) {
        return errorClass;
      }
      // The result of a probe that began before `error` is stale.
      await activeProbe;
      return (await probeServer()) ?? 'refused';
    },
    probeServer,
  };
}

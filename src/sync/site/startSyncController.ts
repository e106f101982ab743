import type { AppState } from '@/store';

import {
  observeStore,
  selectIsAuthenticated,
  selectIsOffline,
  selectSessionPhase,
  updateStatus,
} from '@/store';

import type { Services } from '../types';
import type { SiteSync } from './startSiteSync';

import { startSiteSync } from './startSiteSync';

export interface SyncController {
  stopController(): void;
  syncNow(): Promise<void>;
}

/** Changes whenever the listeners need other rights; null when the server would refuse them. */
function selectSyncKey(state: AppState): string | null {
  const { user } = state.session;
  const phase = selectSessionPhase(state);
  const canRead =
    user && selectIsAuthenticated(state) && (phase === 'active' || phase === 'locked');
  return canRead ? `${user.userId} ${user.role} ${user.signedInAt}` : null;
}

/** Starts and stops syncing as the session, the connection and the app's visibility change. */
export function startSyncController(services: Services): SyncController {
  const { clock, device, outbox, persistence, server, store } = services;
  let siteSync: SiteSync | null = null;

  function restartSiteSync(): void {
    const state = store.getState();
    siteSync?.stopSync();
    siteSync =
      selectSyncKey(state) && state.session.user
        ? startSiteSync(services, state.session.user)
        : null;
    outbox.skipRetryDelays();
  }

  function resumeSync(): void {
    outbox.skipRetryDelays();
    siteSync?.reconnectSources();
  }

  const subscriptions = [
    observeStore(store, selectIsOffline, (isOffline) => !isOffline && resumeSync()),
    observeStore(store, selectSyncKey, restartSiteSync),
    // An expired session has no listeners, but its outbox is still sent.
    observeStore(store, selectIsAuthenticated, outbox.skipRetryDelays),
    device.network.subscribe((isConnected) => {
      // A new connection is presumed to work; the first failed request corrects that.
      const hasReconnected = isConnected && !store.getState().status.isNetworkConnected;
      store.dispatch(
        updateStatus({
          isNetworkConnected: isConnected,
          ...(hasReconnected && { isServerReachable: true }),
        }),
      );
    }),
    device.appState.subscribe((visibility) => {
      if (visibility === 'foreground') {
        resumeSync();
      } else {
        // Timers stop in the background, and the process may not be resumed.
        clock.saveProgress();
        void persistence.flushAll();
      }
    }),
  ];

  return {
    stopController() {
      subscriptions.forEach((unsubscribe) => unsubscribe());
      siteSync?.stopSync();
    },
    async syncNow() {
      restartSiteSync();
      siteSync?.reconnectSources();
      await server.probeServer();
    },
  };
}

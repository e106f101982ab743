import type { SessionUser } from '@/store';

import { reconnectListeners } from '@/data/services/queries';
import { updateStatus } from '@/store';
import { MINUTE_MS } from '@domain';

import type { Services } from '../types';
import type { SupervisedSource } from './superviseSource';
import type { SyncSource } from './syncSource';

import { downloadPasses, downloadUnits } from './downloadChanges';
import { mirrorAccount, mirrorSite } from './mirrorAccount';
import { mirrorCollections } from './mirrorCollections';
import { pruneCache } from './pruneCache';
import { superviseSource } from './superviseSource';

const REFRESH_INTERVAL_MS = 5 * MINUTE_MS;
const PROBE_INTERVAL_MS = 10_000;

export interface SiteSync {
  /** Reconnects without the SDK's backoff, and downloads what changed. */
  reconnectSources(): void;
  stopSync(): void;
}

/** Keeps the cache in sync with the server for one signed-in user. */
export function startSiteSync(services: Services, user: SessionUser): SiteSync {
  const { firebase, server, store } = services;
  let isStopped = false;
  let stalledCheckCount = 0;

  function startSource(source: SyncSource): SupervisedSource {
    return superviseSource(source, () => {
      store.dispatch(updateStatus({ isCaughtUp: sources.every(({ isCurrent }) => isCurrent()) }));
    });
  }

  const downloads = [downloadPasses(services, user), downloadUnits(services, user)].map(
    startSource,
  );
  const listeners = [
    mirrorSite(services, user),
    mirrorAccount(services, user),
    ...mirrorCollections(services, user),
  ].map(startSource);
  const sources = [...downloads, ...listeners];

  async function refreshDownloads(): Promise<void> {
    // The download cursor advances to the server time of this probe.
    await server.probeServer();
    if (!isStopped) {
      pruneCache(store);
      // A download that is not current is still in progress, and would lose its pages.
      downloads
        .filter(({ isCurrent }) => isCurrent())
        .forEach(({ restartSource }) => restartSource());
    }
  }

  function reconnectSources(): void {
    void reconnectListeners(firebase).catch(() => undefined);
    // Restarting the first download would discard its pages.
    const isFirstDownload = store.getState().passes.download === null;
    sources
      .filter((source) => source.hasFailed() || (downloads.includes(source) && !isFirstDownload))
      .forEach(({ restartSource }) => restartSource());
  }

  async function checkConnection(): Promise<void> {
    const { isCaughtUp, isServerReachable } = store.getState().status;
    const hasServerAnswered =
      (!isCaughtUp || !isServerReachable) && (await server.probeServer()) === null;
    // The stream can stall while requests succeed. A server that was unreachable reconnects anyway.
    const isStreamStalled =
      hasServerAnswered && isServerReachable && listeners.some(({ isCurrent }) => !isCurrent());
    stalledCheckCount = isStreamStalled ? stalledCheckCount + 1 : 0;
    // The 1st, 2nd, 4th … check reconnects, so that a slow first snapshot can still complete.
    if (!isStopped && Number.isInteger(Math.log2(stalledCheckCount))) {
      reconnectSources();
    }
  }

  const timers = [
    setInterval(() => void refreshDownloads(), REFRESH_INTERVAL_MS),
    setInterval(() => void checkConnection(), PROBE_INTERVAL_MS),
  ];
  void server.probeServer();

  return {
    reconnectSources,
    stopSync() {
      isStopped = true;
      timers.forEach((timer) => clearInterval(timer));
      sources.forEach(({ stopSource }) => stopSource());
      store.dispatch(updateStatus({ isCaughtUp: false }));
    },
  };
}

import type { PageCursor } from '@/data/services/queries';
import type { IncrementalCollectionName, QueryDefinition } from '@/data/services/queryDefinitions';
import type { SessionUser } from '@/store';
import type { CollectionRecords } from '@domain';

import { fetchPage, listenToQuery } from '@/data/services/queries';
import {
  defineChangesQuery,
  defineLatestChangesQuery,
  defineOldActivePassesQuery,
} from '@/data/services/queryDefinitions';
import { cachePasses, cacheRecords, completeUnitDownload, setPassDownload } from '@/store';
import { MINUTE_MS } from '@domain';

import type { Services } from '../types';
import type { SyncSource } from './syncSource';

import { RETENTION_MS } from './pruneCache';

const PAGE_TIMEOUT_MS = MINUTE_MS;
// A write can commit slightly later than the server timestamp that it carries.
const CURSOR_OVERLAP_MS = MINUTE_MS;

interface IncrementalCollection<Name extends IncrementalCollectionName> {
  /** The queries that together return everything that the cache lacks. */
  getCatchUpQueries(): QueryDefinition<Name>[];
  getListenerQuery(cursorMs: number): QueryDefinition<Name>;
  onCurrent(cursorMs: number): void;
  onRecords(records: CollectionRecords[Name][]): void;
}

/** Downloads the missing changes in pages, then listens for further ones. */
function downloadChanges<Name extends IncrementalCollectionName>(
  { firebase, store }: Services,
  collection: IncrementalCollection<Name>,
): SyncSource {
  return ({ onError, setIsCurrent }) => {
    const cursorMs = store.getState().clock.serverMs - CURSOR_OVERLAP_MS;
    let isStopped = false;
    let stopListener: (() => void) | undefined;

    async function downloadAndListen(): Promise<void> {
      for (const definition of collection.getCatchUpQueries()) {
        let pageCursor: PageCursor | undefined;
        do {
          const page = await fetchPage(firebase, definition, pageCursor, PAGE_TIMEOUT_MS);
          if (isStopped) {
            return;
          }
          collection.onRecords(page.records);
          pageCursor = page.nextCursor;
        } while (pageCursor);
      }
      collection.onCurrent(cursorMs);
      stopListener = listenToQuery(
        firebase,
        collection.getListenerQuery(cursorMs),
        ({ isCurrent, records }) => {
          collection.onRecords(records);
          if (isCurrent) {
            collection.onCurrent(cursorMs);
          }
          setIsCurrent(isCurrent);
        },
        onError,
      );
    }

    downloadAndListen().catch(onError);
    return () => {
      isStopped = true;
      stopListener?.();
    };
  };
}

export function downloadPasses(services: Services, { siteId }: SessionUser): SyncSource {
  const { clock, store } = services;
  return downloadChanges(services, {
    getCatchUpQueries() {
      const state = store.getState();
      if (state.passes.download) {
        return [defineChangesQuery('passes', siteId, state.passes.download.cursorMs)];
      }
      const retentionStartMs = state.clock.serverMs - RETENTION_MS;
      return [
        defineOldActivePassesQuery(siteId, retentionStartMs),
        defineChangesQuery('passes', siteId, retentionStartMs),
      ];
    },
    getListenerQuery: (cursorMs) => defineLatestChangesQuery('passes', siteId, cursorMs),
    onCurrent: (cursorMs) =>
      store.dispatch(setPassDownload({ cursorMs, syncedAt: clock.getNowMs() })),
    onRecords: (passes) => store.dispatch(cachePasses(passes)),
  });
}

export function downloadUnits(services: Services, { siteId }: SessionUser): SyncSource {
  const { store } = services;
  return downloadChanges(services, {
    getCatchUpQueries: () => [
      defineChangesQuery('units', siteId, store.getState().cache.unitCursorMs),
    ],
    getListenerQuery: (cursorMs) => defineLatestChangesQuery('units', siteId, cursorMs),
    onCurrent: (cursorMs) => store.dispatch(completeUnitDownload(cursorMs)),
    onRecords: (units) => store.dispatch(cacheRecords({ units })),
  });
}

import { useEffect, useMemo, useSyncExternalStore } from 'react';

import type { HistoryCriteria } from '@/data/services/historyQuery';
import type { PagingStatus } from '@/sync/history/createHistoryPager';
import type { AccessEvent } from '@domain';

import { useRuntime, useStoreSelector } from '@/hooks/app';
import { selectIsOffline, selectRecentEvents } from '@/store';
import { createHistoryPager } from '@/sync/history/createHistoryPager';
import { fetchHistoryPage } from '@/sync/history/fetchHistoryPage';
import { filterEvents, mergeHistoryEvents } from '@/sync/history/mergeHistoryEvents';

const SEARCH_DEBOUNCE_MS = 300;

interface HistoryEvents {
  events: AccessEvent[];
  loadNextPage: () => void;
  retryLoading: () => void;
  status: 'offline' | PagingStatus;
}

/** Cached and pending events match immediately; the server's pages are merged as they arrive. */
export function useHistoryEvents(criteria: HistoryCriteria): HistoryEvents {
  const runtime = useRuntime();
  const isOffline = useStoreSelector(selectIsOffline);
  const recentEvents = useStoreSelector(selectRecentEvents);
  const pager = useMemo(
    () =>
      createHistoryPager(
        (cursor) => fetchHistoryPage(runtime, criteria, cursor),
        criteria.searchText,
      ),
    [criteria, runtime],
  );
  const pages = useSyncExternalStore(pager.subscribe, pager.getPages);
  const delayMs = criteria.searchText ? SEARCH_DEBOUNCE_MS : 0;

  useEffect(() => {
    const timer = isOffline ? undefined : setTimeout(() => void pager.resumeLoading(), delayMs);
    return () => {
      clearTimeout(timer);
      pager.pauseLoading();
    };
  }, [delayMs, isOffline, pager]);

  const events = useMemo(
    () => mergeHistoryEvents(pages, filterEvents(recentEvents, criteria), isOffline),
    [criteria, isOffline, pages, recentEvents],
  );

  return {
    events,
    loadNextPage() {
      if (!isOffline) {
        void pager.loadNextPage();
      }
    },
    retryLoading: () => void pager.resumeLoading(),
    status: isOffline ? 'offline' : pages.status,
  };
}

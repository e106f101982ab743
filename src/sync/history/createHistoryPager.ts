import type { Page, PageCursor } from '@/data/services/queries';
import type { AccessEvent } from '@domain';

import { HISTORY_PAGE_SIZE } from '@/data/services/historyQuery';
import { filterBySearchQuery } from '@/store';

export type PagingStatus = 'complete' | 'failed' | 'has_more' | 'loading';

export interface HistoryPages {
  /** The matches read so far, newest first. */
  events: AccessEvent[];
  /** The time of the oldest event read, matching or not. Absent before the first response. */
  oldestReadMs?: number;
  status: PagingStatus;
}

export interface HistoryPager {
  getPages(): HistoryPages;
  /** Reads until HISTORY_PAGE_SIZE more events match or the range ends. Never rejects. */
  loadNextPage(): Promise<void>;
  /** Ends the load in progress and discards its response. `resumeLoading` continues it. */
  pauseLoading(): void;
  /** Loads the first page, or continues a load that was paused or has failed. */
  resumeLoading(): Promise<void>;
  subscribe(listener: () => void): () => void;
}

/** A pager serves one query, so a slow response can never reach the results of another. */
export function createHistoryPager(
  fetchEvents: (cursor?: PageCursor) => Promise<Page<'accessEvents'>>,
  searchText: string,
): HistoryPager {
  const listeners = new Set<() => void>();
  let pages: HistoryPages = { events: [], status: 'loading' };
  let cursor: PageCursor | undefined;
  let activeLoad: symbol | undefined;

  function updatePages(changes: Partial<HistoryPages>): void {
    pages = { ...pages, ...changes };
    listeners.forEach((listener) => listener());
  }

  function appendPage({ nextCursor, records }: Page<'accessEvents'>, targetCount: number): void {
    const events = [...pages.events, ...filterBySearchQuery(records, searchText)];
    const unfinishedStatus = events.length < targetCount ? 'loading' : 'has_more';
    cursor = nextCursor;
    updatePages({
      events,
      oldestReadMs: records.at(-1)?.at ?? pages.oldestReadMs,
      status: nextCursor ? unfinishedStatus : 'complete',
    });
  }

  async function loadPage(): Promise<void> {
    const load = Symbol();
    const targetCount = pages.events.length + HISTORY_PAGE_SIZE;
    activeLoad = load;
    updatePages({ status: 'loading' });
    while (activeLoad === load && pages.status === 'loading') {
      const page = await fetchEvents(cursor).catch(() => null);
      if (activeLoad !== load) {
        return;
      }
      if (page) {
        appendPage(page, targetCount);
      } else {
        updatePages({ status: 'failed' });
      }
    }
  }

  return {
    getPages: () => pages,
    async loadNextPage() {
      if (pages.status === 'has_more') {
        await loadPage();
      }
    },
    pauseLoading() {
      activeLoad = undefined;
    },
    async resumeLoading() {
      if (pages.status === 'loading' || pages.status === 'failed') {
        await loadPage();
      }
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

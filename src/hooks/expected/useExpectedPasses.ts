import { useMemo } from 'react';

import type { Pass } from '@domain';

import { useStoreSelector } from '@/hooks/app';
import { filterBySearchQuery, selectIsOffline, selectPassesSyncedAt } from '@/store';
import { selectExpectedPasses } from '@/store/selectors/expected';

interface ExpectedPasses {
  isOffline: boolean;
  passes: Pass[];
  /** Null until the first download has completed. */
  syncedAt: number | null;
}

export function useExpectedPasses(query: string): ExpectedPasses {
  const allPasses = useStoreSelector(selectExpectedPasses);
  return {
    isOffline: useStoreSelector(selectIsOffline),
    passes: useMemo(() => filterBySearchQuery(allPasses, query), [allPasses, query]),
    syncedAt: useStoreSelector(selectPassesSyncedAt),
  };
}

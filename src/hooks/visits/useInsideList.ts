import { useCallback, useMemo, useState } from 'react';

import type { Site, Visit } from '@domain';

import { useNowMs, useStoreSelector } from '@/hooks/app';
import { filterBySearchQuery, selectSearchableVisits, selectSite } from '@/store';
import { isOverstay } from '@domain';

interface InsideList {
  clearFilters: () => void;
  insideCount: number;
  isLoaded: boolean;
  isOverstayOnly: boolean;
  /** The visits that match `query` and the overstay filter, newest first. */
  listedVisits: Visit[];
  nowMs: number;
  overstayCount: number;
  query: string;
  setIsOverstayOnly: (isOverstayOnly: boolean) => void;
  setQuery: (query: string) => void;
  site: null | Site;
}

export function useInsideList(): InsideList {
  const visits = useStoreSelector(selectSearchableVisits);
  const site = useStoreSelector(selectSite);
  const isLoaded = useStoreSelector((state) => state.cache.loadedCollections.visits ?? false);
  const nowMs = useNowMs();
  const [query, setQuery] = useState('');
  const [isOverstayOnly, setIsOverstayOnly] = useState(false);

  const overstayVisits = useMemo(
    () => visits.filter((visit) => isOverstay(visit, site, nowMs)),
    [nowMs, site, visits],
  );
  // The filter chips disappear with the last overstay, so the filter must not stay on.
  if (isOverstayOnly && overstayVisits.length === 0) {
    setIsOverstayOnly(false);
  }
  const searchedVisits = isOverstayOnly ? overstayVisits : visits;
  const listedVisits = useMemo(
    () => filterBySearchQuery(searchedVisits, query),
    [query, searchedVisits],
  );

  const clearFilters = useCallback(() => {
    setQuery('');
    setIsOverstayOnly(false);
  }, []);

  return {
    clearFilters,
    insideCount: visits.length,
    isLoaded,
    isOverstayOnly,
    listedVisits,
    nowMs,
    overstayCount: overstayVisits.length,
    query,
    setIsOverstayOnly,
    setQuery,
    site,
  };
}

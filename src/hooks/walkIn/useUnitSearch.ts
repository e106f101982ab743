import { useMemo } from 'react';

import type { SearchableUnit } from '@/store/selectors/manualEntry';

import { useStoreSelector } from '@/hooks/app';
import { filterBySearchQuery, selectIsOffline } from '@/store';
import { selectSearchableUnits } from '@/store/selectors/manualEntry';

interface UnitSearch {
  isLoaded: boolean;
  isOffline: boolean;
  results: SearchableUnit[];
}

export function useUnitSearch(query: string): UnitSearch {
  const units = useStoreSelector(selectSearchableUnits);
  return {
    isLoaded: useStoreSelector((state) => state.cache.loadedCollections.units === true),
    isOffline: useStoreSelector(selectIsOffline),
    results: useMemo(() => filterBySearchQuery(units, query), [query, units]),
  };
}

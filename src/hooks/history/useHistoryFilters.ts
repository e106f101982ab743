import { useMemo, useState } from 'react';

import type { HistoryCriteria } from '@/data/services/historyQuery';
import type { HistoryFilters } from '@/utils/historyFilters';
import type { Movement } from '@domain';

import { useStoreSelector } from '@/hooks/app';
import { selectTimezone } from '@/store';
import { getDateRange, getSiteDate, getTimeRange } from '@/utils/historyFilters';

type RouteParameters = { todayMovement: Movement } | undefined;

interface HistoryFilterState {
  clearFilters: () => void;
  criteria: HistoryCriteria;
  filters: HistoryFilters;
  todayDate: string;
  updateFilters: (changes: Partial<HistoryFilters>) => void;
}

const NO_FILTERS: HistoryFilters = { searchText: '' };

/** Each navigation with `parameters` replaces the filters. One without keeps them. */
export function useHistoryFilters(parameters: RouteParameters, nowMs: number): HistoryFilterState {
  const timezone = useStoreSelector(selectTimezone);
  const [filters, setFilters] = useState(NO_FILTERS);
  const [appliedParameters, setAppliedParameters] = useState<RouteParameters>();
  if (parameters && parameters !== appliedParameters) {
    setAppliedParameters(parameters);
    setFilters({ ...NO_FILTERS, dates: 'today', movement: parameters.todayMovement });
  }

  const todayDate = useMemo(() => getSiteDate(timezone, nowMs), [nowMs, timezone]);
  const { dates, movement, passType } = filters;
  const searchText = filters.searchText.trim();
  const range = useMemo(
    () => dates && getTimeRange(getDateRange(dates, todayDate), timezone),
    [dates, timezone, todayDate],
  );
  const criteria = useMemo(
    () => ({ movement, passType, range, searchText }),
    [movement, passType, range, searchText],
  );

  return {
    clearFilters: () => setFilters(NO_FILTERS),
    criteria,
    filters,
    todayDate,
    updateFilters: (changes) => setFilters((current) => ({ ...current, ...changes })),
  };
}

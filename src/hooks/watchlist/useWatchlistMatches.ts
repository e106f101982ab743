import { useMemo } from 'react';

import type { WatchlistEntry } from '@domain';

import { useStoreSelector } from '@/hooks/app';
import { selectWatchlistEntries } from '@/store';
import { findWatchlistMatches } from '@domain';

/** Reads the cached watchlist, so it also works offline. `plate` may be the text as typed. */
export function useWatchlistMatches({
  plate,
  visitorName,
}: {
  plate?: string;
  visitorName: string;
}): WatchlistEntry[] {
  const entries = useStoreSelector(selectWatchlistEntries);
  return useMemo(
    () => findWatchlistMatches(entries, { plate, visitorName }),
    [entries, plate, visitorName],
  );
}

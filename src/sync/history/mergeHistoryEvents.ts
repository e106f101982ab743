import type { HistoryCriteria } from '@/data/services/historyQuery';
import type { AccessEvent } from '@domain';

import { compareEvents, filterBySearchQuery } from '@/store';

import type { HistoryPages } from './createHistoryPager';

export function filterEvents(
  events: AccessEvent[],
  { movement, passType, range, searchText }: HistoryCriteria,
): AccessEvent[] {
  const filteredEvents = events.filter(
    (event) =>
      (!movement || event.movement === movement) &&
      (!passType || event.passType === passType) &&
      (!range || (event.at >= range.startMs && event.at < range.endMs)),
  );
  return filterBySearchQuery(filteredEvents, searchText);
}

/**
 * Merges the server's pages with the matching cached and pending events, newest first. The cache
 * can have gaps, so while paging can continue, the list ends where the pages end.
 */
export function mergeHistoryEvents(
  { events, oldestReadMs = -Infinity, status }: HistoryPages,
  localEvents: AccessEvent[],
  isOffline: boolean,
): AccessEvent[] {
  const canContinue = !isOffline && (status === 'has_more' || status === 'loading');
  const listedLocalEvents = localEvents.filter(({ at }) => !canContinue || at >= oldestReadMs);
  const localIds = new Set(listedLocalEvents.map(({ id }) => id));
  const serverOnlyEvents = events.filter(({ id }) => !localIds.has(id));
  return [...listedLocalEvents, ...serverOnlyEvents].sort(compareEvents);
}

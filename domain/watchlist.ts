import type { WatchlistEntry } from './entities';

import { foldText } from './search';

/** Compares whole names and plates, ignoring case, diacritics, spaces and punctuation. */
export function findWatchlistMatches(
  entries: WatchlistEntry[],
  visitor: { plate?: string; visitorName: string },
): WatchlistEntry[] {
  const foldedValues = {
    name: foldText(visitor.visitorName),
    plate: foldText(visitor.plate ?? ''),
  };
  return entries.filter(
    ({ kind, value }) => foldedValues[kind] !== '' && foldedValues[kind] === foldText(value),
  );
}

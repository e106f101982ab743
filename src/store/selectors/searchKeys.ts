import type { SearchableRecord, SearchKey } from '@domain';

import { createSearchKey, createSearchMatcher } from '@domain';

// Store records are immutable, so a key stays valid for the life of its record.
const searchKeys = new WeakMap<SearchableRecord, SearchKey>();

export function getSearchKey(record: SearchableRecord): SearchKey {
  let key = searchKeys.get(record);
  if (!key) {
    key = createSearchKey(record);
    searchKeys.set(record, key);
  }
  return key;
}

/** Returns `records` itself when `query` is blank. */
export function filterBySearchQuery<Item extends SearchableRecord>(
  records: Item[],
  query: string,
): Item[] {
  if (query.trim() === '') {
    return records;
  }
  const matchesKey = createSearchMatcher(query);
  return records.filter((record) => matchesKey(getSearchKey(record)));
}

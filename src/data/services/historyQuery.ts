import type { Movement, PassType, TimeRange } from '@domain';

import { foldText, getQueryToken } from '@domain';

import type { QueryDefinition, QueryFilter } from './queryDefinitions';

export const HISTORY_PAGE_SIZE = 50;
// When the token is only part of the search text, the phone discards some of every page.
const PARTIAL_MATCH_PAGE_SIZE = 200;

export interface HistoryCriteria {
  movement?: Movement;
  passType?: PassType;
  range?: TimeRange;
  searchText: string;
}

/** Applies one token of `searchText`. The caller filters the result by the whole text. */
export function defineHistoryQuery(
  siteId: string,
  { movement, passType, range, searchText }: HistoryCriteria,
): QueryDefinition<'accessEvents'> {
  const token = getQueryToken(searchText);
  const filters: QueryFilter[] = [];
  if (movement) {
    filters.push({ field: 'movement', operator: '==', value: movement });
  }
  if (passType) {
    filters.push({ field: 'passType', operator: '==', value: passType });
  }
  if (token) {
    filters.push({ field: 'searchTokens', operator: 'array-contains', value: token });
  }
  if (range) {
    filters.push(
      { field: 'at', operator: '>=', value: new Date(range.startMs) },
      { field: 'at', operator: '<', value: new Date(range.endMs) },
    );
  }
  const isPartialMatch = token !== null && token !== foldText(searchText);
  return {
    collectionName: 'accessEvents',
    filters,
    limit: isPartialMatch ? PARTIAL_MATCH_PAGE_SIZE : HISTORY_PAGE_SIZE,
    order: { direction: 'desc', field: 'at' },
    siteId,
  };
}

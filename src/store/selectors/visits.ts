import { createSelector } from '@reduxjs/toolkit';

import type { Visit } from '@domain';

import type { AppState } from '../createStore';

import { selectSortedCachedEvents } from './events';
import { selectPendingRecords } from './pendingRecords';
import { getSearchKey } from './searchKeys';

function selectCachedVisits(state: AppState): Record<string, Visit> {
  return state.cache.visits;
}

// What depends only on the cache is memoized separately, so that Admit does not recompute it.
const selectCachedExitVisitIds = createSelector(
  [selectSortedCachedEvents],
  (events) =>
    new Set(events.filter(({ movement }) => movement === 'exit').map(({ visitId }) => visitId)),
);

const selectCachedInsideVisits = createSelector(
  [selectCachedVisits, selectCachedExitVisitIds],
  (visits, exitVisitIds) =>
    Object.values(visits)
      .filter(({ id, state }) => state === 'inside' && !exitVisitIds.has(id))
      .sort(compareVisits),
);

function compareVisits(left: Visit, right: Visit): number {
  return right.entryAt - left.entryAt;
}

/** The cached and pending visits that have no exit, newest first. */
export const selectInsideVisits = createSelector(
  [selectCachedVisits, selectCachedInsideVisits, selectCachedExitVisitIds, selectPendingRecords],
  (cachedVisits, cachedInsideVisits, cachedExitVisitIds, pending) =>
    [...pending.visits.values()]
      .filter(({ id }) => !cachedVisits[id] && !cachedExitVisitIds.has(id))
      .reverse()
      .concat(cachedInsideVisits)
      .filter(({ id }) => !pending.exitVisitIds.has(id))
      .sort(compareVisits),
);

export function selectInsideVisitOfPass(state: AppState, passId: string): Visit | undefined {
  return selectInsideVisits(state).find((visit) => visit.passId === passId);
}

/** True when the visit is in the outbox or the cache. */
export function selectHasVisit(state: AppState, visitId: string): boolean {
  return selectPendingRecords(state).visits.has(visitId) || visitId in state.cache.visits;
}

/** `selectInsideVisits`, with the search keys computed in advance of the first keystroke. */
export const selectSearchableVisits = createSelector([selectInsideVisits], (visits) => {
  visits.forEach(getSearchKey);
  return [...visits];
});

export function selectInsideVisit(state: AppState, visitId: string): undefined | Visit {
  return selectInsideVisits(state).find(({ id }) => id === visitId);
}

import { createSelector } from '@reduxjs/toolkit';

import type { AccessEvent, Visit } from '@domain';

import { getExitEventId } from '@domain';

import type { AppState } from '../createStore';

import { selectInsideVisits } from './gate';
import { selectPendingRecords } from './pendingRecords';
import { getSearchKey } from './searchKeys';

/** `selectInsideVisits`, with the search keys computed in advance of the first keystroke. */
export const selectSearchableVisits = createSelector([selectInsideVisits], (visits) => {
  visits.forEach(getSearchKey);
  return [...visits];
});

export function selectInsideVisit(state: AppState, visitId: string): undefined | Visit {
  return selectInsideVisits(state).find(({ id }) => id === visitId);
}

/** The cached or pending exit of the visit. */
export function selectExitEvent(state: AppState, visitId: string): AccessEvent | undefined {
  const eventId = getExitEventId(visitId);
  return state.cache.accessEvents[eventId] ?? selectPendingRecords(state).events.get(eventId);
}

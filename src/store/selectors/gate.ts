import { createSelector } from '@reduxjs/toolkit';

import type { AccessEvent, Movement, TimeRange, Visit } from '@domain';

import { getExitEventId } from '@domain';

import type { AppState } from '../createStore';

import { selectPendingRecords } from './pendingRecords';

export type MovementCounts = Record<Movement, number>;

function selectCachedEvents(state: AppState): Record<string, AccessEvent> {
  return state.cache.accessEvents;
}

const selectSortedCachedEvents = createSelector([selectCachedEvents], (events) =>
  Object.values(events).sort(compareEvents),
);

/** Newest first. A missed exit has the time of the entry that closed it, and lists below it. */
export function compareEvents(left: AccessEvent, right: AccessEvent): number {
  return right.at - left.at || Number(left.missedExit ?? false) - Number(right.missedExit ?? false);
}

/** The events in the outbox that the server state does not hold yet, newest first. */
export const selectPendingEvents = createSelector(
  [selectPendingRecords, selectCachedEvents],
  (pending, cachedEvents) =>
    [...pending.events.values()]
      .filter(({ id }) => !cachedEvents[id])
      .reverse()
      .sort(compareEvents),
);

/** The cached and pending events, newest first. */
export const selectRecentEvents = createSelector(
  [selectPendingEvents, selectSortedCachedEvents],
  (pendingEvents, cachedEvents) => [...pendingEvents, ...cachedEvents].sort(compareEvents),
);

/** The cached and pending visits that have no exit, newest first. */
export const selectInsideVisits = createSelector(
  [(state: AppState) => state.cache.visits, selectCachedEvents, selectPendingRecords],
  (cachedVisits, cachedEvents, pending) => {
    const pendingVisits = [...pending.visits.values()].filter(({ id }) => !cachedVisits[id]);
    return [...Object.values(cachedVisits), ...pendingVisits]
      .filter(({ id, state }) => {
        const exitEventId = getExitEventId(id);
        return state === 'inside' && !cachedEvents[exitEventId] && !pending.events.has(exitEventId);
      })
      .sort((left, right) => right.entryAt - left.entryAt);
  },
);

export function selectInsideVisitOfPass(state: AppState, passId: string): Visit | undefined {
  return selectInsideVisits(state).find((visit) => visit.passId === passId);
}

export function selectIsVisitPending(state: AppState, visitId: string): boolean {
  return selectPendingRecords(state).visits.has(visitId);
}

export function selectIsEventPending(state: AppState, eventId: string): boolean {
  return selectPendingRecords(state).events.has(eventId);
}

export function countMovements(events: AccessEvent[], range: TimeRange | null): MovementCounts {
  const counts = { denied: 0, entry: 0, exit: 0 };
  for (const { at, movement } of events) {
    if (range && at >= range.startMs && at < range.endMs) {
      counts[movement] += 1;
    }
  }
  return counts;
}

export const selectTodayCounts = createSelector(
  [selectRecentEvents, (state: AppState) => state.status.today],
  countMovements,
);

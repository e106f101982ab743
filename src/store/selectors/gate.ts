import { createSelector } from '@reduxjs/toolkit';

import type { AccessEvent, Movement, TimeRange, Visit } from '@domain';

import type { AppState } from '../createStore';
import type { SendState } from '../outboxItems';

import { selectPendingRecords } from './pendingRecords';

export const LATEST_EVENT_COUNT = 5;

export type MovementCounts = Record<Movement, number>;

function selectCachedEvents(state: AppState): Record<string, AccessEvent> {
  return state.cache.accessEvents;
}

function selectCachedVisits(state: AppState): Record<string, Visit> {
  return state.cache.visits;
}

function selectToday(state: AppState): TimeRange | null {
  return state.status.today;
}

// What depends only on the cache is memoized separately, so that Admit does not recompute it.
const selectSortedCachedEvents = createSelector([selectCachedEvents], (events) =>
  Object.values(events).sort(compareEvents),
);

const selectCachedTodayCounts = createSelector(
  [selectSortedCachedEvents, selectToday],
  countMovements,
);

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

/** The first LATEST_EVENT_COUNT of `selectRecentEvents`, without merging the whole lists. */
export const selectLatestEvents = createSelector(
  [selectPendingEvents, selectSortedCachedEvents],
  (...eventLists) =>
    eventLists
      .flatMap((events) => events.slice(0, LATEST_EVENT_COUNT))
      .sort(compareEvents)
      .slice(0, LATEST_EVENT_COUNT),
);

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

/** By event id. An event that is not in the outbox has no entry. */
export function selectEventSendStates(state: AppState): ReadonlyMap<string, SendState> {
  return selectPendingRecords(state).sendStates;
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
  [selectCachedTodayCounts, selectPendingEvents, selectToday],
  (cachedCounts, pendingEvents, today): MovementCounts => {
    const pendingCounts = countMovements(pendingEvents, today);
    return {
      denied: cachedCounts.denied + pendingCounts.denied,
      entry: cachedCounts.entry + pendingCounts.entry,
      exit: cachedCounts.exit + pendingCounts.exit,
    };
  },
);

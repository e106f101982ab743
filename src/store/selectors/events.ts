import { createSelector } from '@reduxjs/toolkit';

import type { AccessEvent, Movement, TimeRange } from '@domain';

import { getExitEventId } from '@domain';

import type { AppState } from '../createStore';
import type { SendState } from '../outboxItems';

import { selectPendingRecords } from './pendingRecords';

export const LATEST_EVENT_COUNT = 5;

export type MovementCounts = Record<Movement, number>;

function selectCachedEvents(state: AppState): Record<string, AccessEvent> {
  return state.cache.accessEvents;
}

function selectArchivedEvents(state: AppState): Record<string, AccessEvent> {
  return state.cache.archivedEvents;
}

function selectToday(state: AppState): TimeRange | null {
  return state.status.today;
}

// What depends only on the cache is memoized separately, so that Admit does not recompute it.
export const selectSortedCachedEvents = createSelector([selectCachedEvents], sortEvents);
const selectSortedArchivedEvents = createSelector([selectArchivedEvents], sortEvents);

const selectCachedTodayCounts = createSelector(
  [selectSortedCachedEvents, selectToday],
  countMovements,
);

/** Newest first. A missed exit has the time of the entry that closed it, and lists below it. */
export function compareEvents(left: AccessEvent, right: AccessEvent): number {
  return right.at - left.at || Number(left.missedExit ?? false) - Number(right.missedExit ?? false);
}

function sortEvents(events: Record<string, AccessEvent>): AccessEvent[] {
  return Object.values(events).sort(compareEvents);
}

/** A listener can deliver an archived event again. Of two events with one id, the last is kept. */
function mergeEvents(...eventLists: AccessEvent[][]): AccessEvent[] {
  const eventsById = new Map(eventLists.flat().map((event) => [event.id, event]));
  return [...eventsById.values()].sort(compareEvents);
}

/** The events in the outbox that the server state does not hold yet, newest first. */
const selectPendingEvents = createSelector(
  [selectPendingRecords, selectCachedEvents],
  (pending, cachedEvents) =>
    [...pending.events.values()]
      .filter(({ id }) => !cachedEvents[id])
      .reverse()
      .sort(compareEvents),
);

/** The pending, archived and cached events, newest first. */
export const selectRecentEvents = createSelector(
  [selectPendingEvents, selectSortedArchivedEvents, selectSortedCachedEvents],
  mergeEvents,
);

/** The first LATEST_EVENT_COUNT of `selectRecentEvents`, without merging the whole lists. */
export const selectLatestEvents = createSelector(
  [selectPendingEvents, selectSortedArchivedEvents, selectSortedCachedEvents],
  (...eventLists) => {
    const newestEventLists = eventLists.map((events) => events.slice(0, LATEST_EVENT_COUNT));
    return mergeEvents(...newestEventLists).slice(0, LATEST_EVENT_COUNT);
  },
);

/** The cached or archived event. */
export function selectEvent({ cache }: AppState, eventId: string): AccessEvent | undefined {
  return cache.accessEvents[eventId] ?? cache.archivedEvents[eventId];
}

/** The stored or pending exit of the visit. */
export function selectExitEvent(state: AppState, visitId: string): AccessEvent | undefined {
  const eventId = getExitEventId(visitId);
  return selectEvent(state, eventId) ?? selectPendingRecords(state).events.get(eventId);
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

import {
  cacheRecords,
  createStore,
  selectEvent,
  selectLatestEvents,
  selectRecentEvents,
  startSession,
  updateClock,
} from '@/store';
import { createEntryEvent, createVisit, DAY_MS, HOUR_MS, MINUTE_MS } from '@domain';

import { createEntryItem, SESSION_USER } from '../../../test/support/records';
import { pruneCache } from '../site/pruneCache';

const SERVER_MS = Date.UTC(2027, 0, 10, 12, 30);

function createEvent(ageMs: number) {
  const entry = { ...createEntryItem().payload.entry, entryAt: SERVER_MS - ageMs };
  return createEntryEvent(createVisit(entry, SESSION_USER));
}

function createPrunedStore(accessEvents) {
  const store = createStore();
  store.dispatch(startSession(SESSION_USER));
  store.dispatch(updateClock({ serverMs: SERVER_MS }));
  store.dispatch(cacheRecords({ accessEvents }));
  pruneCache(store);
  return store;
}

test('archives only the events before the longest site day', () => {
  const [recentEvent, oldEvent] = [createEvent(25 * HOUR_MS), createEvent(2 * DAY_MS)];

  const { cache } = createPrunedStore([recentEvent, oldEvent]).getState();

  expect([cache.accessEvents, cache.archivedEvents]).toEqual([
    { [recentEvent.id]: recentEvent },
    { [oldEvent.id]: oldEvent },
  ]);
});

test('finds an archived event by its id', () => {
  const event = createEvent(2 * DAY_MS);

  expect(selectEvent(createPrunedStore([event]).getState(), event.id)).toEqual(event);
});

test('evicts an event that is older than 7 days', () => {
  const store = createPrunedStore([createEvent(8 * DAY_MS)]);

  expect(selectRecentEvents(store.getState())).toEqual([]);
});

test('evicts an archived event once it is older than 7 days', () => {
  const store = createPrunedStore([createEvent(6 * DAY_MS)]);

  store.dispatch(updateClock({ serverMs: SERVER_MS + 2 * DAY_MS }));
  pruneCache(store);

  expect(selectRecentEvents(store.getState())).toEqual([]);
});

test('leaves the archive unchanged within one hour', () => {
  const store = createPrunedStore([createEvent(25 * HOUR_MS), createEvent(7 * DAY_MS)]);
  const { archivedEvents } = store.getState().cache;

  store.dispatch(updateClock({ serverMs: SERVER_MS + 29 * MINUTE_MS }));
  pruneCache(store);

  expect(store.getState().cache.archivedEvents).toBe(archivedEvents);
});

describe.each([
  ['selectRecentEvents', selectRecentEvents],
  ['selectLatestEvents', selectLatestEvents],
])('%s', (_, selectEvents) => {
  test('lists the archived events after the others', () => {
    const events = [HOUR_MS, 2 * DAY_MS, 6 * DAY_MS].map(createEvent);

    expect(selectEvents(createPrunedStore([...events].reverse()).getState())).toEqual(events);
  });

  test('lists only the new copy of an archived event that is delivered again', () => {
    const event = createEvent(2 * DAY_MS);
    const store = createPrunedStore([{ ...event, missedExit: true }]);

    store.dispatch(cacheRecords({ accessEvents: [event] }));

    expect(selectEvents(store.getState())).toEqual([event]);
  });
});

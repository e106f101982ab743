import { applyExit, createEntryEvent, createExitEvent, createVisit } from '@domain';

import {
  cachePasses,
  cacheRecords,
  createOutboxItem,
  createStore,
  recordOutboxError,
  saveOutboxItems,
  selectEventSendStates,
  selectInsideVisits,
  selectLatestEvents,
  selectPass,
  selectSyncState,
  selectTodayCounts,
  selectUnsyncedActionCount,
  startSession,
  updateStatus,
  withdrawOutboxItems,
} from '..';
import { createEntryItem, createPassRecord, SESSION_USER } from '../../../test/support/records';

function createStoreWithEntry() {
  const store = createStore();
  const pass = createPassRecord();
  const item = createEntryItem(pass);
  store.dispatch(startSession(SESSION_USER));
  store.dispatch(updateStatus({ today: { endMs: Infinity, startMs: 0 } }));
  store.dispatch(cachePasses([pass]));
  store.dispatch(saveOutboxItems([item]));
  return { item, pass, store, visit: createVisit(item.payload.entry, SESSION_USER, pass) };
}

describe('server state plus outbox items', () => {
  test('a pending entry is inside', () => {
    const { store, visit } = createStoreWithEntry();

    expect(selectInsideVisits(store.getState())).toEqual([visit]);
  });

  test('an entry that is both pending and cached counts once', () => {
    const { store, visit } = createStoreWithEntry();

    store.dispatch(cacheRecords({ accessEvents: [createEntryEvent(visit)], visits: [visit] }));

    expect(selectInsideVisits(store.getState())).toHaveLength(1);
    expect(selectTodayCounts(store.getState()).entry).toBe(1);
  });

  test("today's count adds the cached and the pending entries", () => {
    const { store, visit } = createStoreWithEntry();

    store.dispatch(cacheRecords({ accessEvents: [createEntryEvent({ ...visit, id: 'other' })] }));

    expect(selectTodayCounts(store.getState()).entry).toBe(2);
  });

  test('the latest events sort a pending event among the cached ones by time', () => {
    const { store, visit } = createStoreWithEntry();
    const accessEvents = [-4, 2, -1, -3, 1, -2].map((offsetMs) =>
      createEntryEvent({ ...visit, entryAt: visit.entryAt + offsetMs, id: `visit${offsetMs}` }),
    );

    store.dispatch(cacheRecords({ accessEvents }));

    const offsets = selectLatestEvents(store.getState()).map(({ at }) => at - visit.entryAt);
    expect(offsets).toEqual([2, 1, 0, -1, -2]);
  });

  test('a pending exit removes the visit from selectInsideVisits', () => {
    const { store, visit } = createStoreWithEntry();
    const payload = { exit: { exitAt: Date.now(), id: 'exit-1', visitId: visit.id }, visit };

    store.dispatch(
      saveOutboxItems([createOutboxItem({ createdAt: 0, id: 'exit-1', kind: 'exit', payload })]),
    );

    expect(selectInsideVisits(store.getState())).toEqual([]);
  });

  test('a snapshot from before the exit does not reopen the visit', () => {
    const { store, visit } = createStoreWithEntry();
    const exitedVisit = applyExit(
      visit,
      { exitAt: Date.now(), id: 'exit-1', visitId: visit.id },
      SESSION_USER,
    );
    store.dispatch(cacheRecords({ accessEvents: [createExitEvent(exitedVisit)] }));

    store.dispatch(cacheRecords({ visits: [visit] }));

    expect(selectInsideVisits(store.getState())).toEqual([]);
  });
});

describe('selectPass', () => {
  test('a consumed pass stays used when a refresh reports it active', () => {
    const { pass, store } = createStoreWithEntry();

    store.dispatch(cachePasses([{ ...pass, updatedAt: pass.updatedAt + 1 }]));

    expect(selectPass(store.getState(), pass.id).status).toBe('used');
  });

  test('withdrawing the entry makes the pass active again', () => {
    const { item, pass, store } = createStoreWithEntry();

    store.dispatch(withdrawOutboxItems([item]));

    expect(selectPass(store.getState(), pass.id).status).toBe('active');
  });

  test('an older copy does not replace a revoked pass', () => {
    const { pass, store } = createStoreWithEntry();
    store.dispatch(cachePasses([{ ...pass, status: 'revoked', updatedAt: pass.updatedAt + 1 }]));

    store.dispatch(cachePasses([pass]));

    expect(selectPass(store.getState(), pass.id).status).toBe('revoked');
  });

  test('returns undefined for the name of an inherited property', () => {
    expect(selectPass(createStoreWithEntry().store.getState(), 'constructor')).toBeUndefined();
  });
});

describe('sync state', () => {
  test('an entry and its photo count as one action', () => {
    const { item, store } = createStoreWithEntry();
    const payload = { parentId: item.id, photoKey: 'photo-1' };

    store.dispatch(
      saveOutboxItems([createOutboxItem({ createdAt: 0, id: 'photo-1', kind: 'photo', payload })]),
    );

    expect(selectUnsyncedActionCount(store.getState())).toBe(1);
  });

  test('pending takes precedence over offline', () => {
    const { store } = createStoreWithEntry();

    store.dispatch(updateStatus({ isNetworkConnected: false }));

    expect(selectSyncState(store.getState())).toBe('pending');
  });

  test('the event of a refused item is failed', () => {
    const { item, store, visit } = createStoreWithEntry();

    store.dispatch(recordOutboxError({ error: 'refused', itemId: item.id }));

    expect(selectEventSendStates(store.getState()).get(createEntryEvent(visit).id)).toBe('failed');
  });

  test('a refused item makes the state failed', () => {
    const { item, store } = createStoreWithEntry();

    store.dispatch(recordOutboxError({ error: 'refused', itemId: item.id }));

    expect(selectSyncState(store.getState())).toBe('failed');
  });
});

import type { PayloadAction } from '@reduxjs/toolkit';

import { createSlice, original } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';

import type { AccessEvent, CollectionName, CollectionRecords, Site } from '@domain';

export type CachedCollectionName = Exclude<
  CollectionName,
  'passCodes' | 'passes' | 'sites' | 'users'
>;

export type CachedCollections = {
  [Name in CachedCollectionName]: Record<string, CollectionRecords[Name]>;
};

export type RecordLists = { [Name in CachedCollectionName]?: CollectionRecords[Name][] };

/** The last known server state. Selectors add the outbox items to it. */
export interface CacheState extends CachedCollections {
  /** Events of earlier days. They are apart, so that a new event does not sort and write them. */
  archivedEvents: Record<string, AccessEvent>;
  /** The collections that have been downloaded at least once. */
  loadedCollections: Partial<Record<CachedCollectionName, true>>;
  site: Site | null;
  /** Every unit changed before this server time is cached. */
  unitCursorMs: number;
}

const initialState: CacheState = {
  accessEvents: {},
  approvalRequests: {},
  archivedEvents: {},
  handoverNotes: {},
  incidents: {},
  loadedCollections: {},
  panicAlerts: {},
  site: null,
  supervisorAlerts: {},
  unitCursorMs: 0,
  units: {},
  visits: {},
  watchlistEntries: {},
};

const PANIC_STATE_REVISIONS = { acknowledged: 1, resolved: 2, sent: 0 };

// A response and a snapshot can arrive in either order, so a lower revision never replaces a higher.
const REVISION_GETTERS: {
  [Name in CachedCollectionName]?: (record: CollectionRecords[Name]) => number;
} = {
  accessEvents: ({ missedExit }) => (missedExit ? 0 : 1),
  approvalRequests: ({ state }) => (state === 'pending' ? 0 : 1),
  handoverNotes: ({ readBy }) => readBy.length,
  incidents: ({ statusHistory }) => statusHistory.length,
  panicAlerts: ({ state }) => PANIC_STATE_REVISIONS[state],
  units: ({ updatedAt }) => updatedAt,
  visits: ({ state }) => (state === 'inside' ? 0 : 1),
};

function mergeRecords<Name extends CachedCollectionName>(
  state: CachedCollections,
  collectionName: Name,
  recordLists: RecordLists,
  shouldReplace: boolean,
): void {
  const collection: Record<string, CollectionRecords[Name]> = state[collectionName];
  const cachedRecords = (original(state) as CachedCollections)[collectionName] as typeof collection;
  const getRevision = REVISION_GETTERS[collectionName] ?? (() => 0);
  for (const record of recordLists[collectionName] ?? []) {
    const cachedRecord = cachedRecords[record.id];
    const isUpdate =
      cachedRecord &&
      getRevision(record) >= getRevision(cachedRecord) &&
      !shallowEqual(record, cachedRecord);
    if (!cachedRecord || (shouldReplace && isUpdate)) {
      collection[record.id] = record;
    }
  }
}

function mergeRecordLists(
  state: CachedCollections,
  recordLists: RecordLists,
  shouldReplace: boolean,
): void {
  for (const collectionName of Object.keys(recordLists) as CachedCollectionName[]) {
    mergeRecords(state, collectionName, recordLists, shouldReplace);
  }
}

export const cacheSlice = createSlice({
  initialState,
  name: 'cache',
  reducers: {
    /** Archives the events before `archiveBeforeMs`, and evicts those before `evictBeforeMs`. */
    archiveEvents(
      state,
      { payload }: PayloadAction<{ archiveBeforeMs: number; evictBeforeMs: number }>,
    ) {
      const { accessEvents, archivedEvents } = original(state) ?? state;
      const oldEvents = Object.values(accessEvents).filter(
        ({ at }) => at < payload.archiveBeforeMs,
      );
      for (const event of oldEvents) {
        state.archivedEvents[event.id] = event;
        Reflect.deleteProperty(state.accessEvents, event.id);
      }
      for (const { at, id } of [...Object.values(archivedEvents), ...oldEvents]) {
        if (at < payload.evictBeforeMs) {
          Reflect.deleteProperty(state.archivedEvents, id);
        }
      }
    },
    /** For records that the phone created: the server's copy, if already cached, has more fields. */
    cacheMissingRecords(state, { payload }: PayloadAction<RecordLists>) {
      mergeRecordLists(state, payload, false);
    },
    cacheRecords(state, { payload }: PayloadAction<RecordLists>) {
      mergeRecordLists(state, payload, true);
    },
    cacheSite(state, { payload }: PayloadAction<Site>) {
      if (!shallowEqual(state.site, payload)) {
        state.site = payload;
      }
    },
    completeUnitDownload(state, { payload: cursorMs }: PayloadAction<number>) {
      state.loadedCollections.units = true;
      state.unitCursorMs = cursorMs;
    },
    evictRecords(
      state,
      { payload }: PayloadAction<{ collectionName: CachedCollectionName; ids: string[] }>,
    ) {
      for (const id of payload.ids) {
        Reflect.deleteProperty(state[payload.collectionName], id);
      }
    },
    markCollectionLoaded(state, { payload }: PayloadAction<CachedCollectionName>) {
      state.loadedCollections[payload] = true;
    },
  },
});

export const {
  archiveEvents,
  cacheMissingRecords,
  cacheRecords,
  cacheSite,
  completeUnitDownload,
  evictRecords,
  markCollectionLoaded,
} = cacheSlice.actions;

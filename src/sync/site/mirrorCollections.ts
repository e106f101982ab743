import type { QueryDefinition } from '@/data/services/queryDefinitions';
import type { CachedCollectionName, CachedCollections, SessionUser } from '@/store';
import type { CollectionRecords } from '@domain';

import { listenToQuery } from '@/data/services/queries';
import {
  defineActivePanicAlertsQuery,
  defineClosedIncidentsQuery,
  defineLatestHandoverNotesQuery,
  defineOpenSupervisorAlertsQuery,
  defineOpenVisitsQuery,
  defineOwnApprovalRequestsQuery,
  defineRecentEventsQuery,
  defineUnclosedIncidentsQuery,
  defineWatchlistQuery,
} from '@/data/services/queryDefinitions';
import { cacheRecords, evictRecords, markCollectionLoaded } from '@/store';
import { hasSupervisorRights, SESSION_DURATION_MS } from '@domain';

import type { Services } from '../types';
import type { SyncSource } from './syncSource';

import { RECENT_EVENT_WINDOW_MS } from './pruneCache';

/**
 * Keeps the cache equal to a query's result. `canEvict` selects the cached records that the query
 * is responsible for; the others belong to another query, or are kept for offline use.
 */
function mirrorQuery<Name extends CachedCollectionName>(
  { firebase, store }: Services,
  definition: QueryDefinition<Name>,
  canEvict: (record: CollectionRecords[Name]) => boolean = () => true,
): SyncSource {
  const { collectionName } = definition;

  function getCachedRecords(): Record<string, CollectionRecords[Name]> {
    const collections: CachedCollections = store.getState().cache;
    return collections[collectionName];
  }

  function evictIds(candidateIds: string[]): void {
    const cachedRecords = getCachedRecords();
    const ids = candidateIds.filter((id) => cachedRecords[id] && canEvict(cachedRecords[id]));
    store.dispatch(evictRecords({ collectionName, ids }));
  }

  return ({ onError, setIsCurrent }) => {
    // A record that the outbox confirms after this point may be newer than the first snapshot.
    const unconfirmedIds = new Set(Object.keys(getCachedRecords()));
    return listenToQuery(
      firebase,
      definition,
      ({ isCurrent, records, removedIds }) => {
        records.forEach(({ id }) => unconfirmedIds.delete(id));
        store.dispatch(cacheRecords({ [collectionName]: records }));
        evictIds(isCurrent ? [...removedIds, ...unconfirmedIds] : removedIds);
        if (isCurrent) {
          unconfirmedIds.clear();
          store.dispatch(markCollectionLoaded(collectionName));
        }
        setIsCurrent(isCurrent);
      },
      onError,
    );
  };
}

/** The listeners for every cached collection but passes and units. */
export function mirrorCollections(
  services: Services,
  { role, siteId, userId }: SessionUser,
): SyncSource[] {
  const { serverMs } = services.store.getState().clock;
  const sources = [
    mirrorQuery(services, defineOpenVisitsQuery(siteId)),
    mirrorQuery(
      services,
      defineRecentEventsQuery(siteId, serverMs - RECENT_EVENT_WINDOW_MS),
      () => false,
    ),
    // The SDK reports a change to listeners in their start order. With this one first, an incident
    // that is closed is replaced before the next listener can evict it.
    mirrorQuery(services, defineClosedIncidentsQuery(siteId), ({ status }) => status === 'closed'),
    mirrorQuery(
      services,
      defineUnclosedIncidentsQuery(siteId),
      ({ status }) => status !== 'closed',
    ),
    mirrorQuery(services, defineActivePanicAlertsQuery(siteId)),
    mirrorQuery(
      services,
      defineOwnApprovalRequestsQuery(siteId, userId, serverMs - SESSION_DURATION_MS),
    ),
    mirrorQuery(services, defineWatchlistQuery(siteId)),
    mirrorQuery(services, defineLatestHandoverNotesQuery(siteId)),
  ];
  return hasSupervisorRights(role)
    ? [...sources, mirrorQuery(services, defineOpenSupervisorAlertsQuery(siteId))]
    : sources;
}

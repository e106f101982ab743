import type { CollectionName } from '@domain';

import { CLOSED_INCIDENT_COUNT } from '@domain';

export interface QueryFilter {
  field: string;
  operator: '<' | '==' | '>=' | 'array-contains' | 'in';
  value: Date | string | string[];
}

/** A query as data, so that a test can derive its composite index. `siteId` is always a filter. */
export interface QueryDefinition<Name extends CollectionName = CollectionName> {
  collectionName: Name;
  filters: QueryFilter[];
  limit?: number;
  order?: { direction: 'asc' | 'desc'; field: string };
  siteId: string;
}

export type IncrementalCollectionName = 'passes' | 'units';

const DOWNLOAD_PAGE_SIZE = 1000;
const LATEST_CHANGE_COUNT = 200;
const HANDOVER_NOTE_COUNT = 5;

function createSinceFilter(field: string, sinceMs: number): QueryFilter {
  return { field, operator: '>=', value: new Date(sinceMs) };
}

export function defineOldActivePassesQuery(
  siteId: string,
  beforeMs: number,
): QueryDefinition<'passes'> {
  return {
    collectionName: 'passes',
    filters: [
      { field: 'status', operator: '==', value: 'active' },
      { field: 'updatedAt', operator: '<', value: new Date(beforeMs) },
    ],
    limit: DOWNLOAD_PAGE_SIZE,
    order: { direction: 'asc', field: 'updatedAt' },
    siteId,
  };
}

export function defineChangesQuery<Name extends IncrementalCollectionName>(
  collectionName: Name,
  siteId: string,
  sinceMs: number,
): QueryDefinition<Name> {
  return {
    collectionName,
    filters: [createSinceFilter('updatedAt', sinceMs)],
    limit: DOWNLOAD_PAGE_SIZE,
    order: { direction: 'asc', field: 'updatedAt' },
    siteId,
  };
}

/** Limited, because a bulk import would exceed what the phone can receive in one snapshot. */
export function defineLatestChangesQuery<Name extends IncrementalCollectionName>(
  collectionName: Name,
  siteId: string,
  sinceMs: number,
): QueryDefinition<Name> {
  return {
    ...defineChangesQuery(collectionName, siteId, sinceMs),
    limit: LATEST_CHANGE_COUNT,
    order: { direction: 'desc', field: 'updatedAt' },
  };
}

export function defineOpenVisitsQuery(siteId: string): QueryDefinition<'visits'> {
  return {
    collectionName: 'visits',
    filters: [{ field: 'state', operator: '==', value: 'inside' }],
    siteId,
  };
}

export function defineRecentEventsQuery(
  siteId: string,
  sinceMs: number,
): QueryDefinition<'accessEvents'> {
  return {
    collectionName: 'accessEvents',
    filters: [createSinceFilter('at', sinceMs)],
    order: { direction: 'desc', field: 'at' },
    siteId,
  };
}

export function defineUnclosedIncidentsQuery(siteId: string): QueryDefinition<'incidents'> {
  return {
    collectionName: 'incidents',
    filters: [{ field: 'status', operator: 'in', value: ['open', 'in_progress', 'resolved'] }],
    siteId,
  };
}

export function defineClosedIncidentsQuery(siteId: string): QueryDefinition<'incidents'> {
  return {
    collectionName: 'incidents',
    filters: [{ field: 'status', operator: '==', value: 'closed' }],
    limit: CLOSED_INCIDENT_COUNT,
    order: { direction: 'desc', field: 'updatedAt' },
    siteId,
  };
}

export function defineActivePanicAlertsQuery(siteId: string): QueryDefinition<'panicAlerts'> {
  return {
    collectionName: 'panicAlerts',
    filters: [{ field: 'state', operator: 'in', value: ['sent', 'acknowledged'] }],
    siteId,
  };
}

export function defineOpenSupervisorAlertsQuery(
  siteId: string,
): QueryDefinition<'supervisorAlerts'> {
  return {
    collectionName: 'supervisorAlerts',
    filters: [{ field: 'state', operator: '==', value: 'open' }],
    siteId,
  };
}

export function defineOwnApprovalRequestsQuery(
  siteId: string,
  guardId: string,
  sinceMs: number,
): QueryDefinition<'approvalRequests'> {
  return {
    collectionName: 'approvalRequests',
    filters: [
      { field: 'guardId', operator: '==', value: guardId },
      createSinceFilter('createdAt', sinceMs),
    ],
    order: { direction: 'desc', field: 'createdAt' },
    siteId,
  };
}

export function defineWatchlistQuery(siteId: string): QueryDefinition<'watchlistEntries'> {
  return { collectionName: 'watchlistEntries', filters: [], siteId };
}

export function defineLatestHandoverNotesQuery(siteId: string): QueryDefinition<'handoverNotes'> {
  return {
    collectionName: 'handoverNotes',
    filters: [],
    limit: HANDOVER_NOTE_COUNT,
    order: { direction: 'desc', field: 'receivedAt' },
    siteId,
  };
}

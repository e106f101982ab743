import { createSelector } from '@reduxjs/toolkit';

import type { Incident } from '@domain';

import type { AppState } from '../createStore';
import type { OutboxItem } from '../outboxItems';

import { getActionId, hasItemFailed } from '../outboxItems';
import { selectIncidents } from './alerts';
import { selectNeedsPassword } from './session';
import { selectIsOffline, selectOutboxItems } from './sync';

/** With `photos_failed` and `photos_pending`, the server already holds the incident itself. */
export type IncidentUploadState = 'failed' | 'pending' | 'photos_failed' | 'photos_pending';

export type MissingIncidentReason = 'loading' | 'not_downloaded' | 'not_found';
export type StatusChangeBlocker = 'not_on_server' | 'offline';

function getUploadState(item: OutboxItem): IncidentUploadState {
  if (item.kind === 'photo') {
    return hasItemFailed(item) ? 'photos_failed' : 'photos_pending';
  }
  return hasItemFailed(item) ? 'failed' : 'pending';
}

/** By incident id. An incident that the server holds in full has no entry. */
export const selectIncidentUploadStates = createSelector([selectOutboxItems], (items) => {
  const photoItems = items.filter(({ kind }) => kind === 'photo');
  // A later entry replaces an earlier one, so the order is of rising precedence.
  const orderedItems = [
    ...photoItems,
    ...photoItems.filter(hasItemFailed),
    ...items.filter(({ kind }) => kind === 'incident'),
  ];
  return new Map(orderedItems.map((item) => [getActionId(item), getUploadState(item)]));
});

export function selectIncident(state: AppState, incidentId: string): Incident | undefined {
  return selectIncidents(state).find(({ id }) => id === incidentId);
}

/** A push can name an incident before the listener has delivered it. */
export function selectMissingIncidentReason(state: AppState): MissingIncidentReason {
  if (selectIsOffline(state) || selectNeedsPassword(state)) {
    return 'not_downloaded';
  }
  return state.status.isCaughtUp ? 'not_found' : 'loading';
}

export function selectStatusChangeBlocker(
  state: AppState,
  incidentId: string,
): null | StatusChangeBlocker {
  if (!state.cache.incidents[incidentId]) {
    return 'not_on_server';
  }
  return selectIsOffline(state) ? 'offline' : null;
}

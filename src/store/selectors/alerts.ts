import { createSelector } from '@reduxjs/toolkit';

import { isAlertIncident } from '@domain';

import type { AppState } from '../createStore';

import { selectOutboxItems } from './sync';

function sortNewestFirst<Item extends { createdAt: number }>(items: Item[]): Item[] {
  return items.sort((left, right) => right.createdAt - left.createdAt);
}

/** The cached and pending incidents, newest first. */
export const selectIncidents = createSelector(
  [(state: AppState) => state.cache.incidents, selectOutboxItems],
  (cachedIncidents, items) =>
    sortNewestFirst([
      ...Object.values(cachedIncidents),
      ...items.flatMap((item) =>
        item.kind === 'incident' && !cachedIncidents[item.id] ? item.payload : [],
      ),
    ]),
);

export const selectAlertIncidents = createSelector([selectIncidents], (incidents) =>
  incidents.filter(isAlertIncident),
);

/** The cached and pending panic alerts that are not resolved, newest first. */
export const selectActivePanicAlerts = createSelector(
  [(state: AppState) => state.cache.panicAlerts, selectOutboxItems],
  (cachedAlerts, items) =>
    sortNewestFirst([
      ...Object.values(cachedAlerts).filter(({ state }) => state !== 'resolved'),
      ...items.flatMap((item) =>
        item.kind === 'panic' && !cachedAlerts[item.id] ? item.payload : [],
      ),
    ]),
);

export function selectActiveAlertCount(state: AppState): number {
  return selectActivePanicAlerts(state).length + selectAlertIncidents(state).length;
}

export const selectOpenSupervisorAlerts = createSelector(
  [(state: AppState) => state.cache.supervisorAlerts],
  (alerts) => sortNewestFirst(Object.values(alerts).filter(({ state }) => state === 'open')),
);

export const selectWatchlistEntries = createSelector(
  [(state: AppState) => state.cache.watchlistEntries],
  (entries) => sortNewestFirst(Object.values(entries)),
);

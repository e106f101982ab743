import type { AppState } from '../createStore';
import type { SyncState } from './sync';

import { selectActiveAlertCount, selectOpenSupervisorAlerts } from './alerts';
import { selectTodayCounts } from './events';
import { selectHasSupervisorRights } from './session';
import {
  selectFailedActionCount,
  selectIsOffline,
  selectSyncState,
  selectUnsyncedActionCount,
} from './sync';
import { selectInsideVisits } from './visits';

/** A count is null until every collection that it counts has been downloaded. */
export interface DashboardCounts {
  activeAlerts: number | null;
  entriesToday: number | null;
  exitsToday: number | null;
  /** Always null for a guard. */
  supervisorAlerts: number | null;
  visitorsInside: number | null;
}

export interface SyncStatus {
  /** The failed actions when `state` is `failed`, otherwise the unsynced ones. */
  actionCount: number;
  isOffline: boolean;
  state: SyncState;
}

/** Returns a new object, so compare results shallowly. */
export function selectDashboardCounts(state: AppState): DashboardCounts {
  const loaded = state.cache.loadedCollections;
  const todayCounts = loaded.accessEvents && state.status.today ? selectTodayCounts(state) : null;
  return {
    activeAlerts: loaded.incidents && loaded.panicAlerts ? selectActiveAlertCount(state) : null,
    entriesToday: todayCounts?.entry ?? null,
    exitsToday: todayCounts?.exit ?? null,
    supervisorAlerts:
      loaded.supervisorAlerts && selectHasSupervisorRights(state)
        ? selectOpenSupervisorAlerts(state).length
        : null,
    visitorsInside: loaded.visits ? selectInsideVisits(state).length : null,
  };
}

/** Returns a new object, so compare results shallowly. */
export function selectSyncStatus(state: AppState): SyncStatus {
  const syncState = selectSyncState(state);
  return {
    actionCount:
      syncState === 'failed' ? selectFailedActionCount(state) : selectUnsyncedActionCount(state),
    isOffline: selectIsOffline(state),
    state: syncState,
  };
}

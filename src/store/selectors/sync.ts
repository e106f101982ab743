import { createSelector } from '@reduxjs/toolkit';

import type { AppState } from '../createStore';
import type { OutboxItem } from '../outboxItems';

import { getActionId, hasItemFailed } from '../outboxItems';
import { selectNeedsPassword } from './session';

export type SyncState = 'failed' | 'needs_password' | 'offline' | 'pending' | 'synced' | 'syncing';

export function selectOutboxItems(state: AppState): OutboxItem[] {
  return state.outbox.items;
}

function countActions(items: OutboxItem[]): number {
  return new Set(items.map(getActionId)).size;
}

/** The guard's actions that the server does not hold in full, failed ones included. */
export const selectUnsyncedActionCount = createSelector([selectOutboxItems], countActions);

export const selectFailedActionCount = createSelector([selectOutboxItems], (items) =>
  countActions(items.filter(hasItemFailed)),
);

export function selectIsOffline({ status }: AppState): boolean {
  return !status.isNetworkConnected || !status.isServerReachable;
}

export function selectSyncState(state: AppState): SyncState {
  if (selectFailedActionCount(state) > 0) {
    return 'failed';
  }
  if (selectUnsyncedActionCount(state) > 0) {
    return 'pending';
  }
  if (selectIsOffline(state)) {
    return 'offline';
  }
  if (selectNeedsPassword(state)) {
    return 'needs_password';
  }
  return state.status.isCaughtUp ? 'synced' : 'syncing';
}

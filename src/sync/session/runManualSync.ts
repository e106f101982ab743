import type { SyncState } from '@/store';

import { selectIsOffline, selectNeedsPassword, selectSyncState } from '@/store';

import type { Runtime } from '../types';

import { drainOutbox } from './drainOutbox';
import { waitForState } from './waitForState';

const CATCH_UP_TIMEOUT_MS = 10_000;

/** Syncs without the retry delays, and resolves to the state that this achieved. */
export async function runManualSync(runtime: Runtime): Promise<SyncState> {
  const { store, syncNow } = runtime;
  await syncNow();
  if (selectIsOffline(store.getState())) {
    return 'offline';
  }
  if (selectNeedsPassword(store.getState())) {
    return 'needs_password';
  }
  await Promise.all([
    drainOutbox(runtime),
    waitForState(store, ({ status }) => status.isCaughtUp, CATCH_UP_TIMEOUT_MS),
  ]);
  return selectSyncState(store.getState());
}

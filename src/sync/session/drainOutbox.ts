import type { AppState } from '@/store';

import { hasItemFailed, selectOutboxItems, selectUnsyncedActionCount } from '@/store';

import type { Services } from '../types';

import { waitForState } from './waitForState';

// The wait ends when no item has been sent for this long.
const PROGRESS_TIMEOUT_MS = 4000;

function selectSendableCount(state: AppState): number {
  return selectOutboxItems(state).filter((item) => !hasItemFailed(item)).length;
}

/** Sends what the outbox can. Resolves to the number of actions that a sign-out would lose. */
export async function drainOutbox({ outbox, store }: Services): Promise<number> {
  outbox.skipRetryDelays();
  let isProgressing = store.getState().status.isNetworkConnected;
  while (isProgressing && selectSendableCount(store.getState()) > 0) {
    const previousCount = selectSendableCount(store.getState());
    isProgressing = await waitForState(
      store,
      (state) => selectSendableCount(state) < previousCount,
      PROGRESS_TIMEOUT_MS,
    );
  }
  return selectUnsyncedActionCount(store.getState());
}

import type { OpenWalkIn } from '@/store/selectors/walkIns';

import { observeStore, selectHasVisit } from '@/store';
import { isWalkInStale, selectOpenWalkIns } from '@/store/selectors/walkIns';

import type { Services } from '../types';

import { closeWalkIn, updateWalkIn } from './walkInDrafts';
import { recordDecline } from './walkInRecords';

const CHECK_INTERVAL_MS = 15_000;

function hasUnrecordedDecline({ isDeclineRecorded, request }: OpenWalkIn): boolean {
  return request?.state === 'declined' && !isDeclineRecorded;
}

/** Records declines and closes stale walk-ins, whichever screen is open and while locked. */
export function startWalkInMonitor(services: Services): () => void {
  const { clock, store } = services;
  const recordingIds = new Set<string>();
  const getWalkIns = (): OpenWalkIn[] => selectOpenWalkIns(store.getState());

  function recordDeclines(): void {
    for (const walkIn of getWalkIns().filter(hasUnrecordedDecline)) {
      if (!recordingIds.has(walkIn.id)) {
        recordingIds.add(walkIn.id);
        // The interval retries after a storage failure.
        void recordDecline(services, walkIn)
          .catch(() => undefined)
          .finally(() => recordingIds.delete(walkIn.id));
      }
    }
  }

  // Until the listeners have caught up, an unanswered walk-in may have a decline that is not cached.
  function closeStaleWalkIns(): void {
    const { isCaughtUp } = store.getState().status;
    getWalkIns()
      .filter(({ request }) => isCaughtUp || request?.state === 'approved')
      .filter((walkIn) => isWalkInStale(walkIn, clock.getNowMs()) && !hasUnrecordedDecline(walkIn))
      .forEach((walkIn) => closeWalkIn(services, walkIn));
  }

  // Process death during Admit leaves the walk-in of a visitor who has entered.
  getWalkIns()
    .filter(({ id }) => selectHasVisit(store.getState(), id))
    .forEach((walkIn) => closeWalkIn(services, walkIn));

  // The calls of the previous process ended with it.
  getWalkIns()
    .filter(({ callState }) => callState === 'sending')
    .forEach(({ id }) => updateWalkIn(services, id, { callState: 'failed' }));

  const subscriptions = [
    observeStore(store, selectOpenWalkIns, recordDeclines),
    observeStore(store, (state) => state.status.isCaughtUp, closeStaleWalkIns),
  ];
  const timer = setInterval(() => {
    recordDeclines();
    closeStaleWalkIns();
  }, CHECK_INTERVAL_MS);

  return () => {
    clearInterval(timer);
    subscriptions.forEach((unsubscribe) => unsubscribe());
  };
}

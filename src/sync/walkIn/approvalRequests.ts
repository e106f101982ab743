import { v4 as createUuid } from 'uuid';

import type { OpenWalkIn, WalkIn, WalkInVisitor } from '@/store/selectors/walkIns';

import { cacheRecords, selectHasVisit, selectIsOffline } from '@/store';
import { selectOpenWalkIn } from '@/store/selectors/walkIns';

import type { Services } from '../types';

import { closeWalkIn, saveWalkIn, updateWalkIn } from './walkInDrafts';

/** Opens a walk-in and starts its request. Returns the walk-in id without waiting. */
export function askHost(services: Services, visitor: WalkInVisitor): string {
  const requestId = createUuid();
  const walkIn: WalkIn = {
    ...visitor,
    askedAt: services.clock.getNowMs(),
    callState: 'sending',
    id: createUuid(),
    isDeclineRecorded: false,
    requestIds: [requestId],
  };
  saveWalkIn(services, walkIn);
  void sendRequest(services, walkIn, requestId);
  return walkIn.id;
}

export function askHostAgain(services: Services, walkIn: OpenWalkIn): void {
  const { request, requestIds } = walkIn;
  const nowMs = services.clock.getNowMs();
  // A failed call may have reached the host. Repeating its id then sends no second push.
  const isRepeatable = !request || (request.state === 'pending' && nowMs <= request.expiresAt);
  const requestId = (isRepeatable && requestIds[0]) || createUuid();
  updateWalkIn(services, walkIn.id, {
    askedAt: nowMs,
    callState: 'sending',
    requestIds: [...new Set([requestId, ...requestIds])],
  });
  void sendRequest(services, walkIn, requestId);
}

/** Closes a walk-in whose visitor did not enter, and withdraws its requests. */
export function cancelWalkIn(services: Services, walkIn: WalkIn): void {
  closeWalkIn(services, walkIn);
  walkIn.requestIds.forEach((requestId) => cancelRequest(services, requestId));
}

/** Ignores a failure: the request then expires. */
function cancelRequest({ server }: Services, requestId: string): void {
  void server.callFunction('cancelApproval', { requestId }).catch(() => undefined);
}

/** Makes one attempt: a queued request would reach the host after the visitor has left. */
async function sendRequest(services: Services, walkIn: WalkIn, requestId: string): Promise<void> {
  const { persistence, server, store } = services;
  const { companions, id, plate, unitId, visitorName } = walkIn;
  if (selectIsOffline(store.getState())) {
    updateWalkIn(services, id, { callState: 'failed' });
    void persistence.flushAll();
    return;
  }
  try {
    const input = { companions, id: requestId, plannedVisitId: id, plate, unitId, visitorName };
    // The draft is stored first, so that an answer after process death still finds its visitor.
    await persistence.flushRecords().catch(() => undefined);
    const { request } = await server.callFunction('requestApproval', input);
    store.dispatch(cacheRecords({ approvalRequests: [request] }));
    updateWalkIn(services, id, { callState: 'confirmed' });
    void persistence.flushAll();
  } catch {
    updateWalkIn(services, id, { callState: 'failed' });
  }
  // A cancellation during the call may have reached the server before the request.
  if (wasClosedWithoutEntry(services, id)) {
    cancelRequest(services, requestId);
  }
}

function wasClosedWithoutEntry({ store }: Services, walkInId: string): boolean {
  const state = store.getState();
  return !selectHasVisit(state, walkInId) && !selectOpenWalkIn(state, walkInId);
}

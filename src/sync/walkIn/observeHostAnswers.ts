import type { AppState, AppStore } from '@/store';
import type { ApprovalRequest } from '@domain';

import { observeStore, selectOutboxItems } from '@/store';
import { selectOpenWalkIns } from '@/store/selectors/walkIns';

export interface HostAnswer {
  request: ApprovalRequest;
  /** Absent when the visitor was admitted by override before the host declined. */
  walkInId?: string;
}

function isAnswered(request: ApprovalRequest | undefined): boolean {
  return request?.state === 'approved' || request?.state === 'declined';
}

function hasEntry(state: AppState, request: ApprovalRequest): boolean {
  return (
    request.visitId !== undefined ||
    selectOutboxItems(state).some(
      (item) => item.kind === 'entry' && item.payload.entry.approvalRequestId === request.id,
    )
  );
}

/** Reports each new answer to an open walk-in, and each decline that follows an override. */
export function observeHostAnswers(
  store: AppStore,
  onAnswer: (answer: HostAnswer) => void,
): () => void {
  let previousRequests = store.getState().cache.approvalRequests;

  function reportAnswers(requests: Record<string, ApprovalRequest>): void {
    const state = store.getState();
    for (const request of Object.values(requests)) {
      const previousRequest = previousRequests[request.id];
      if (!isAnswered(request) || isAnswered(previousRequest)) {
        continue;
      }
      const walkIn = selectOpenWalkIns(state).find((open) => open.request?.id === request.id);
      // Without `previousRequest`, the answer comes from the download at sign-in and is not new.
      if (walkIn || (previousRequest && request.state === 'declined' && hasEntry(state, request))) {
        onAnswer({ request, walkInId: walkIn?.id });
      }
    }
    previousRequests = requests;
  }

  return observeStore(store, (state) => state.cache.approvalRequests, reportAnswers);
}

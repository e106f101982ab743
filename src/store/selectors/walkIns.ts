import { createSelector } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';

import type { ApprovalRequest } from '@domain';

import { MINUTE_MS } from '@domain';

import type { AppState } from '../createStore';
import type { Draft } from '../slices/drafts';

const DRAFT_KEY_PREFIX = 'walkIn:';

/** How long a walk-in stays open after its latest request. */
export const WALK_IN_RETENTION_MS = 30 * MINUTE_MS;

/** A visitor who presents no code, as the guard entered them. */
export interface WalkInVisitor {
  companions: number;
  /** The pass of an expected visitor. */
  passId?: string;
  photoKey?: string;
  plate?: string;
  unitId: string;
  unitLabel: string;
  visitorName: string;
  watchlistNote?: string;
}

/** The draft of a visitor whose host has been asked. Part of the stored format. */
export interface WalkIn extends WalkInVisitor {
  askedAt: number;
  /** Whether the server has answered the latest `requestApproval` call. */
  callState: 'confirmed' | 'failed' | 'sending';
  /** Becomes the id of the visit, or of the guard's denial. */
  id: string;
  isDeclineRecorded: boolean;
  /** Newest first. Asking again adds a request, and an earlier one may still be answered. */
  requestIds: string[];
}

export interface OpenWalkIn extends WalkIn {
  /** The request that decides the state; absent until the server has it. */
  request?: ApprovalRequest;
}

export function getWalkInDraftKey(walkInId: string): string {
  return `${DRAFT_KEY_PREFIX}${walkInId}`;
}

export function isWalkInStale({ askedAt }: WalkIn, nowMs: number): boolean {
  return nowMs - askedAt > WALK_IN_RETENTION_MS;
}

/** A decline takes precedence over an approval, and an approval over the latest request. */
function findDecidingRequest(
  { requestIds }: WalkIn,
  requestsById: Record<string, ApprovalRequest>,
): ApprovalRequest | undefined {
  const requests = requestIds.map((id) => requestsById[id]);
  return (
    requests.find((request) => request?.state === 'declined') ??
    requests.find((request) => request?.state === 'approved') ??
    requests[0]
  );
}

// The equality check keeps the result stable while the guard types in another draft.
const selectWalkIns = createSelector(
  [(state: AppState) => state.drafts],
  (drafts) =>
    Object.entries(drafts)
      .filter(([draftKey]) => draftKey.startsWith(DRAFT_KEY_PREFIX))
      .map(([, draft]) => (draft as Draft<WalkIn>).values),
  { memoizeOptions: { resultEqualityCheck: shallowEqual } },
);

/** In order of arrival. */
export const selectOpenWalkIns = createSelector(
  [selectWalkIns, (state: AppState) => state.cache.approvalRequests],
  (walkIns, requestsById) =>
    walkIns.map((walkIn): OpenWalkIn => ({
      ...walkIn,
      request: findDecidingRequest(walkIn, requestsById),
    })),
);

export function selectOpenWalkIn(state: AppState, walkInId: string): OpenWalkIn | undefined {
  return selectOpenWalkIns(state).find(({ id }) => id === walkInId);
}

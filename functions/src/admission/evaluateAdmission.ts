import type {
  AdmissionProblem,
  ApprovalRequest,
  Pass,
  PassRejectionReason,
  StaffMember,
  Visit,
  VisitEntry,
} from '@domain';

import {
  APPROVAL_VALIDITY_MS,
  createVisit,
  findWatchlistMatches,
  foldText,
  getPassRejectionReason,
  isPhotoRequired,
} from '@domain';

import type { AdmissionRequest } from './admissionSchema';
import type { AdmissionState } from './readAdmissionState';

import { isOwnPhoto } from '../photos';

export interface AdmissionEvaluation {
  /** The approval request that the visit consumes. */
  linkedRequest?: ApprovalRequest;
  /** What the supervisor alert lists if the visit is stored. */
  problems: AdmissionProblem[];
  /** The problem that rejects the admission. Always absent in `record` mode. */
  rejection?: AdmissionProblem;
  visit: Visit;
}

/** Runs every check of an admission, and builds the visit from what the server could verify. */
export function evaluateAdmission(
  { nowMs, staff }: { nowMs: number; staff: StaffMember },
  { entry, mode }: AdmissionRequest,
  state: AdmissionState,
): AdmissionEvaluation {
  const { approvalRequest, codeProblem, pass, site, unit, watchlist } = state;
  const entryAt = Math.min(entry.entryAt, nowMs);
  const visitor = entry.approval === 'pass' && pass ? pass : entry;
  const linkedRequest = canLinkRequest(entry, approvalRequest) ? approvalRequest : undefined;
  const isApprovalUnproven = entry.approval === 'host' && !isApprovalValid(linkedRequest, entryAt);
  const photoKey = entry.photoKey && isOwnPhoto(entry.photoKey, staff) ? entry.photoKey : undefined;

  const verifiedEntry: VisitEntry = {
    ...entry,
    approval: isApprovalUnproven ? 'override' : entry.approval,
    entryAt,
    passId: pass?.id,
    photoKey,
    unitId: visitor.unitId,
    unitLabel: unit?.label ?? visitor.unitLabel,
    visitorName: visitor.visitorName,
  };
  const visit = { ...createVisit(verifiedEntry, staff, pass), receivedAt: nowMs };

  const isPhotoExpected = isPhotoRequired(site ?? null, pass) || entry.photoKey !== undefined;
  const checkResults: (AdmissionProblem | false | null | undefined)[] = [
    codeProblem,
    pass &&
      (mode === 'record'
        ? getRejectionReasonAtEntry(pass, entryAt)
        : getPassRejectionReason(pass, nowMs)),
    isApprovalUnproven && 'approval_unproven',
    approvalRequest?.state === 'declined' && 'host_declined',
    isPhotoExpected && !photoKey && 'photo_missing',
    findWatchlistMatches(watchlist, visit).length > 0 && 'watchlist_match',
  ];
  const problems = checkResults.filter((result) => typeof result === 'string');
  const rejection =
    mode === 'request' ? problems.find((problem) => !isOverridden(problem, entry)) : undefined;
  return { linkedRequest, problems, rejection, visit };
}

/** Ignores a revocation after `entryAt`. Another use counts whenever it happened. */
function getRejectionReasonAtEntry(pass: Pass, entryAt: number): PassRejectionReason | null {
  const isRevokedLater = pass.revokedAt !== undefined && pass.revokedAt > entryAt;
  return getPassRejectionReason(isRevokedLater ? { ...pass, status: 'active' } : pass, entryAt);
}

function isApprovalValid(request: ApprovalRequest | undefined, entryAt: number): boolean {
  return (
    request?.state === 'approved' &&
    entryAt <= (request.respondedAt ?? request.createdAt) + APPROVAL_VALIDITY_MS
  );
}

/**
 * A request serves one visit. An override takes it even if the guard edited the visitor, so that a
 * later decline finds the visit.
 */
function canLinkRequest(entry: VisitEntry, request: ApprovalRequest | undefined): boolean {
  if (!request || request.visitId !== undefined) {
    return false;
  }
  const isSameVisitor =
    request.unitId === entry.unitId &&
    foldText(request.visitorName) === foldText(entry.visitorName);
  return isSameVisitor || entry.approval === 'override';
}

/** True when the guard wrote the note that admits the visitor despite `problem`. */
function isOverridden(problem: AdmissionProblem, entry: VisitEntry): boolean {
  return (
    (problem === 'watchlist_match' && entry.watchlistNote !== undefined) ||
    (problem === 'host_declined' && entry.approval === 'override')
  );
}

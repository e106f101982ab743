import type {
  AccessEvent,
  ApprovalRequest,
  Incident,
  PanicAlert,
  Pass,
  SupervisorAlert,
  Visit,
  WatchlistEntry,
} from './entities';
import type {
  AdmissionProblem,
  Approval,
  IncidentStatus,
  PassType,
  ScanRejectionReason,
  WatchlistKind,
} from './enums';

/** What the guard recorded at Admit. `id` becomes the visit id and deduplicates replays. */
export interface VisitEntry {
  approval: Approval;
  approvalRequestId?: string;
  /** The QR text or short code. Required when `approval` is `pass`. */
  code?: string;
  companions: number;
  entryAt: number;
  id: string;
  /** Required when `approval` is `override`. */
  overrideNote?: string;
  /** Required when `approval` is `pass`; otherwise set for a visitor from the Expected list. */
  passId?: string;
  photoKey?: string;
  plate?: string;
  unitId: string;
  unitLabel: string;
  verifiedOffline: boolean;
  visitorName: string;
  watchlistNote?: string;
}

export interface VisitExit {
  exitAt: number;
  id: string;
  note?: string;
  visitId: string;
}

export interface PassInput {
  requirePhoto?: boolean;
  type: PassType;
  unitId: string;
  validFrom?: number;
  validTo?: number;
  visitorName: string;
}

export interface PassValidation {
  openVisit?: Visit;
  /** Absent for `invalid_code` and `wrong_site`. */
  pass?: Pass;
  /** Absent when the pass is valid. */
  rejectionReason?: ScanRejectionReason;
}

/** `visits` and `events` include an earlier visit that the entry closed as a missed exit. */
export type AdmissionResult =
  | { events: AccessEvent[]; outcome: 'admitted'; pass?: Pass; visits: Visit[] }
  | { outcome: 'rejected'; pass?: Pass; problem: AdmissionProblem };

export type PhotoUploadTarget =
  | { headers: Record<string, string>; outcome: 'signed'; url: string }
  | { outcome: 'already_exists' };

/**
 * The request and response of each callable function. An outcome that the product expects, such
 * as a used pass or a double exit, is a response; a malformed or unauthorized request is an error.
 */
export interface Callables {
  acknowledgePanic: { request: { alertId: string }; response: { alert: PanicAlert } };
  addWatchlistEntry: {
    request: { id: string; kind: WatchlistKind; reason: string; value: string };
    response: { entry: WatchlistEntry };
  };
  admitVisit: {
    request: { entry: VisitEntry; mode: 'record' | 'request' };
    response: AdmissionResult;
  };
  cancelApproval: { request: { requestId: string }; response: { request: ApprovalRequest } };
  closeVisit: {
    request: VisitExit;
    response: { outcome: 'already_exited' | 'closed'; visit: Visit };
  };
  createPhotoDownloadUrl: {
    request: { photoKey: string };
    response: { expiresAt: number; outcome: 'signed'; url: string } | { outcome: 'not_uploaded' };
  };
  createPhotoUploadUrl: {
    request: { photoKey: string; takenAt: number };
    response: PhotoUploadTarget;
  };
  /** Returns only `serverNowMs`, and verifies that the account is still enabled. */
  getServerTime: { request: Record<string, never>; response: object };
  issuePass: { request: PassInput; response: { pass: Pass; qrText: string; shortCode: string } };
  markHandoverRead: { request: { noteId: string }; response: object };
  removeWatchlistEntry: { request: { entryId: string }; response: object };
  requestApproval: {
    request: Pick<ApprovalRequest, 'companions' | 'id' | 'plate' | 'unitId' | 'visitorName'> & {
      /** The id that the visit has if the visitor is admitted. */
      plannedVisitId?: string;
    };
    response: { request: ApprovalRequest };
  };
  resolvePanic: { request: { alertId: string }; response: { alert: PanicAlert } };
  resolveSupervisorAlert: { request: { alertId: string }; response: { alert: SupervisorAlert } };
  respondToApproval: {
    request: { decision: 'approved' | 'declined'; requestId: string };
    response: { outcome: 'accepted' | 'already_answered' | 'cancelled' | 'expired' };
  };
  revokePass: { request: { passId: string }; response: { pass: Pass } };
  updateIncidentStatus: {
    request: { incidentId: string; resolutionNote?: string; status: IncidentStatus };
    /** `stale`: `status` is not the next step, because another user changed the incident. */
    response: { incident: Incident; outcome: 'stale' | 'updated' };
  };
  validatePass: { request: { code: string }; response: PassValidation };
}

export type CallableName = keyof Callables;
export type CallableRequest<Name extends CallableName> = Callables[Name]['request'];
export type CallableResponse<Name extends CallableName> = Callables[Name]['response'] & {
  serverNowMs: number;
};

/**
 * `details` of an access error. `session_expired` comes with the code `unauthenticated`; the
 * others come with `permission-denied`.
 */
export interface AccessErrorDetails {
  reason: 'account_disabled' | 'no_site' | 'session_expired' | 'wrong_role';
}

export const ROLES = ['guard', 'supervisor', 'admin'] as const;
export const PASS_TYPES = ['single', 'temporary', 'permanent'] as const;
export const MOVEMENTS = ['entry', 'exit', 'denied'] as const;
export const APPROVALS = ['pass', 'host', 'override'] as const;
export const INCIDENT_CATEGORIES = [
  'intrusion',
  'damage',
  'disturbance',
  'medical',
  'other',
] as const;
export const INCIDENT_SEVERITIES = ['low', 'medium', 'high'] as const;
/** In the order of the status flow. */
export const INCIDENT_STATUSES = ['open', 'in_progress', 'resolved', 'closed'] as const;
export const WATCHLIST_KINDS = ['name', 'plate'] as const;

export const PASS_REJECTION_REASONS = [
  'already_used',
  'expired',
  'not_yet_valid',
  'revoked',
] as const;
export const SCAN_REJECTION_REASONS = [
  ...PASS_REJECTION_REASONS,
  'invalid_code',
  'wrong_site',
] as const;
/** The reasons that a guard selects. `other` carries its text in `AccessEvent.note`. */
export const GUARD_DENIAL_REASONS = [
  'identity_mismatch',
  'no_identification',
  'host_unreachable',
  'suspicious_behavior',
  'other',
] as const;
export const DENIAL_REASONS = [
  ...SCAN_REJECTION_REASONS,
  ...GUARD_DENIAL_REASONS,
  'host_declined',
] as const;

export type Approval = (typeof APPROVALS)[number];
export type DenialReason = (typeof DENIAL_REASONS)[number];
export type GuardDenialReason = (typeof GUARD_DENIAL_REASONS)[number];
export type IncidentCategory = (typeof INCIDENT_CATEGORIES)[number];
export type IncidentSeverity = (typeof INCIDENT_SEVERITIES)[number];
export type IncidentStatus = (typeof INCIDENT_STATUSES)[number];
export type Movement = (typeof MOVEMENTS)[number];
export type PassRejectionReason = (typeof PASS_REJECTION_REASONS)[number];
export type PassType = (typeof PASS_TYPES)[number];
export type Role = (typeof ROLES)[number];
export type ScanRejectionReason = (typeof SCAN_REJECTION_REASONS)[number];
export type WatchlistKind = (typeof WATCHLIST_KINDS)[number];

/** A check that an admission failed, or a fact about it that a supervisor reviews. */
export type AdmissionProblem =
  ScanRejectionReason | 'approval_unproven' | 'host_declined' | 'photo_missing' | 'watchlist_match';

// Instants are epoch milliseconds. An optional field is absent, never null.

import type {
  AdmissionProblem,
  Approval,
  DenialReason,
  IncidentCategory,
  IncidentSeverity,
  IncidentStatus,
  Movement,
  PassType,
  Role,
  WatchlistKind,
} from './enums';

export interface Coordinates {
  lat: number;
  lng: number;
}

export interface Site {
  emergencyPhone?: string;
  id: string;
  /** A visit longer than this is an overstay. Defaults to DEFAULT_MAX_VISIT_HOURS. */
  maxVisitHours?: number;
  name: string;
  photoRequired: boolean;
  timezone: string;
}

/** `id` equals `authId`. A resident has no `role` and no `siteId`. */
export interface User {
  authId: string;
  disabled: boolean;
  displayName: string;
  id: string;
  pushToken?: string;
  role?: Role;
  siteId?: string;
}

/** The signed-in staff member who performs an action. */
export interface StaffMember {
  displayName: string;
  role: Role;
  siteId: string;
  userId: string;
}

export interface Unit {
  id: string;
  label: string;
  phone?: string;
  residentUserIds: string[];
  siteId: string;
  updatedAt: number;
}

export interface Pass {
  id: string;
  /** The plate of the most recent visit on this pass. */
  lastPlate?: string;
  requirePhoto: boolean;
  revokedAt?: number;
  /** Lowercase hexadecimal SHA-256 of the signature text. */
  signatureHash: string;
  siteId: string;
  status: 'active' | 'expired' | 'revoked' | 'used';
  type: PassType;
  unitId: string;
  unitLabel: string;
  /** The commit time of the last write; the cursor of the incremental download. */
  updatedAt: number;
  usedAt?: number;
  usesLeft?: number;
  validFrom?: number;
  validTo?: number;
  visitorName: string;
}

export interface Visit {
  approval: Approval;
  companions: number;
  entryAt: number;
  entryGuardId: string;
  entryGuardName: string;
  exitAt?: number;
  exitGuardId?: string;
  exitGuardName?: string;
  /** The client uuid of the exit, which distinguishes a replay from a double exit. */
  exitId?: string;
  exitNote?: string;
  id: string;
  /** True when a later entry on the same pass closed this visit. */
  missedExit?: boolean;
  overrideNote?: string;
  passId?: string;
  passType?: PassType;
  photoKey?: string;
  plate?: string;
  receivedAt?: number;
  siteId: string;
  state: 'exited' | 'inside';
  unitId: string;
  unitLabel: string;
  /** The `validTo` of the pass. */
  validTo?: number;
  verifiedOffline: boolean;
  visitorName: string;
  watchlistNote?: string;
}

/** The stored document also has `searchTokens`, which only queries read. */
export interface AccessEvent {
  approval?: Approval;
  at: number;
  companions?: number;
  guardId: string;
  guardName: string;
  id: string;
  missedExit?: boolean;
  movement: Movement;
  /** The override note of an entry, the note of an exit, or the typed reason of a denial. */
  note?: string;
  passId?: string;
  passType?: PassType;
  photoKey?: string;
  plate?: string;
  reason?: DenialReason;
  receivedAt?: number;
  siteId: string;
  unitId?: string;
  /** Empty when the code identified no pass. */
  unitLabel: string;
  verifiedOffline?: boolean;
  visitId?: string;
  /** Empty when the code identified no pass. */
  visitorName: string;
  watchlistNote?: string;
}

export interface IncidentStatusChange {
  at: number;
  status: IncidentStatus;
  userId: string;
  userName: string;
}

export interface Incident extends Partial<Coordinates> {
  category: IncidentCategory;
  createdAt: number;
  description: string;
  id: string;
  locationText?: string;
  photoKeys: string[];
  receivedAt?: number;
  reportedBy: string;
  reportedByName: string;
  resolutionNote?: string;
  severity: IncidentSeverity;
  siteId: string;
  status: IncidentStatus;
  /** The changes after `open`; empty at creation. */
  statusHistory: IncidentStatusChange[];
  title: string;
  updatedAt: number;
}

export interface PanicAlert extends Partial<Coordinates> {
  ackAt?: number;
  ackBy?: string;
  ackByName?: string;
  createdAt: number;
  guardId: string;
  guardName: string;
  id: string;
  /** How many supervisors and admins the push reached. Absent until the server has tried. */
  reachedCount?: number;
  receivedAt?: number;
  resentAt?: number;
  resolvedAt?: number;
  resolvedBy?: string;
  resolvedByName?: string;
  siteId: string;
  state: 'acknowledged' | 'resolved' | 'sent';
}

/** A `pending` request past `expiresAt` is expired; no write marks it. */
export interface ApprovalRequest {
  companions: number;
  createdAt: number;
  expiresAt: number;
  guardId: string;
  guardName: string;
  id: string;
  plate?: string;
  respondedAt?: number;
  respondedBy?: string;
  siteId: string;
  state: 'approved' | 'cancelled' | 'declined' | 'pending' | 'unreachable';
  unitId: string;
  unitLabel: string;
  /** The visit that was admitted on this request, with approval or by override. */
  visitId?: string;
  visitorName: string;
}

/** `id` equals `visitId`, so a visit raises at most one alert. */
export interface SupervisorAlert {
  createdAt: number;
  entryAt: number;
  guardName: string;
  id: string;
  /** The override note or the watchlist note of the visit. */
  note?: string;
  passId?: string;
  plate?: string;
  problems: AdmissionProblem[];
  resolvedAt?: number;
  resolvedBy?: string;
  siteId: string;
  state: 'open' | 'resolved';
  unitLabel: string;
  verifiedOffline: boolean;
  visitId: string;
  visitorName: string;
}

export interface WatchlistEntry {
  createdAt: number;
  createdBy: string;
  createdByName: string;
  id: string;
  kind: WatchlistKind;
  reason: string;
  siteId: string;
  value: string;
}

export interface ShiftFigures {
  denialCount: number;
  entryCount: number;
  exitCount: number;
  insideCount: number;
  openIncidentCount: number;
  pendingCount: number;
}

export interface HandoverNote {
  createdAt: number;
  figures: ShiftFigures;
  guardId: string;
  guardName: string;
  id: string;
  note: string;
  /** The users who have seen the note; empty at creation, then written by the server. */
  readBy: string[];
  receivedAt?: number;
  siteId: string;
}

/** Stored in `passCodes` under the keyed hash of a short code. No client reads it. */
export interface PassCode {
  passId: string;
  siteId: string;
}

/** The record type of each Firestore collection. */
export interface CollectionRecords {
  accessEvents: AccessEvent;
  approvalRequests: ApprovalRequest;
  handoverNotes: HandoverNote;
  incidents: Incident;
  panicAlerts: PanicAlert;
  passCodes: PassCode;
  passes: Pass;
  sites: Site;
  supervisorAlerts: SupervisorAlert;
  units: Unit;
  users: User;
  visits: Visit;
  watchlistEntries: WatchlistEntry;
}

export type CollectionName = keyof CollectionRecords;

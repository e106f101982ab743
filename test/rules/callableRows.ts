import { randomUUID } from 'node:crypto';

import { formatPhotoKey } from '@domain';

import type { CallableTargets } from './callableFixture';
import type { IdentityName } from './identities';

import { createVisitEntry } from '../support';
import { STAFF, SUPERVISORS } from './identities';

interface CallableRow {
  allowed: IdentityName[];
  createRequest(targets: CallableTargets): Record<string, unknown>;
}

/**
 * Who may call each function with a request about the data of one site. The targets belong to
 * `guard` and to the unit of `resident`. `otherSiteSupervisor` is listed only where the request
 * names no target, so that the call applies to the caller's own site.
 */
export const CALLABLE_ROWS: Record<string, CallableRow> = {
  acknowledgePanic: {
    allowed: SUPERVISORS,
    createRequest: ({ panicAlertId }) => ({ alertId: panicAlertId }),
  },
  addWatchlistEntry: {
    allowed: [...SUPERVISORS, 'otherSiteSupervisor'],
    createRequest: () => ({ id: randomUUID(), kind: 'name', reason: 'Theft', value: 'Raul Soto' }),
  },
  admitVisit: {
    allowed: STAFF,
    createRequest: ({ permanentPass }) => ({
      entry: createVisitEntry(permanentPass),
      mode: 'request',
    }),
  },
  cancelApproval: {
    allowed: ['guard'],
    createRequest: ({ approvalRequestId }) => ({ requestId: approvalRequestId }),
  },
  closeVisit: {
    allowed: STAFF,
    createRequest: ({ visitId }) => ({
      exitAt: Date.now(),
      id: randomUUID(),
      note: 'On foot',
      visitId,
    }),
  },
  createPhotoDownloadUrl: {
    allowed: STAFF,
    createRequest: (targets) => ({ photoKey: createGuardPhotoKey(targets) }),
  },
  createPhotoUploadUrl: {
    allowed: ['guard'],
    createRequest: (targets) => ({ photoKey: createGuardPhotoKey(targets), takenAt: Date.now() }),
  },
  getServerTime: { allowed: [...STAFF, 'otherSiteSupervisor'], createRequest: () => ({}) },
  issuePass: {
    allowed: ['admin', 'resident'],
    createRequest: ({ unitId }) => ({ type: 'single', unitId, visitorName: 'Marta Gil' }),
  },
  markHandoverRead: {
    allowed: STAFF,
    createRequest: ({ handoverNoteId }) => ({ noteId: handoverNoteId }),
  },
  removeWatchlistEntry: {
    allowed: SUPERVISORS,
    createRequest: ({ watchlistEntryId }) => ({ entryId: watchlistEntryId }),
  },
  requestApproval: {
    allowed: STAFF,
    createRequest: ({ unitId }) => ({
      companions: 0,
      id: randomUUID(),
      plate: 'ABC-123',
      unitId,
      visitorName: 'Marta Gil',
    }),
  },
  resolvePanic: {
    allowed: SUPERVISORS,
    createRequest: ({ panicAlertId }) => ({ alertId: panicAlertId }),
  },
  resolveSupervisorAlert: {
    allowed: SUPERVISORS,
    createRequest: ({ visitId }) => ({ alertId: visitId }),
  },
  respondToApproval: {
    allowed: ['resident'],
    createRequest: ({ approvalRequestId }) => ({
      decision: 'approved',
      requestId: approvalRequestId,
    }),
  },
  revokePass: {
    allowed: ['admin', 'resident'],
    createRequest: ({ revocablePassId }) => ({ passId: revocablePassId }),
  },
  updateIncidentStatus: {
    allowed: SUPERVISORS,
    createRequest: ({ incidentId }) => ({
      incidentId,
      resolutionNote: 'Repaired',
      status: 'in_progress',
    }),
  },
  validatePass: {
    allowed: STAFF,
    createRequest: ({ permanentPass }) => ({ code: permanentPass.qrText }),
  },
};

function createGuardPhotoKey({ guardId, siteId }: CallableTargets) {
  return formatPhotoKey({ photoId: randomUUID(), siteId, userId: guardId });
}

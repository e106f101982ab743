import * as z from 'zod';

import type { ApprovalRequest } from '@domain';

import { APPROVAL_TIMEOUT_MS } from '@domain';

import type { StaffContext } from '../defineCallable';

import { defineStaffCallable } from '../defineCallable';
import { pushToResidents } from '../push';
import {
  createRecordOnce,
  findSiteRecord,
  getReference,
  getSiteRecord,
  updateSiteRecord,
} from '../records';
import { allowAbsent, companionsSchema, idSchema, nameSchema, plateSchema } from '../schemas';

export const requestApproval = defineStaffCallable<'requestApproval'>({
  async handleRequest(context, { plannedVisitId, ...input }) {
    const { firestore, nowMs, staff } = context;
    const unit = await getSiteRecord(getReference(firestore, 'units', input.unitId), staff.siteId);
    const reference = getReference(firestore, 'approvalRequests', input.id);
    const { isCreated, record } = await createRecordOnce(reference, {
      ...input,
      createdAt: nowMs,
      expiresAt: nowMs + APPROVAL_TIMEOUT_MS,
      guardId: staff.userId,
      guardName: staff.displayName,
      siteId: staff.siteId,
      state: 'pending',
      unitLabel: unit.label,
    });
    if (!isCreated) {
      return { request: record };
    }
    const request = plannedVisitId
      ? await linkStoredVisit(context, record, plannedVisitId)
      : record;
    const reachedCount = await pushToResidents(context, unit, {
      companions: request.companions,
      kind: 'approval_request',
      plate: request.plate,
      requestId: request.id,
      unitLabel: request.unitLabel,
      visitorName: request.visitorName,
    });
    return { request: reachedCount > 0 ? request : await markUnreachable(context, request.id) };
  },
  schema: z.strictObject({
    companions: companionsSchema,
    id: idSchema,
    plannedVisitId: allowAbsent(idSchema),
    plate: allowAbsent(plateSchema),
    unitId: idSchema,
    visitorName: nameSchema,
  }),
});

/**
 * An override that reached the server before `request` could not link itself to it. Without the
 * link, a decline would raise no supervisor alert.
 */
async function linkStoredVisit(
  { firestore, staff }: StaffContext,
  request: ApprovalRequest,
  visitId: string,
): Promise<ApprovalRequest> {
  const visit = await findSiteRecord(getReference(firestore, 'visits', visitId), staff.siteId);
  if (visit?.entryGuardId !== staff.userId) {
    return request;
  }
  const reference = getReference(firestore, 'approvalRequests', request.id);
  return updateSiteRecord(reference, staff.siteId, (storedRequest) =>
    storedRequest.visitId === undefined ? { visitId } : null,
  );
}

/** Keeps an answer or a cancellation that arrived while the push was outstanding. */
function markUnreachable(
  { firestore, staff }: StaffContext,
  requestId: string,
): Promise<ApprovalRequest> {
  const reference = getReference(firestore, 'approvalRequests', requestId);
  return updateSiteRecord(reference, staff.siteId, ({ state }) =>
    state === 'pending' ? { state: 'unreachable' } : null,
  );
}

import * as z from 'zod';

import { getNextIncidentStatus, INCIDENT_STATUSES } from '@domain';

import { SUPERVISOR_ROLES } from '../access';
import { defineStaffCallable } from '../defineCallable';
import { getReference, getSiteRecord, updateRecord } from '../records';
import { allowAbsent, idSchema, noteSchema } from '../schemas';

export const updateIncidentStatus = defineStaffCallable<'updateIncidentStatus'>({
  handleRequest: ({ firestore, nowMs, staff }, { incidentId, resolutionNote, status }) =>
    firestore.runTransaction(async (transaction) => {
      const reference = getReference(firestore, 'incidents', incidentId);
      const incident = await getSiteRecord(reference, staff.siteId, transaction);
      if (status !== getNextIncidentStatus(incident.status)) {
        // A retry after a lost response finds the caller's own change, which is not a conflict.
        const lastChange = incident.statusHistory.at(-1);
        const isReplay = lastChange?.status === status && lastChange.userId === staff.userId;
        return { incident, outcome: isReplay ? 'updated' : 'stale' };
      }
      const change = { at: nowMs, status, userId: staff.userId, userName: staff.displayName };
      const updatedIncident = updateRecord(transaction, reference, incident, {
        resolutionNote: status === 'resolved' ? resolutionNote : incident.resolutionNote,
        status,
        statusHistory: [...incident.statusHistory, change],
        updatedAt: nowMs,
      });
      return { incident: updatedIncident, outcome: 'updated' };
    }),
  roles: SUPERVISOR_ROLES,
  schema: z
    .strictObject({
      incidentId: idSchema,
      resolutionNote: allowAbsent(noteSchema),
      status: z.enum(INCIDENT_STATUSES),
    })
    .refine(({ resolutionNote, status }) => status !== 'resolved' || resolutionNote !== undefined, {
      error: 'is required when status is resolved',
      path: ['resolutionNote'],
    }),
});

import * as z from 'zod';

import { applyExit, createExitEvent } from '@domain';

import { defineStaffCallable } from '../defineCallable';
import { getReference, getSiteRecord } from '../records';
import { allowAbsent, idSchema, instantSchema, noteSchema } from '../schemas';

export const closeVisit = defineStaffCallable<'closeVisit'>({
  getActionTimeMs: ({ exitAt }) => exitAt,
  handleRequest: ({ firestore, nowMs, staff }, exit) =>
    firestore.runTransaction(async (transaction) => {
      const reference = getReference(firestore, 'visits', exit.visitId);
      const visit = await getSiteRecord(reference, staff.siteId, transaction);
      // A missed exit is only inferred, so a logged exit that arrives later replaces it.
      if (visit.state === 'exited' && !visit.missedExit) {
        return { outcome: visit.exitId === exit.id ? 'closed' : 'already_exited', visit };
      }
      const closedVisit = applyExit(
        visit,
        { ...exit, exitAt: Math.min(exit.exitAt, nowMs) },
        staff,
      );
      const event = { ...createExitEvent(closedVisit), receivedAt: nowMs };
      transaction.set(reference, closedVisit);
      transaction.set(getReference(firestore, 'accessEvents', event.id), event);
      return { outcome: 'closed', visit: closedVisit };
    }),
  schema: z.strictObject({
    exitAt: instantSchema,
    id: idSchema,
    note: allowAbsent(noteSchema),
    visitId: idSchema,
  }),
});

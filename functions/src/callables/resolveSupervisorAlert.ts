import * as z from 'zod';

import { SUPERVISOR_ROLES } from '../access';
import { defineStaffCallable } from '../defineCallable';
import { getReference, getSiteRecord, updateRecord } from '../records';
import { idSchema } from '../schemas';

/** The first resolution wins; a later one returns the alert unchanged. */
export const resolveSupervisorAlert = defineStaffCallable<'resolveSupervisorAlert'>({
  handleRequest: ({ firestore, nowMs, staff }, { alertId }) =>
    firestore.runTransaction(async (transaction) => {
      const reference = getReference(firestore, 'supervisorAlerts', alertId);
      const alert = await getSiteRecord(reference, staff.siteId, transaction);
      if (alert.state === 'resolved') {
        return { alert };
      }
      return {
        alert: updateRecord(transaction, reference, alert, {
          resolvedAt: nowMs,
          resolvedBy: staff.userId,
          state: 'resolved',
        }),
      };
    }),
  roles: SUPERVISOR_ROLES,
  schema: z.strictObject({ alertId: idSchema }),
});

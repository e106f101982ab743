import * as z from 'zod';

import { SUPERVISOR_ROLES } from '../access';
import { defineStaffCallable } from '../defineCallable';
import { getReference, getSiteRecord, updateRecord } from '../records';
import { idSchema } from '../schemas';

/** The first resolution wins. An alert can be resolved without an acknowledgement. */
export const resolvePanic = defineStaffCallable<'resolvePanic'>({
  handleRequest: ({ firestore, nowMs, staff }, { alertId }) =>
    firestore.runTransaction(async (transaction) => {
      const reference = getReference(firestore, 'panicAlerts', alertId);
      const alert = await getSiteRecord(reference, staff.siteId, transaction);
      if (alert.state === 'resolved') {
        return { alert };
      }
      return {
        alert: updateRecord(transaction, reference, alert, {
          resolvedAt: nowMs,
          resolvedBy: staff.userId,
          resolvedByName: staff.displayName,
          state: 'resolved',
        }),
      };
    }),
  roles: SUPERVISOR_ROLES,
  schema: z.strictObject({ alertId: idSchema }),
});

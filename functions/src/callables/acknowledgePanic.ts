import * as z from 'zod';

import { SUPERVISOR_ROLES } from '../access';
import { defineStaffCallable } from '../defineCallable';
import { getReference, getSiteRecord, updateRecord } from '../records';
import { idSchema } from '../schemas';

/** The first acknowledgement wins; a later one returns the alert unchanged. */
export const acknowledgePanic = defineStaffCallable<'acknowledgePanic'>({
  handleRequest: ({ firestore, nowMs, staff }, { alertId }) =>
    firestore.runTransaction(async (transaction) => {
      const reference = getReference(firestore, 'panicAlerts', alertId);
      const alert = await getSiteRecord(reference, staff.siteId, transaction);
      if (alert.state !== 'sent') {
        return { alert };
      }
      return {
        alert: updateRecord(transaction, reference, alert, {
          ackAt: nowMs,
          ackBy: staff.userId,
          ackByName: staff.displayName,
          state: 'acknowledged',
        }),
      };
    }),
  roles: SUPERVISOR_ROLES,
  schema: z.strictObject({ alertId: idSchema }),
});

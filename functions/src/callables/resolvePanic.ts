import * as z from 'zod';

import type { PanicAlert } from '@domain';

import { SUPERVISOR_ROLES } from '../access';
import { defineStaffCallable } from '../defineCallable';
import { getReference, updateSiteRecord } from '../records';
import { idSchema } from '../schemas';

/** Only the first resolution is stored. It requires no acknowledgement. */
export const resolvePanic = defineStaffCallable<'resolvePanic'>({
  async handleRequest({ firestore, nowMs, staff }, { alertId }) {
    const reference = getReference(firestore, 'panicAlerts', alertId);
    const alert = await updateSiteRecord<PanicAlert>(reference, staff.siteId, ({ state }) =>
      state === 'resolved'
        ? null
        : {
            resolvedAt: nowMs,
            resolvedBy: staff.userId,
            resolvedByName: staff.displayName,
            state: 'resolved',
          },
    );
    return { alert };
  },
  roles: SUPERVISOR_ROLES,
  schema: z.strictObject({ alertId: idSchema }),
});

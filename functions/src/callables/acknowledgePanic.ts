import * as z from 'zod';

import type { PanicAlert } from '@domain';

import { SUPERVISOR_ROLES } from '../access';
import { defineStaffCallable } from '../defineCallable';
import { getReference, updateSiteRecord } from '../records';
import { idSchema } from '../schemas';

/** Only the first acknowledgement is stored; a later one returns the alert unchanged. */
export const acknowledgePanic = defineStaffCallable<'acknowledgePanic'>({
  async handleRequest({ firestore, nowMs, staff }, { alertId }) {
    const reference = getReference(firestore, 'panicAlerts', alertId);
    const alert = await updateSiteRecord<PanicAlert>(reference, staff.siteId, ({ state }) =>
      state === 'sent'
        ? { ackAt: nowMs, ackBy: staff.userId, ackByName: staff.displayName, state: 'acknowledged' }
        : null,
    );
    return { alert };
  },
  roles: SUPERVISOR_ROLES,
  schema: z.strictObject({ alertId: idSchema }),
});

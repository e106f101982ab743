import * as z from 'zod';

import type { SupervisorAlert } from '@domain';

import { SUPERVISOR_ROLES } from '../access';
import { defineStaffCallable } from '../defineCallable';
import { getReference, updateSiteRecord } from '../records';
import { idSchema } from '../schemas';

/** Only the first resolution is stored; a later one returns the alert unchanged. */
export const resolveSupervisorAlert = defineStaffCallable<'resolveSupervisorAlert'>({
  async handleRequest({ firestore, nowMs, staff }, { alertId }) {
    const reference = getReference(firestore, 'supervisorAlerts', alertId);
    const alert = await updateSiteRecord<SupervisorAlert>(reference, staff.siteId, ({ state }) =>
      state === 'resolved'
        ? null
        : { resolvedAt: nowMs, resolvedBy: staff.userId, state: 'resolved' },
    );
    return { alert };
  },
  roles: SUPERVISOR_ROLES,
  schema: z.strictObject({ alertId: idSchema }),
});

import * as z from 'zod';

import type { ApprovalRequest } from '@domain';

import { createAccessError } from '../access';
import { defineStaffCallable } from '../defineCallable';
import { getReference, updateSiteRecord } from '../records';
import { idSchema } from '../schemas';

export const cancelApproval = defineStaffCallable<'cancelApproval'>({
  async handleRequest({ firestore, staff }, { requestId }) {
    const reference = getReference(firestore, 'approvalRequests', requestId);
    const request = await updateSiteRecord<ApprovalRequest>(
      reference,
      staff.siteId,
      ({ guardId, state, visitId }) => {
        if (guardId !== staff.userId) {
          throw createAccessError('wrong_role', `requestId ${requestId} belongs to another guard`);
        }
        // A decline is final, and the host can still answer for a visitor who has entered.
        return state === 'declined' || visitId !== undefined ? null : { state: 'cancelled' };
      },
    );
    return { request };
  },
  schema: z.strictObject({ requestId: idSchema }),
});

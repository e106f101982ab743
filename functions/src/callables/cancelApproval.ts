import * as z from 'zod';

import { createAccessError } from '../access';
import { defineStaffCallable } from '../defineCallable';
import { getReference, getSiteRecord, updateRecord } from '../records';
import { idSchema } from '../schemas';

export const cancelApproval = defineStaffCallable<'cancelApproval'>({
  handleRequest: ({ firestore, staff }, { requestId }) =>
    firestore.runTransaction(async (transaction) => {
      const reference = getReference(firestore, 'approvalRequests', requestId);
      const request = await getSiteRecord(reference, staff.siteId, transaction);
      if (request.guardId !== staff.userId) {
        throw createAccessError('wrong_role', `request ${requestId} belongs to another guard`);
      }
      // A decline stays on record, and the host can still answer for a visitor who has entered.
      if (request.state === 'declined' || request.visitId !== undefined) {
        return { request };
      }
      return { request: updateRecord(transaction, reference, request, { state: 'cancelled' }) };
    }),
  schema: z.strictObject({ requestId: idSchema }),
});

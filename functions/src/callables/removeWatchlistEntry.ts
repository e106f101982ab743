import * as z from 'zod';

import { SUPERVISOR_ROLES } from '../access';
import { defineStaffCallable } from '../defineCallable';
import { findRecord, getReference, throwNotFound } from '../records';
import { idSchema } from '../schemas';

/** Idempotent: succeeds when `entryId` does not exist. */
export const removeWatchlistEntry = defineStaffCallable<'removeWatchlistEntry'>({
  handleRequest: ({ firestore, staff }, { entryId }) =>
    firestore.runTransaction(async (transaction) => {
      const reference = getReference(firestore, 'watchlistEntries', entryId);
      const entry = await findRecord(reference, transaction);
      if (entry && entry.siteId !== staff.siteId) {
        throwNotFound(reference.path);
      }
      transaction.delete(reference);
      return {};
    }),
  roles: SUPERVISOR_ROLES,
  schema: z.strictObject({ entryId: idSchema }),
});

import * as z from 'zod';

import { getPassRejectionReason } from '@domain';

import { defineStaffCallable } from '../defineCallable';
import { findOpenVisits, resolveCode } from '../passLookup';
import { findSiteRecord, getReference } from '../records';
import { codeSchema } from '../schemas';

/** Changes nothing: `admitVisit` consumes the pass. */
export const validatePass = defineStaffCallable<'validatePass'>({
  async handleRequest(context, { code }) {
    const { firestore, nowMs, staff } = context;
    const { passId, rejectionReason } = await resolveCode(context, code);
    if (rejectionReason) {
      return { rejectionReason };
    }
    const [pass, [openVisit]] = await Promise.all([
      findSiteRecord(getReference(firestore, 'passes', passId), staff.siteId),
      findOpenVisits(context, passId),
    ]);
    if (!pass) {
      return { rejectionReason: 'invalid_code' };
    }
    return { openVisit, pass, rejectionReason: getPassRejectionReason(pass, nowMs) ?? undefined };
  },
  schema: z.strictObject({ code: codeSchema }),
});

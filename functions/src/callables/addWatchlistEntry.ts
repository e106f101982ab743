import * as z from 'zod';

import { foldText } from '@domain';

import { SUPERVISOR_ROLES } from '../access';
import { defineStaffCallable } from '../defineCallable';
import { createRecordOnce, getReference } from '../records';
import { idSchema, nameSchema, noteSchema, plateSchema } from '../schemas';

const matchableNameSchema = nameSchema.refine(
  (name) => foldText(name) !== '',
  'must contain a letter or a digit',
);
const commonFields = { id: idSchema, reason: noteSchema };

export const addWatchlistEntry = defineStaffCallable<'addWatchlistEntry'>({
  async handleRequest({ firestore, nowMs, staff }, input) {
    const reference = getReference(firestore, 'watchlistEntries', input.id);
    const { record } = await createRecordOnce(reference, {
      ...input,
      createdAt: nowMs,
      createdBy: staff.userId,
      createdByName: staff.displayName,
      siteId: staff.siteId,
    });
    return { entry: record };
  },
  roles: SUPERVISOR_ROLES,
  schema: z.discriminatedUnion('kind', [
    z.strictObject({ ...commonFields, kind: z.literal('name'), value: matchableNameSchema }),
    z.strictObject({ ...commonFields, kind: z.literal('plate'), value: plateSchema }),
  ]),
});

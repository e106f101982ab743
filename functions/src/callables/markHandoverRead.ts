import { FieldValue } from 'firebase-admin/firestore';
import * as z from 'zod';

import { defineStaffCallable } from '../defineCallable';
import { getReference, getSiteRecord } from '../records';
import { idSchema } from '../schemas';

export const markHandoverRead = defineStaffCallable<'markHandoverRead'>({
  async handleRequest({ firestore, staff }, { noteId }) {
    const reference = getReference(firestore, 'handoverNotes', noteId);
    await getSiteRecord(reference, staff.siteId);
    await reference.update({ readBy: FieldValue.arrayUnion(staff.userId) });
    return {};
  },
  schema: z.strictObject({ noteId: idSchema }),
});

import { defineAccountCallable } from '../defineCallable';
import { issuePass as issueUnitPass, passInputSchema } from '../operations/issuePass';
import { assertPassAccess } from '../passAccess';
import { findRecord, getReference } from '../records';

export const issuePass = defineAccountCallable<'issuePass'>({
  async handleRequest(context, input) {
    const { firestore, getSigningKey } = context;
    const reference = getReference(firestore, 'units', input.unitId);
    assertPassAccess(context, await findRecord(reference), reference.path);
    return issueUnitPass({ firestore, signingKey: getSigningKey() }, input);
  },
  schema: passInputSchema,
});

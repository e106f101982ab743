import { defineAccountCallable } from '../defineCallable';
import { revocationSchema, revokePass as revokeUnitPass } from '../operations/revokePass';
import { assertPassAccess } from '../passAccess';
import { findRecord, getReference } from '../records';

export const revokePass = defineAccountCallable<'revokePass'>({
  async handleRequest(context, { passId }) {
    const reference = getReference(context.firestore, 'passes', passId);
    const pass = await findRecord(reference);
    const unit = pass && (await findRecord(getReference(context.firestore, 'units', pass.unitId)));
    assertPassAccess(context, unit, reference.path);
    return { pass: await revokeUnitPass(context, passId) };
  },
  schema: revocationSchema,
});

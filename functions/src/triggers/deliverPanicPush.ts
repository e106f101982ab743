import type { PanicAlert } from '@domain';

import type { PushContext } from '../push';

import { pushToSupervisors } from '../push';
import { getRecord, getReference } from '../records';

/** Pushes `alert` to the other supervisors and admins, and stores the highest `reachedCount`. */
export async function deliverPanicPush(
  context: PushContext,
  { guardId, guardName, id, siteId }: PanicAlert,
  { isResend }: { isResend: boolean },
): Promise<void> {
  const reachedCount = await pushToSupervisors(
    context,
    { excludedUserId: guardId, siteId },
    { alertId: id, guardName, isResend, kind: 'panic_alert' },
  );
  const reference = getReference(context.firestore, 'panicAlerts', id);
  await context.firestore.runTransaction(async (transaction) => {
    const alert = await getRecord(reference, transaction);
    transaction.update(reference, {
      reachedCount: Math.max(reachedCount, alert.reachedCount ?? 0),
    });
  });
}

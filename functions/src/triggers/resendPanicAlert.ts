import { setTimeout as sleep } from 'node:timers/promises';

import type { PanicAlert } from '@domain';

import type { PushContext } from '../push';

import { findRecord, getReference } from '../records';
import { deliverPanicPush } from './deliverPanicPush';

/** Waits until `resendDelayMs` after `receivedAt`, then pushes once more if nobody has answered. */
export async function resendPanicAlert(
  context: PushContext & { resendDelayMs: number },
  alert: PanicAlert,
): Promise<void> {
  const { firestore, resendDelayMs } = context;
  const elapsedMs = Math.max(Date.now() - (alert.receivedAt ?? Date.now()), 0);
  await sleep(Math.max(resendDelayMs - elapsedMs, 0));

  const reference = getReference(firestore, 'panicAlerts', alert.id);
  const isResendDue = await firestore.runTransaction(async (transaction) => {
    const currentAlert = await findRecord(reference, transaction);
    if (currentAlert?.state !== 'sent' || currentAlert.resentAt !== undefined) {
      return false;
    }
    transaction.update(reference, { resentAt: new Date() });
    return true;
  });
  if (isResendDue) {
    await deliverPanicPush(context, alert, { isResend: true });
  }
}

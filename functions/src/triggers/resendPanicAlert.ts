import { setTimeout as sleep } from 'node:timers/promises';

import type { PanicAlert } from '@domain';

import type { PushContext } from '../push';

import { findRecord, getReference } from '../records';
import { deliverPanicPush } from './deliverPanicPush';
import { runWithLease } from './runWithLease';

/** Waits until `resendDelayMs` after `receivedAt`, then pushes again if `state` is `sent`. */
export async function resendPanicAlert(
  context: PushContext & { resendDelayMs: number },
  alert: PanicAlert,
): Promise<void> {
  const { firestore, resendDelayMs } = context;
  const elapsedMs = Math.max(Date.now() - (alert.receivedAt ?? Date.now()), 0);
  await sleep(Math.max(resendDelayMs - elapsedMs, 0));

  await runWithLease(firestore, `panic-resend-${alert.id}`, async () => {
    const reference = getReference(firestore, 'panicAlerts', alert.id);
    const currentAlert = await findRecord(reference);
    if (currentAlert?.state === 'sent' && currentAlert.resentAt === undefined) {
      await deliverPanicPush(context, alert, { isResend: true });
      await reference.update({ resentAt: new Date() });
    }
  });
}

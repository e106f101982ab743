import type { PanicAlert } from '@domain';

import type { PushContext } from '../push';

import { deliverPanicPush } from './deliverPanicPush';
import { runWithLease } from './runWithLease';

export function pushPanicAlert(context: PushContext, alert: PanicAlert): Promise<void> {
  return runWithLease(context.firestore, `panic-${alert.id}`, () =>
    deliverPanicPush(context, alert, { isResend: false }),
  );
}

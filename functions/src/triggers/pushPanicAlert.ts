import type { PanicAlert } from '@domain';

import type { PushContext } from '../push';

import { deliverPanicPush } from './deliverPanicPush';
import { runOnce } from './runOnce';

export function pushPanicAlert(context: PushContext, alert: PanicAlert): Promise<void> {
  return runOnce(context.firestore, `panic-${alert.id}`, () =>
    deliverPanicPush(context, alert, { isResend: false }),
  );
}

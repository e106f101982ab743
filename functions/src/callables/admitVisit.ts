import * as logger from 'firebase-functions/logger';

import { withTimeout } from '@domain';

import type { CreatedAdmission } from '../admission/commitAdmission';
import type { PushContext } from '../push';

import { admissionSchema } from '../admission/admissionSchema';
import { commitAdmission } from '../admission/commitAdmission';
import { defineStaffCallable } from '../defineCallable';
import { pushToResidents } from '../push';
import { pushSupervisorAlert } from '../supervisorAlerts';

// The phone waits 2 s for the response. An instance loses its CPU once it has responded, so the
// pushes get a short time to finish first.
const PUSH_WAIT_MS = 500;

export const admitVisit = defineStaffCallable<'admitVisit'>({
  getActionTime: ({ entry, mode }) => (mode === 'record' ? entry.entryAt : undefined),
  async handle(context, request) {
    const { created, result } = await context.firestore.runTransaction((transaction) =>
      commitAdmission(context, transaction, request),
    );
    if (created) {
      await pushAdmission(context, created);
    }
    return result;
  },
  schema: admissionSchema,
});

/** Never rejects: the visit is already stored. */
export async function pushAdmission(
  context: PushContext,
  { alert, unit, visit }: CreatedAdmission,
): Promise<void> {
  const { entryAt, id: visitId, unitLabel, visitorName } = visit;
  const arrival = { entryAt, kind: 'visitor_arrival', unitLabel, visitId, visitorName } as const;
  const pushes = Promise.all([
    unit && pushToResidents(context, unit, arrival),
    alert && pushSupervisorAlert(context, alert),
  ]);
  try {
    await withTimeout(pushes, PUSH_WAIT_MS);
  } catch (error) {
    logger.warn(`pushes of visit ${visitId} did not finish before the response: ${String(error)}`);
  }
}

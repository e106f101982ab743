import * as logger from 'firebase-functions/logger';

import type { AdmissionResult } from '@domain';

import { withTimeout } from '@domain';

import type { AdmissionRequest } from '../admission/admissionSchema';
import type { CreatedAdmission } from '../admission/commitAdmission';
import type { StaffContext } from '../defineCallable';
import type { PushContext } from '../push';

import { admissionSchema } from '../admission/admissionSchema';
import { commitAdmission } from '../admission/commitAdmission';
import { defineStaffCallable } from '../defineCallable';
import { pushToResidents } from '../push';
import { pushSupervisorAlert } from '../supervisorAlerts';

// The phone waits 2 s for the response. An instance's CPU is throttled after its response, so
// the response waits up to this long for the pushes.
const PUSH_WAIT_MS = 500;

export const admitVisit = defineStaffCallable<'admitVisit'>({
  getActionTimeMs: ({ entry, mode }) => (mode === 'record' ? entry.entryAt : undefined),
  handleRequest: handleAdmission,
  schema: admissionSchema,
});

export async function handleAdmission(
  context: StaffContext,
  request: AdmissionRequest,
): Promise<AdmissionResult> {
  let created: CreatedAdmission | undefined;
  const result = await context.firestore.runTransaction(async (transaction) => {
    const commit = await commitAdmission(context, transaction, request);
    created = commit.created ?? created;
    return commit.result;
  });
  // When the acknowledgement of a commit is lost, the SDK's next attempt finds a replay.
  // `receivedAt` distinguishes the visit of this call from that of a concurrent duplicate.
  const isOwnVisit =
    result.outcome === 'admitted' && result.visits[0]?.receivedAt === context.nowMs;
  if (created && isOwnVisit) {
    await pushAdmission(context, created);
  }
  return result;
}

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

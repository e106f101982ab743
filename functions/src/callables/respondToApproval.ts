import type { Transaction } from 'firebase-admin/firestore';

import * as z from 'zod';

import type { ApprovalRequest, Callables, SupervisorAlert } from '@domain';

import type { AccountContext } from '../defineCallable';

import { createAccessError } from '../access';
import { defineAccountCallable } from '../defineCallable';
import { findRecord, getRecord, getReference, updateRecord } from '../records';
import { idSchema } from '../schemas';
import { createSupervisorAlert, pushSupervisorAlert } from '../supervisorAlerts';

type Answer = Callables['respondToApproval']['request'];
type Outcome = Callables['respondToApproval']['response']['outcome'];

export const respondToApproval = defineAccountCallable<'respondToApproval'>({
  handleRequest: handleAnswer,
  schema: z.strictObject({ decision: z.enum(['approved', 'declined']), requestId: idSchema }),
});

export async function handleAnswer(
  context: AccountContext,
  answer: Answer,
): Promise<{ outcome: Outcome }> {
  const { alert, outcome } = await context.firestore.runTransaction((transaction) =>
    commitAnswer(context, transaction, answer),
  );
  if (alert) {
    await pushSupervisorAlert(context, alert);
  }
  return { outcome };
}

async function commitAnswer(
  context: AccountContext,
  transaction: Transaction,
  { decision, requestId }: Answer,
): Promise<{ alert?: SupervisorAlert; outcome: Outcome }> {
  const { account, firestore, nowMs } = context;
  const userId = account.user.id;
  const reference = getReference(firestore, 'approvalRequests', requestId);
  const request = await findRecord(reference, transaction);
  const unit = request && (await findRecord(getReference(firestore, 'units', request.unitId)));
  if (!request || !unit?.residentUserIds.includes(userId)) {
    throw createAccessError('wrong_role', `user ${userId} is not a host of request ${requestId}`);
  }
  // The SDK retries a commit whose result is unknown, so the answer may be that of this call.
  const isOwnAnswer =
    request.state === decision && request.respondedBy === userId && request.respondedAt === nowMs;
  const outcome = isOwnAnswer ? 'accepted' : getOutcome(request, nowMs);
  if (outcome !== 'accepted') {
    return { outcome };
  }
  const alert =
    decision === 'declined' && request.visitId
      ? await raiseDeclineAlert(context, transaction, request.visitId)
      : undefined;
  const changes = { respondedAt: nowMs, respondedBy: userId, state: decision };
  updateRecord(transaction, reference, request, changes);
  return { alert, outcome };
}

/** An `unreachable` request still takes an answer, because a push can arrive after its timeout. */
function getOutcome({ expiresAt, state }: ApprovalRequest, nowMs: number): Outcome {
  if (state === 'approved' || state === 'declined') {
    return 'already_answered';
  }
  if (state === 'cancelled') {
    return 'cancelled';
  }
  return nowMs > expiresAt ? 'expired' : 'accepted';
}

/** A visit has one alert, so an existing one gains the problem and opens again. */
async function raiseDeclineAlert(
  { firestore, nowMs }: AccountContext,
  transaction: Transaction,
  visitId: string,
): Promise<SupervisorAlert> {
  const reference = getReference(firestore, 'supervisorAlerts', visitId);
  const [visit, existingAlert] = await Promise.all([
    getRecord(getReference(firestore, 'visits', visitId), transaction),
    findRecord(reference, transaction),
  ]);
  const problems = new Set(existingAlert?.problems).add('host_declined');
  const alert = createSupervisorAlert(visit, [...problems], nowMs);
  transaction.set(reference, alert);
  return alert;
}

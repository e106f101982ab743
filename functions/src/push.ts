import * as logger from 'firebase-functions/logger';

import type { PushPayload, Unit } from '@domain';

import { withTimeout } from '@domain';

import type { ServerContext } from './dependencies';

import { SUPERVISOR_ROLES } from './access';
import { omitUndefined } from './omitUndefined';
import { findRecord, findRecords, getCollection, getReference } from './records';

export const PUSH_TIMEOUT_MS = 5000;

export type PushContext = Pick<ServerContext, 'firestore' | 'pushGateway'>;

/** Pushes to the enabled residents of `unit`. Resolves to the number reached. */
export async function pushToResidents(
  context: PushContext,
  unit: Unit,
  payload: PushPayload,
): Promise<number> {
  const residents = await Promise.all(
    unit.residentUserIds.map((id) => findRecord(getReference(context.firestore, 'users', id))),
  );
  const userIds = unit.residentUserIds.filter((_, index) => !residents[index]?.disabled);
  return sendPush(context, userIds, payload);
}

/** Pushes to the enabled supervisors and admins of `siteId`. Resolves to the number reached. */
export async function pushToSupervisors(
  context: PushContext,
  { excludedUserId, siteId }: { excludedUserId?: string; siteId: string },
  payload: PushPayload,
): Promise<number> {
  const supervisors = await findRecords(
    getCollection(context.firestore, 'users')
      .where('siteId', '==', siteId)
      .where('role', 'in', SUPERVISOR_ROLES),
  );
  const userIds = supervisors
    .filter(({ disabled, id }) => !disabled && id !== excludedUserId)
    .map(({ id }) => id);
  return sendPush(context, userIds, payload);
}

/** A send that fails or exceeds PUSH_TIMEOUT_MS resolves to 0. */
async function sendPush(
  { pushGateway }: PushContext,
  userIds: string[],
  payload: PushPayload,
): Promise<number> {
  if (userIds.length === 0) {
    return 0;
  }
  try {
    const delivery = pushGateway.send(userIds, omitUndefined(payload));
    const { deliveredUserIds } = await withTimeout(delivery, PUSH_TIMEOUT_MS);
    return deliveredUserIds.length;
  } catch (error) {
    logger.warn(`push of kind ${payload.kind} failed: ${String(error)}`);
    return 0;
  }
}

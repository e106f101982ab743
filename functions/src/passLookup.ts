import type { Transaction } from 'firebase-admin/firestore';

import type { PassCode, Visit } from '@domain';

import { parseQrPayload, parseShortCode } from '@domain';

import type { StaffContext } from './defineCallable';

import { hashShortCode, hasValidSignature } from './passCodes';
import { findRecord, findRecords, getCollection, getReference } from './records';

export type CodeResolution =
  | { passId: string; rejectionReason?: undefined }
  | { passId?: undefined; rejectionReason: 'invalid_code' | 'wrong_site' };

/** Resolves a QR text or a short code to a pass id. Checks authenticity first, then the site. */
export async function resolveCode(context: StaffContext, code: string): Promise<CodeResolution> {
  const passCode = await findPassCode(context, code);
  if (!passCode) {
    return { rejectionReason: 'invalid_code' };
  }
  return passCode.siteId === context.staff.siteId
    ? { passId: passCode.passId }
    : { rejectionReason: 'wrong_site' };
}

async function findPassCode(context: StaffContext, code: string): Promise<PassCode | undefined> {
  const signingKey = context.getSigningKey();
  const shortCode = parseShortCode(code);
  if (shortCode) {
    const codeHash = hashShortCode(signingKey, shortCode);
    return findRecord(getReference(context.firestore, 'passCodes', codeHash));
  }
  const payload = parseQrPayload(code);
  return payload && hasValidSignature(signingKey, payload) ? payload : undefined;
}

/** Returns the visits on `passId` that are inside, the latest entry first. */
export async function findOpenVisits(
  { firestore, staff }: StaffContext,
  passId: string,
  transaction?: Transaction,
): Promise<Visit[]> {
  const query = getCollection(firestore, 'visits')
    .where('siteId', '==', staff.siteId)
    .where('passId', '==', passId)
    .where('state', '==', 'inside');
  const visits = await findRecords(query, transaction);
  return visits.sort((left, right) => right.entryAt - left.entryAt);
}

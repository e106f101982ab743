import type { Transaction } from 'firebase-admin/firestore';

import type { ApprovalRequest, Pass, Site, Unit, Visit, VisitEntry, WatchlistEntry } from '@domain';

import type { StaffContext } from '../defineCallable';
import type { CodeResolution } from '../passLookup';

import { resolveCode } from '../passLookup';
import { findRecord, findRecords, findSiteRecord, getCollection, getReference } from '../records';

export interface AdmissionState {
  approvalRequest?: ApprovalRequest;
  /** Why the code or `passId` of the entry identifies no pass of this site. */
  codeProblem?: CodeResolution['rejectionReason'];
  pass?: Pass;
  site?: Site;
  /** Present when the entry is a replay. It may belong to another site. */
  storedVisit?: Visit;
  unit?: Unit;
  watchlist: WatchlistEntry[];
}

/**
 * Reads in parallel. Only the documents that an admission writes are read in `transaction`, so that
 * admissions take no lock on the site, unit or watchlist that they share.
 */
export async function readAdmissionState(
  context: StaffContext,
  transaction: Transaction,
  entry: VisitEntry,
): Promise<AdmissionState> {
  const { firestore, staff } = context;
  const findUnit = (unitId: string): Promise<Unit | undefined> =>
    findSiteRecord(getReference(firestore, 'units', unitId), staff.siteId);
  const [storedVisit, passState, approvalRequest, site, entryUnit, watchlist] = await Promise.all([
    findRecord(getReference(firestore, 'visits', entry.id), transaction),
    readPass(context, transaction, entry),
    readApprovalRequest(context, transaction, entry),
    findRecord(getReference(firestore, 'sites', staff.siteId)),
    findUnit(entry.unitId),
    findRecords(getCollection(firestore, 'watchlistEntries').where('siteId', '==', staff.siteId)),
  ]);
  // A scanned pass names its own unit, whatever the phone sent.
  const unitId = (entry.approval === 'pass' && passState.pass?.unitId) || entry.unitId;
  const unit = unitId === entry.unitId ? entryUnit : await findUnit(unitId);
  return { ...passState, approvalRequest, site, storedVisit, unit, watchlist };
}

async function readPass(
  context: StaffContext,
  transaction: Transaction,
  { code, passId }: VisitEntry,
): Promise<Pick<AdmissionState, 'codeProblem' | 'pass'>> {
  if (passId === undefined) {
    return {};
  }
  // A visitor from the Expected list has a passId and no code.
  const resolution: CodeResolution = code ? await resolveCode(context, code) : { passId };
  if (resolution.passId !== passId) {
    return { codeProblem: resolution.rejectionReason ?? 'invalid_code' };
  }
  const reference = getReference(context.firestore, 'passes', passId);
  const pass = await findSiteRecord(reference, context.staff.siteId, transaction);
  return pass ? { pass } : { codeProblem: 'invalid_code' };
}

async function readApprovalRequest(
  { firestore, staff }: StaffContext,
  transaction: Transaction,
  { approvalRequestId }: VisitEntry,
): Promise<ApprovalRequest | undefined> {
  if (approvalRequestId === undefined) {
    return undefined;
  }
  const reference = getReference(firestore, 'approvalRequests', approvalRequestId);
  return findSiteRecord(reference, staff.siteId, transaction);
}

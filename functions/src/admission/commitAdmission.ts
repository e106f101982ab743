import type { Transaction } from 'firebase-admin/firestore';

import type { AccessEvent, AdmissionResult, Pass, SupervisorAlert, Unit, Visit } from '@domain';

import {
  closeLateVisit,
  closeMissedVisits,
  consumePass,
  createEntryEvent,
  createExitEvent,
} from '@domain';

import type { StaffContext } from '../defineCallable';
import type { AdmissionRequest } from './admissionSchema';

import { findOpenVisits } from '../passLookup';
import {
  assertReplaySite,
  findRecords,
  getCollection,
  getReference,
  throwNotFound,
} from '../records';
import { createSupervisorAlert } from '../supervisorAlerts';
import { evaluateAdmission } from './evaluateAdmission';
import { readAdmissionState } from './readAdmissionState';

/** What an admission stored for the first time, and therefore has to push. */
export interface CreatedAdmission {
  alert?: SupervisorAlert;
  unit?: Unit;
  visit: Visit;
}

interface AdmissionCommit {
  created?: CreatedAdmission;
  result: AdmissionResult;
}

/** The body of the admission transaction: a replay, a rejection, or a new visit. */
export async function commitAdmission(
  context: StaffContext,
  transaction: Transaction,
  request: AdmissionRequest,
): Promise<AdmissionCommit> {
  const { firestore, nowMs, staff } = context;
  const state = await readAdmissionState(context, transaction, request.entry);
  const { pass, storedVisit, unit } = state;
  if (storedVisit) {
    return { result: await readStoredResult(context, storedVisit, pass) };
  }

  const { linkedRequest, problems, rejection, visit } = evaluateAdmission(context, request, state);
  if (rejection) {
    return { result: { outcome: 'rejected', pass, problem: rejection } };
  }
  if (!unit && request.mode === 'request') {
    throwNotFound(`units/${visit.unitId}`);
  }

  const openVisits =
    pass && pass.type !== 'single' ? await findOpenVisits(context, pass.id, transaction) : [];
  const visits = [
    closeLateVisit(openVisits, visit),
    ...closeMissedVisits(openVisits, visit, staff),
  ];
  const events = createEvents(visit, visits);
  for (const changedVisit of visits) {
    transaction.set(getReference(firestore, 'visits', changedVisit.id), changedVisit);
  }
  for (const event of events) {
    transaction.set(getReference(firestore, 'accessEvents', event.id), event);
  }
  if (linkedRequest) {
    const reference = getReference(firestore, 'approvalRequests', linkedRequest.id);
    transaction.update(reference, { visitId: visit.id });
  }
  const alert = problems.length > 0 ? createSupervisorAlert(visit, problems, nowMs) : undefined;
  if (alert) {
    transaction.create(getReference(firestore, 'supervisorAlerts', alert.id), alert);
  }
  const updatedPass = pass && writePassUse(context, transaction, pass, visit);
  return {
    created: { alert, unit, visit },
    result: { events, outcome: 'admitted', pass: updatedPass, visits },
  };
}

/** The returned pass keeps its previous `updatedAt`: the commit assigns the new one. */
function writePassUse(
  { firestore }: StaffContext,
  transaction: Transaction,
  pass: Pass,
  visit: Visit,
): Pass {
  const lastPlate = visit.plate ?? pass.lastPlate;
  if (pass.type !== 'single' && lastPlate === pass.lastPlate) {
    return pass;
  }
  const usedPass = pass.type === 'single' ? consumePass(pass, visit.entryAt) : pass;
  const updatedPass = { ...usedPass, lastPlate };
  transaction.set(getReference(firestore, 'passes', pass.id), updatedPass);
  return updatedPass;
}

async function readStoredResult(
  { firestore, staff }: StaffContext,
  visit: Visit,
  pass: Pass | undefined,
): Promise<AdmissionResult> {
  assertReplaySite(visit, staff.siteId, visit.id);
  // A missed exit has the id of the entry that closed it.
  const missedVisits = await findRecords(
    getCollection(firestore, 'visits')
      .where('siteId', '==', staff.siteId)
      .where('exitId', '==', visit.id)
      .where('missedExit', '==', true),
  );
  const visits = [visit, ...missedVisits];
  return { events: createEvents(visit, visits), outcome: 'admitted', pass, visits };
}

function createEvents(visit: Visit, changedVisits: Visit[]): AccessEvent[] {
  const missedVisits = changedVisits.filter(({ missedExit }) => missedExit);
  const events = [createEntryEvent(visit), ...missedVisits.map(createExitEvent)];
  return events.map((event) => ({ ...event, receivedAt: visit.receivedAt }));
}

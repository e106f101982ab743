import type { OutboxItem } from '@/store';
import type { AdmissionProblem, AdmissionResult, Pass, VisitEntry } from '@domain';

import {
  createOutboxItem,
  removeOutboxItems,
  requireSessionUser,
  selectHasVisit,
  selectInsideVisits,
  selectOutboxItems,
} from '@/store';
import { closeMissedVisits, createVisit } from '@domain';

import type { Services } from '../types';

import { getFirstRecordItem } from '../outbox/createOutbox';
import { cacheAdmissionResult } from '../outbox/sendOutboxItem';
import { createPhotoItems } from './createPhotoItems';

const REQUEST_MODE_TIMEOUT_MS = 2000;

export interface Admission {
  /** Its `id` is created once per screen, so that a repeated press admits once. */
  entry: Omit<VisitEntry, 'entryAt'>;
  pass?: Pass;
}

export type AdmissionOutcome =
  { outcome: 'admitted' } | { outcome: 'rejected'; problem: AdmissionProblem };

/** Resolves when the entry is on disk. Rejects, and records nothing, when storage fails. */
export async function admitVisitor(
  services: Services,
  admission: Admission,
): Promise<AdmissionOutcome> {
  const { outbox, persistence, store } = services;
  const { entry, pass } = admission;
  const state = store.getState();
  if (selectHasVisit(state, entry.id)) {
    await persistence.flushRecords();
    return { outcome: 'admitted' };
  }
  if (pass && state.outbox.consumedPassTimes[pass.id] !== undefined) {
    return { outcome: 'rejected', problem: 'already_used' };
  }

  const item = createEntryItem(services, admission);
  const items = [item, ...createPhotoItems(item, [entry.photoKey])];
  const isServerValidatedSingleUse =
    pass?.type === 'single' && entry.approval === 'pass' && !entry.verifiedOffline;
  const hasBacklog = getFirstRecordItem(selectOutboxItems(state)) !== undefined;
  await outbox.saveHeldItems(items);

  // Another gate may be admitting the same pass, and only the server can pick one of the two.
  const result =
    isServerValidatedSingleUse && !hasBacklog ? await requestAdmission(services, item) : null;
  if (result?.outcome === 'rejected') {
    await outbox.withdrawItems(items);
    return { outcome: 'rejected', problem: result.problem };
  }
  if (result) {
    store.dispatch(removeOutboxItems([item.id]));
  }
  outbox.releaseItems(items);
  return { outcome: 'admitted' };
}

function createEntryItem(
  { clock, store }: Services,
  { entry, pass }: Admission,
): OutboxItem<'entry'> {
  const state = store.getState();
  const guard = requireSessionUser(state);
  const timedEntry = { ...entry, entryAt: clock.getNowMs() };
  const missedVisits = closeMissedVisits(
    selectInsideVisits(state),
    createVisit(timedEntry, guard, pass),
    guard,
  );
  return createOutboxItem({
    createdAt: timedEntry.entryAt,
    id: entry.id,
    kind: 'entry',
    payload: {
      entry: timedEntry,
      missedVisits,
      pass: pass && { type: pass.type, validTo: pass.validTo },
    },
  });
}

/** Resolves to null without an answer in time; the worker then records the entry. */
async function requestAdmission(
  { server, store }: Services,
  { payload }: OutboxItem<'entry'>,
): Promise<AdmissionResult | null> {
  try {
    const result = await server.callFunction(
      'admitVisit',
      { entry: payload.entry, mode: 'request' },
      REQUEST_MODE_TIMEOUT_MS,
    );
    cacheAdmissionResult(store, result);
    return result;
  } catch {
    return null;
  }
}

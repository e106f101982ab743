import type { OpenWalkIn, WalkIn, WalkInVisitor } from '@/store/selectors/walkIns';
import type { Pass, VisitEntry } from '@domain';

import { selectIsOffline, selectPass } from '@/store';
import { getPassRejectionReason } from '@domain';

import type { Denial } from '../records/recordDenial';
import type { Services } from '../types';

import { admitVisitor } from '../records/admitVisitor';
import { recordDenial } from '../records/recordDenial';
import { cancelWalkIn } from './approvalRequests';
import { closeWalkIn, updateWalkIn } from './walkInDrafts';

// Each function resolves when its record is on disk. It rejects, and changes nothing, when storage
// fails.

type EntryApproval = Pick<VisitEntry, 'approval' | 'approvalRequestId' | 'id' | 'overrideNote'>;
type DenialCause = Pick<Denial, 'note' | 'reason'>;

function findPass({ store }: Services, { passId }: WalkInVisitor): Pass | undefined {
  return passId === undefined ? undefined : selectPass(store.getState(), passId);
}

/** The visit carries an expected visitor's pass only if the pass is valid now. */
export async function admitWithoutCode(
  services: Services,
  visitor: WalkInVisitor,
  entryApproval: EntryApproval,
): Promise<void> {
  const { clock, store } = services;
  const { companions, photoKey, plate, unitId, unitLabel, visitorName, watchlistNote } = visitor;
  const expectedPass = findPass(services, visitor);
  const isPassValid = expectedPass && !getPassRejectionReason(expectedPass, clock.getNowMs());
  const pass = isPassValid ? expectedPass : undefined;
  const entry = {
    ...entryApproval,
    companions,
    passId: pass?.id,
    photoKey,
    plate,
    unitId,
    unitLabel,
    verifiedOffline: pass !== undefined && selectIsOffline(store.getState()),
    visitorName,
    watchlistNote: watchlistNote?.trim() || undefined,
  };
  // The outcome is always `admitted`: only a scanned or already consumed pass is rejected.
  await admitVisitor(services, { entry, pass });
}

/**
 * Admits on the host's approval, or by override when `overrideNote` is given. The request is not
 * cancelled, so that a later decline finds the visit and alerts a supervisor.
 */
export async function admitWalkIn(
  services: Services,
  walkIn: OpenWalkIn,
  overrideNote?: string,
): Promise<void> {
  await admitWithoutCode(services, walkIn, {
    approval: overrideNote === undefined ? 'host' : 'override',
    approvalRequestId: walkIn.request?.id ?? walkIn.requestIds[0],
    id: walkIn.id,
    overrideNote,
  });
  closeWalkIn(services, walkIn);
}

/** A decline and a denial by the guard share the id, so a walk-in has at most one denied event. */
function recordWalkInDenial(services: Services, walkIn: WalkIn, cause: DenialCause): Promise<void> {
  const { companions, id, passId, photoKey, plate, unitId, unitLabel, visitorName } = walkIn;
  return recordDenial(services, {
    ...cause,
    companions,
    id,
    passId,
    passType: findPass(services, walkIn)?.type,
    photoKey,
    plate,
    unitId,
    unitLabel,
    visitorName,
  });
}

export async function denyWalkIn(
  services: Services,
  walkIn: WalkIn,
  cause: DenialCause,
): Promise<void> {
  await recordWalkInDenial(services, walkIn, cause);
  cancelWalkIn(services, walkIn);
}

/** The walk-in stays open, so that the guard sees the decline and can still override it. */
export async function recordDecline(services: Services, walkIn: WalkIn): Promise<void> {
  await recordWalkInDenial(services, walkIn, { reason: 'host_declined' });
  updateWalkIn(services, walkIn.id, { isDeclineRecorded: true });
}

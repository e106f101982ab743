import type { VisitEntry, VisitExit } from './callables';
import type { AccessEvent, Pass, Site, StaffMember, Visit } from './entities';

import { DEFAULT_MAX_VISIT_HOURS, HOUR_MS } from './limits';

type ExitGuard = Pick<StaffMember, 'displayName' | 'userId'>;

// The server stores what these functions return, and the app shows the same values while an entry
// or exit is in the outbox. Event ids derive from the visit id, so the two merge by id.

export function createVisit(
  entry: VisitEntry,
  guard: StaffMember,
  pass?: Pick<Pass, 'type' | 'validTo'>,
): Visit {
  const { approvalRequestId, code, ...visitFields } = entry;
  return {
    ...visitFields,
    entryGuardId: guard.userId,
    entryGuardName: guard.displayName,
    passType: pass?.type,
    siteId: guard.siteId,
    state: 'inside',
    validTo: pass?.validTo,
  };
}

export function applyExit(visit: Visit, exit: VisitExit, guard: ExitGuard): Visit {
  return {
    ...visit,
    exitAt: Math.max(exit.exitAt, visit.entryAt),
    exitGuardId: guard.userId,
    exitGuardName: guard.displayName,
    exitId: exit.id,
    exitNote: exit.note,
    missedExit: undefined,
    state: 'exited',
  };
}

/**
 * Returns the earlier open visits on the pass of `newVisit`, closed as missed exits. A second
 * visit on a single-use pass closes nothing, because it may be a second person.
 */
export function closeMissedVisits(visits: Visit[], newVisit: Visit, guard: ExitGuard): Visit[] {
  if (!newVisit.passId || newVisit.passType === 'single') {
    return [];
  }
  return visits
    .filter(
      ({ entryAt, id, passId, state }) =>
        passId === newVisit.passId &&
        state === 'inside' &&
        id !== newVisit.id &&
        entryAt <= newVisit.entryAt,
    )
    .map((visit) => ({
      ...applyExit(visit, { exitAt: newVisit.entryAt, id: newVisit.id, visitId: visit.id }, guard),
      missedExit: true,
    }));
}

/**
 * Returns `newVisit` closed as a missed exit when its pass has a later visit in `openVisits`, which
 * happens when an offline entry arrives late. Otherwise returns `newVisit` unchanged.
 */
export function closeLateVisit(openVisits: Visit[], newVisit: Visit): Visit {
  const laterVisit = openVisits.find(({ entryAt }) => entryAt > newVisit.entryAt);
  if (!laterVisit) {
    return newVisit;
  }
  const guard = { displayName: laterVisit.entryGuardName, userId: laterVisit.entryGuardId };
  return closeMissedVisits([newVisit], laterVisit, guard)[0] ?? newVisit;
}

export function createEntryEvent(visit: Visit): AccessEvent {
  return {
    ...getVisitEventFields(visit),
    at: visit.entryAt,
    guardId: visit.entryGuardId,
    guardName: visit.entryGuardName,
    id: getEntryEventId(visit.id),
    movement: 'entry',
    note: visit.overrideNote,
    verifiedOffline: visit.verifiedOffline,
    watchlistNote: visit.watchlistNote,
  };
}

export function getEntryEventId(visitId: string): string {
  return `${visitId}-entry`;
}

export function getExitEventId(visitId: string): string {
  return `${visitId}-exit`;
}

export function createExitEvent(visit: Visit): AccessEvent {
  const { exitAt, exitGuardId, exitGuardName } = visit;
  if (exitAt === undefined || exitGuardId === undefined || exitGuardName === undefined) {
    throw new Error(`visit ${visit.id} must have exitAt, exitGuardId and exitGuardName`);
  }
  return {
    ...getVisitEventFields(visit),
    at: exitAt,
    guardId: exitGuardId,
    guardName: exitGuardName,
    id: getExitEventId(visit.id),
    missedExit: visit.missedExit,
    movement: 'exit',
    note: visit.exitNote,
  };
}

type VisitEventFields = Omit<AccessEvent, 'at' | 'guardId' | 'guardName' | 'id' | 'movement'>;

function getVisitEventFields(visit: Visit): VisitEventFields {
  return {
    approval: visit.approval,
    companions: visit.companions,
    passId: visit.passId,
    passType: visit.passType,
    photoKey: visit.photoKey,
    plate: visit.plate,
    siteId: visit.siteId,
    unitId: visit.unitId,
    unitLabel: visit.unitLabel,
    visitId: visit.id,
    visitorName: visit.visitorName,
  };
}

/** True when `visit` has lasted past the `validTo` of its pass or the limit of `site`. */
export function isOverstay(visit: Visit, site: Site | null, nowMs: number): boolean {
  const limitMs = (site?.maxVisitHours ?? DEFAULT_MAX_VISIT_HOURS) * HOUR_MS;
  return nowMs > Math.min(visit.entryAt + limitMs, visit.validTo ?? Infinity);
}

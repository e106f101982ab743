import type { AdmissionProblem, SupervisorAlert, Visit } from '@domain';

import type { PushContext } from './push';

import { pushToSupervisors } from './push';

export function createSupervisorAlert(
  visit: Visit,
  problems: AdmissionProblem[],
  createdAt: number,
): SupervisorAlert {
  const isWatchlistMatch = problems.includes('watchlist_match');
  return {
    createdAt,
    entryAt: visit.entryAt,
    guardName: visit.entryGuardName,
    id: visit.id,
    note: (isWatchlistMatch ? visit.watchlistNote : undefined) ?? visit.overrideNote,
    passId: visit.passId,
    plate: visit.plate,
    problems,
    siteId: visit.siteId,
    state: 'open',
    unitLabel: visit.unitLabel,
    verifiedOffline: visit.verifiedOffline,
    visitId: visit.id,
    visitorName: visit.visitorName,
  };
}

export function pushSupervisorAlert(
  context: PushContext,
  { id, siteId, visitorName }: SupervisorAlert,
): Promise<number> {
  const payload = { alertId: id, kind: 'supervisor_alert', visitorName } as const;
  return pushToSupervisors(context, { siteId }, payload);
}

import type { Firestore } from 'firebase-admin/firestore';

import { randomUUID } from 'node:crypto';

import type {
  CollectionName,
  CollectionRecords,
  Pass,
  SupervisorAlert,
  Visit,
  WatchlistEntry,
} from '@domain';

import { consumePass, DAY_MS, MINUTE_MS } from '@domain';

import type { PassName, SeedContext } from './types';

import { getReference } from '../../functions/src/records';
import { createAccessLog } from './createAccessLog';
import { createIncidents } from './createIncidents';

/** Writes the visits, events, incidents, supervisor alert and watchlist in one batch. */
export async function seedActivity(
  firestore: Firestore,
  context: SeedContext,
  passes: Record<PassName, Pass>,
): Promise<void> {
  const batch = firestore.batch();
  function addRecords<Name extends Exclude<CollectionName, 'passCodes'>>(
    name: Name,
    records: CollectionRecords[Name][],
  ): void {
    for (const record of records) {
      batch.set(getReference(firestore, name, record.id), record);
    }
  }

  const { conflictingVisit, events, usedAt, visits } = createAccessLog(context, passes);
  addRecords('visits', visits);
  addRecords('accessEvents', events);
  addRecords('passes', [consumePass(passes.used, usedAt)]);
  addRecords('supervisorAlerts', [createConflictAlert(conflictingVisit)]);
  addRecords('incidents', createIncidents(context));
  addRecords('watchlistEntries', createWatchlistEntries(context, passes.watchlisted.visitorName));
  await batch.commit();
}

function createConflictAlert(visit: Visit): SupervisorAlert {
  const { entryAt, id, passId, siteId, unitLabel, verifiedOffline, visitorName } = visit;
  return {
    createdAt: entryAt + 6 * MINUTE_MS,
    entryAt,
    guardName: visit.entryGuardName,
    id,
    passId,
    problems: ['already_used'],
    siteId,
    state: 'open',
    unitLabel,
    verifiedOffline,
    visitId: id,
    visitorName,
  };
}

function createWatchlistEntries(context: SeedContext, visitorName: string): WatchlistEntry[] {
  const samples: Pick<WatchlistEntry, 'kind' | 'reason' | 'value'>[] = [
    { kind: 'name', reason: 'Former contractor. Call the supervisor first.', value: visitorName },
    { kind: 'plate', reason: 'Followed a resident through the gate twice.', value: 'XTR-909' },
  ];
  return samples.map((sample, index) => ({
    ...sample,
    createdAt: context.nowMs - (index + 2) * DAY_MS,
    createdBy: context.staff.supervisor.userId,
    createdByName: context.staff.supervisor.displayName,
    id: randomUUID(),
    siteId: context.siteId,
  }));
}

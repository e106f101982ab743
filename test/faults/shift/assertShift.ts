import {
  countMovements,
  selectActiveAlertCount,
  selectInsideVisits,
  selectTodayCounts,
} from '@/store';

import type { SiteFixture } from '../../support';
import type { Gate } from './createGate';
import type { ActionRecord } from './performAction';

import { waitUntil } from '../../support';

type ServerState = Awaited<ReturnType<typeof readServerState>>;

export async function readServerState(fixture: SiteFixture) {
  const [events, incidents, panicAlerts, supervisorAlerts, visits] = await Promise.all(
    ['accessEvents', 'incidents', 'panicAlerts', 'supervisorAlerts', 'visits'].map(
      fixture.getRecords,
    ),
  );
  return { events, incidents, panicAlerts, supervisorAlerts, visits };
}

/** The author of each stored record with `id`. An exit has the id of its visit, so is not listed. */
function getAuthors({ events, incidents, panicAlerts }: ServerState, id: string) {
  return [
    ...events.filter(
      (event) => event.id === id || (event.visitId === id && event.movement === 'entry'),
    ),
    ...incidents.filter((incident) => incident.id === id),
    ...panicAlerts.filter((alert) => alert.id === id),
  ].map((stored) => stored.guardId ?? stored.reportedBy);
}

export function assertActionsStoredOnce(server: ServerState, records: ActionRecord[]) {
  for (const { guardId, id, kind, outcome } of records.filter((record) => record.kind !== 'exit')) {
    const expectedAuthors = { confirmed: [guardId], refused: [] }[outcome];
    if (expectedAuthors) {
      expect({ authors: getAuthors(server, id), id, kind }).toEqual({
        authors: expectedAuthors,
        id,
        kind,
      });
    }
  }
  const actionIds = records.map(({ id }) => id);
  expect(server.visits.filter(({ id }) => !actionIds.includes(id))).toEqual([]);
}

/** Another gate's exit, or a later entry on the pass, may have closed the visit first. */
export function assertExitsStoredOnce(server: ServerState, records: ActionRecord[]) {
  const exits = records.filter(({ kind, outcome }) => kind === 'exit' && outcome !== 'refused');
  for (const visit of server.visits) {
    const visitExits = exits.filter(({ id }) => id === visit.id);
    const exitEvents = server.events.filter(
      ({ movement, visitId }) => movement === 'exit' && visitId === visit.id,
    );
    expect(exitEvents).toHaveLength(visit.state === 'exited' ? 1 : 0);
    if (visitExits.some(({ outcome }) => outcome === 'confirmed')) {
      expect(visit.state).toBe('exited');
    }
    if (visit.state === 'exited' && !visit.missedExit) {
      expect(visitExits.map(({ guardId }) => guardId)).toContain(visit.exitGuardId);
    }
  }
}

export async function assertPhotosUploaded(gate: Gate, records: ActionRecord[]) {
  for (const { outcome, photoKey } of records) {
    if (photoKey && outcome === 'confirmed') {
      const response = await gate.runtime.server.callFunction('createPhotoDownloadUrl', {
        photoKey,
      });
      expect([photoKey, response.outcome]).toEqual([photoKey, 'signed']);
    }
  }
}

export function assertOneAlertPerConflict({ supervisorAlerts, visits }: ServerState) {
  const singleUseVisits = visits.filter(({ passType }) => passType === 'single');
  const conflictCount =
    singleUseVisits.length - new Set(singleUseVisits.map(({ passId }) => passId)).size;
  expect(supervisorAlerts.map(({ problems }) => problems)).toEqual(
    Array(conflictCount).fill(['already_used']),
  );
}

export function assertNoPassAcceptedTwice(
  { visits }: ServerState,
  records: ActionRecord[],
  gate: Gate,
) {
  const passIds = visits
    .filter(
      ({ id, passType }) =>
        passType === 'single' &&
        records.some(
          (record) => record.id === id && record.kind === 'entry' && record.gate === gate,
        ),
    )
    .map(({ passId }) => passId);
  expect(passIds).toEqual([...new Set(passIds)]);
}

export async function assertCountersMatch(server: ServerState, { runtime }: Gate) {
  await waitUntil(() => {
    const state = runtime.store.getState();
    expect({
      alertCount: selectActiveAlertCount(state),
      insideIds: selectInsideVisits(state)
        .map(({ id }) => id)
        .sort(),
      todayCounts: selectTodayCounts(state),
    }).toEqual({
      alertCount: server.panicAlerts.length,
      insideIds: server.visits
        .filter((visit) => visit.state === 'inside')
        .map(({ id }) => id)
        .sort(),
      todayCounts: countMovements(server.events, state.status.today),
    });
  });
}

import { randomUUID } from 'node:crypto';

import { callAs, waitUntil } from '../support';
import { createGateFixture } from './gateFixture';
import { createIncident, createPanicAlert } from './records';

let admin;
let gate;

beforeAll(async () => {
  gate = await createGateFixture();
  admin = await gate.addStaff('admin');
});

async function addIncident(fields = {}) {
  const incident = createIncident(gate.guard, fields);
  await gate.saveRecord('incidents', incident);
  return incident.id;
}

// A receivedAt in the past makes the re-send trigger finish without waiting.
async function addPanicAlert() {
  const alert = createPanicAlert(gate.guard, { receivedAt: 0 });
  await gate.saveRecord('panicAlerts', alert);
  return alert.id;
}

describe('panic alerts', () => {
  test('a new alert triggers the push and the re-send', async () => {
    const alertId = await addPanicAlert();

    await waitUntil(async () => {
      const pushes = await gate.waitForPushes(gate.supervisor, alertId);
      expect(pushes.map(({ payload }) => payload.isResend).sort()).toEqual([false, true]);
    });
  });

  test('the first acknowledgement wins', async () => {
    const alertId = await addPanicAlert();
    await callAs(gate.supervisor, 'acknowledgePanic', { alertId });

    const { alert } = await callAs(admin, 'acknowledgePanic', { alertId });

    expect(alert).toMatchObject({
      ackBy: gate.supervisor.id,
      ackByName: gate.supervisor.displayName,
      state: 'acknowledged',
    });
  });

  test('an acknowledgement does not reopen a resolved alert', async () => {
    const alertId = await addPanicAlert();
    await callAs(gate.supervisor, 'resolvePanic', { alertId });

    const { alert } = await callAs(admin, 'acknowledgePanic', { alertId });

    expect(alert).toMatchObject({ resolvedBy: gate.supervisor.id, state: 'resolved' });
  });
});

describe('incidents', () => {
  const updateStatus = (incidentId, status, { resolutionNote, user = gate.supervisor } = {}) =>
    callAs(user, 'updateIncidentStatus', { incidentId, resolutionNote, status });

  test('a new high-severity incident triggers a push', async () => {
    const incidentId = await addIncident({ severity: 'high' });

    const [{ payload }] = await gate.waitForPushes(gate.supervisor, incidentId);

    expect(payload).toEqual({
      incidentId,
      kind: 'high_severity_incident',
      title: 'Broken barrier',
    });
  });

  test('the status flow stores each step and the resolution note', async () => {
    const incidentId = await addIncident();

    await updateStatus(incidentId, 'in_progress');
    await updateStatus(incidentId, 'resolved', { resolutionNote: 'Arm replaced' });
    const { incident } = await updateStatus(incidentId, 'closed', { user: admin });

    expect(incident).toMatchObject({
      resolutionNote: 'Arm replaced',
      status: 'closed',
      statusHistory: [
        { status: 'in_progress', userId: gate.supervisor.id },
        { status: 'resolved', userId: gate.supervisor.id },
        { status: 'closed', userId: admin.id },
      ],
    });
    expect(await gate.getRecord('incidents', incidentId)).toEqual(incident);
  });

  test('resolving with a blank note is refused', async () => {
    const incidentId = await addIncident({ status: 'in_progress' });

    await expect(
      updateStatus(incidentId, 'resolved', { resolutionNote: ' ' }),
    ).rejects.toMatchObject({
      code: 'functions/invalid-argument',
      message: expect.stringContaining('resolutionNote'),
    });
  });

  test('skipping a step is stale', async () => {
    const result = await updateStatus(await addIncident(), 'closed');

    expect(result).toMatchObject({ incident: { status: 'open' }, outcome: 'stale' });
  });

  test('a step that another user already took is stale', async () => {
    const incidentId = await addIncident();
    await updateStatus(incidentId, 'in_progress', { user: admin });

    expect((await updateStatus(incidentId, 'in_progress')).outcome).toBe('stale');
  });

  test('a replay of the same step succeeds and adds no history', async () => {
    const incidentId = await addIncident();
    const { incident } = await updateStatus(incidentId, 'in_progress');

    expect(await updateStatus(incidentId, 'in_progress')).toMatchObject({
      incident,
      outcome: 'updated',
    });
  });
});

describe('the watchlist', () => {
  async function addEntry(kind, value, id = randomUUID()) {
    const request = { id, kind, reason: 'Theft', value };
    return (await callAs(gate.supervisor, 'addWatchlistEntry', request)).entry;
  }

  test('stores a plate normalized, with its author', async () => {
    const { id } = await addEntry('plate', 'abc 123');

    expect(await gate.getRecord('watchlistEntries', id)).toMatchObject({
      createdBy: gate.supervisor.id,
      value: 'ABC123',
    });
  });

  test('returns the stored entry for a replayed id', async () => {
    const entry = await addEntry('name', 'Ivan Cruz');

    expect(await addEntry('name', 'Another Name', entry.id)).toEqual(entry);
  });

  test('refuses a name that can match nobody', async () => {
    await expect(addEntry('name', '---')).rejects.toMatchObject({
      code: 'functions/invalid-argument',
    });
  });

  test('removes an entry, also when the request is replayed', async () => {
    const { id } = await addEntry('name', 'Ivan Cruz');

    await callAs(gate.supervisor, 'removeWatchlistEntry', { entryId: id });
    await callAs(gate.supervisor, 'removeWatchlistEntry', { entryId: id });

    expect(await gate.getRecord('watchlistEntries', id)).toBeUndefined();
  });
});

describe('markHandoverRead', () => {
  test('adds the caller to readBy once', async () => {
    const noteId = randomUUID();
    await gate.saveRecord('handoverNotes', {
      id: noteId,
      readBy: [admin.id],
      siteId: gate.site.id,
    });

    await callAs(gate.guard, 'markHandoverRead', { noteId });
    await callAs(gate.guard, 'markHandoverRead', { noteId });

    expect((await gate.getRecord('handoverNotes', noteId)).readBy).toEqual([
      admin.id,
      gate.guard.id,
    ]);
  });
});

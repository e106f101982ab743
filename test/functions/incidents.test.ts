import { callAs } from '../support';
import { createStaffedSite } from './createStaffedSite';
import { createIncident } from './records';

let admin;
let gate;

beforeAll(async () => {
  gate = await createStaffedSite();
  admin = await gate.addStaff('admin');
});

async function addIncident(fields = {}) {
  const incident = createIncident(gate.guard, fields);
  await gate.saveRecord('incidents', incident);
  return incident.id;
}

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

  await expect(updateStatus(incidentId, 'resolved', { resolutionNote: ' ' })).rejects.toMatchObject(
    {
      code: 'functions/invalid-argument',
      message: expect.stringContaining('resolutionNote'),
    },
  );
});

test('a status that skips a step is stale', async () => {
  const result = await updateStatus(await addIncident(), 'closed');

  expect(result).toMatchObject({ incident: { status: 'open' }, outcome: 'stale' });
});

test('a status that another user has already set is stale', async () => {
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

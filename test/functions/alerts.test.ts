import { callAs, waitUntil } from '../support';
import { createStaffedSite } from './createStaffedSite';
import { createPanicAlert } from './records';

let admin;
let gate;

beforeAll(async () => {
  gate = await createStaffedSite();
  admin = await gate.addStaff('admin');
});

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

  test('only the first acknowledgement is stored', async () => {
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

describe('resolveSupervisorAlert', () => {
  test('stores resolvedBy', async () => {
    const { id } = await gate.addVisit(gate.guard, { issuedPass: await gate.addExpiredPass() });

    const { alert } = await callAs(gate.supervisor, 'resolveSupervisorAlert', { alertId: id });

    expect(alert).toMatchObject({ resolvedBy: gate.supervisor.id, state: 'resolved' });
    expect(await gate.getRecord('supervisorAlerts', id)).toEqual(alert);
  });
});

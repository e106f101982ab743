import { deleteApp, initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';
import { randomUUID } from 'node:crypto';

import { EMULATOR_CLIENT_ENVIRONMENT } from '../../dev/emulators/config';
import { fieldOverrides } from '../../firestore.indexes.json';
import { handleAdmission, pushAdmission } from '../../functions/src/callables/admitVisit';
import { getRecord, getReference } from '../../functions/src/records';
import { pushHighSeverityIncident } from '../../functions/src/triggers/pushHighSeverityIncident';
import { pushPanicAlert } from '../../functions/src/triggers/pushPanicAlert';
import { resendPanicAlert } from '../../functions/src/triggers/resendPanicAlert';
import { waitUntil } from '../support/waitUntil';
import { createIncident, createPanicAlert } from './records';

jest.mock('firebase-functions/logger');

// The emulator runs no triggers for this project, so only the tests call the handlers.
Object.assign(process.env, EMULATOR_CLIENT_ENVIRONMENT);
const app = initializeApp({ projectId: 'demo-gatelight-handlers' }, randomUUID());
const firestore = getFirestore(app);

const siteId = randomUUID();
const createUser = (role, fields = {}) => ({
  disabled: false,
  displayName: role,
  id: randomUUID(),
  role,
  siteId,
  ...fields,
});
const admin = createUser('admin');
const guard = createUser('guard');
const supervisor = createUser('supervisor');

const send = jest.fn();
const context = { firestore, pushGateway: { send }, resendDelayMs: 100 };

beforeAll(async () => {
  const disabledSupervisor = createUser('supervisor', { disabled: true });
  const foreignSupervisor = createUser('supervisor', { siteId: randomUUID() });
  const users = [admin, guard, supervisor, disabledSupervisor, foreignSupervisor];
  await Promise.all(users.map((user) => getReference(firestore, 'users', user.id).set(user)));
});

beforeEach(() => {
  send.mockReset().mockImplementation(async (userIds) => ({ deliveredUserIds: userIds }));
});

afterAll(async () => {
  await firestore.terminate();
  await deleteApp(app);
});

async function addPanicAlert(sender = guard, fields = {}) {
  const alert = createPanicAlert(sender, fields);
  await getReference(firestore, 'panicAlerts', alert.id).set(alert);
  return alert;
}

const getStoredAlert = ({ id }) => getRecord(getReference(firestore, 'panicAlerts', id));
const getRecipients = () => new Set(send.mock.calls.flatMap(([userIds]) => userIds));

describe('pushPanicAlert', () => {
  test('sends to the enabled supervisors and admins of the site', async () => {
    await pushPanicAlert(context, await addPanicAlert());

    expect(getRecipients()).toEqual(new Set([admin.id, supervisor.id]));
  });

  test('stores the number of deliveries as reachedCount', async () => {
    const alert = await addPanicAlert();

    await pushPanicAlert(context, alert);

    expect((await getStoredAlert(alert)).reachedCount).toBe(2);
  });

  test('omits the supervisor who raised the alert', async () => {
    await pushPanicAlert(context, await addPanicAlert(supervisor));

    expect(getRecipients()).toEqual(new Set([admin.id]));
  });

  test('stores reachedCount 0 when the gateway throws', async () => {
    send.mockRejectedValue(new Error('transport unavailable'));
    const alert = await addPanicAlert();

    await pushPanicAlert(context, alert);

    expect((await getStoredAlert(alert)).reachedCount).toBe(0);
  });

  test('sends once for concurrent deliveries of the event', async () => {
    const alert = await addPanicAlert();

    await Promise.all([pushPanicAlert(context, alert), pushPanicAlert(context, alert)]);

    expect(send).toHaveBeenCalledTimes(1);
  });

  test('stores the lease with a future value in the field of its TTL policy', async () => {
    const alert = await addPanicAlert();
    const { collectionGroup, fieldPath } = fieldOverrides.find(({ ttl }) => ttl);

    await pushPanicAlert(context, alert);

    const lease = await firestore.doc(`${collectionGroup}/panic-${alert.id}`).get();
    expect(lease.get(fieldPath).toMillis()).toBeGreaterThan(lease.get('expiresAt').toMillis());
  });

  test('acquires the expired lease of a crashed delivery', async () => {
    const alert = await addPanicAlert();
    await firestore.doc(`triggerLeases/panic-${alert.id}`).set({ expiresAt: new Date(0) });

    await pushPanicAlert(context, alert);

    expect(send).toHaveBeenCalledTimes(1);
  });
});

describe('resendPanicAlert', () => {
  test('re-sends once for a repeated event', async () => {
    const alert = await addPanicAlert();

    await resendPanicAlert(context, alert);
    await resendPanicAlert(context, alert);

    expect(send.mock.calls.map(([, payload]) => payload)).toEqual([
      { alertId: alert.id, guardName: guard.displayName, isResend: true, kind: 'panic_alert' },
    ]);
  });

  test('does not re-send before resendDelayMs after receivedAt', async () => {
    const alert = await addPanicAlert();

    await resendPanicAlert({ ...context, resendDelayMs: 500 }, alert);

    expect((await getStoredAlert(alert)).resentAt).toBeGreaterThanOrEqual(alert.receivedAt + 500);
  });

  test.each(['acknowledged', 'resolved'])(
    'does not re-send an alert that is now %s',
    async (state) => {
      const alert = await addPanicAlert(guard, { state });

      await resendPanicAlert(context, { ...alert, state: 'sent' });

      expect(send).not.toHaveBeenCalled();
    },
  );

  test('keeps the earlier reachedCount when the re-send has no delivery', async () => {
    send.mockResolvedValue({ deliveredUserIds: [] });
    const alert = await addPanicAlert(guard, { reachedCount: 2 });

    await resendPanicAlert(context, alert);

    expect((await getStoredAlert(alert)).reachedCount).toBe(2);
  });
});

describe('pushHighSeverityIncident', () => {
  test('sends once for a repeated event', async () => {
    const incident = createIncident(guard, { severity: 'high' });

    await pushHighSeverityIncident(context, incident);
    await pushHighSeverityIncident(context, incident);

    expect(send).toHaveBeenCalledTimes(1);
  });

  test('sends nothing for medium severity', async () => {
    await pushHighSeverityIncident(context, createIncident(guard, { severity: 'medium' }));

    expect(send).not.toHaveBeenCalled();
  });
});

describe('pushAdmission', () => {
  test('resolves while the gateway has not answered', async () => {
    let finishSend;
    send.mockReturnValue(new Promise((resolve) => (finishSend = resolve)));
    const unit = { residentUserIds: [randomUUID()] };

    const result = await pushAdmission(context, { unit, visit: { id: randomUUID() } });
    finishSend({ deliveredUserIds: [] });

    expect(result).toBeUndefined();
  });
});

describe('handleAdmission', () => {
  test('sends the arrival push when the SDK repeats a committed transaction', async () => {
    const unit = { id: randomUUID(), label: 'A-1', residentUserIds: [randomUUID()], siteId };
    await getReference(firestore, 'units', unit.id).set(unit);
    const runTransaction = firestore.runTransaction.bind(firestore);
    jest.spyOn(firestore, 'runTransaction').mockImplementationOnce(async (update) => {
      await runTransaction(update);
      return runTransaction(update);
    });
    const nowMs = Date.now();
    const staff = { displayName: guard.displayName, role: 'guard', siteId, userId: guard.id };
    const entry = {
      approval: 'override',
      entryAt: nowMs,
      id: randomUUID(),
      unitId: unit.id,
      visitorName: 'Omar Reyes',
    };

    await handleAdmission({ ...context, nowMs, staff }, { entry, mode: 'record' });

    await waitUntil(() => expect(send).toHaveBeenCalledTimes(1));
  });
});

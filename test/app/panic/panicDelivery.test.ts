import { randomUUID } from 'node:crypto';

import { selectActiveAlertCount } from '@/store';
import { selectOwnAlert, selectOwnAlertStatus } from '@/store/selectors/panic';
import { recordDenial } from '@/sync/records/recordDenial';

import { createSiteFixture, waitUntil } from '../../support';
import { createPhone } from '../../support/phone/createPhone';
import { expireSession, startSignedInRuntime } from './startSignedInRuntime';

let fixture, guard, phone;

beforeEach(async () => {
  [fixture, phone] = await Promise.all([createSiteFixture(), createPhone()]);
  guard = await fixture.addStaff();
});

const waitForAlerts = () => waitUntil(() => fixture.getRecords('panicAlerts'));

const waitForStatus = ({ store }, status) =>
  waitUntil(() => expect(selectOwnAlertStatus(store.getState())).toBe(status));

function sendAlert({ panic, store }) {
  panic.raiseAlert();
  panic.sendAlertNow();
  return selectOwnAlert(store.getState()).id;
}

describe('location', () => {
  test.each([
    ['never returns', 'hang'],
    ['has no fix', null],
  ])('sends the alert without coordinates when the location call %s', async (_, locationResult) => {
    phone.controls.location.result = locationResult;
    const { panic } = await startSignedInRuntime(phone, guard);

    panic.raiseAlert();

    const [alert] = await waitForAlerts();
    expect(alert).not.toHaveProperty('lat');
  });

  test('shows no permission dialog during an alert', async () => {
    const runtime = await startSignedInRuntime(phone, guard);
    phone.controls.permissions.states.location = 'requestable';

    sendAlert(runtime);

    await waitForAlerts();
    expect(phone.controls.permissions.requests).toEqual([]);
  });

  test('requests the permission once after sign-in, also when it is refused', async () => {
    const { permissions } = phone.controls;
    permissions.states.location = 'requestable';
    permissions.answers.location = 'requestable';
    const { persistence } = await startSignedInRuntime(phone, guard);
    await persistence.flushRecords();

    await phone.restartProcess();
    await startSignedInRuntime(phone, guard);

    expect(permissions.requests).toEqual(['location']);
  });
});

describe('countdown', () => {
  test('sends immediately when the app goes to the background', async () => {
    const runtime = await startSignedInRuntime(phone, guard);
    runtime.panic.raiseAlert();

    phone.controls.appState.setVisibility('background');

    expect(runtime.store.getState().panic.countdownSeconds).toBeNull();
    expect(await waitForAlerts()).toHaveLength(1);
  });

  test('sends the stored alert after process death', async () => {
    const { panic, store } = await startSignedInRuntime(phone, guard);
    panic.raiseAlert();
    await waitUntil(() => store.getState().panic.isSaved);

    await phone.restartProcess();
    expect(phone.network.getRequests('commit')).not.toContainEqual(
      expect.objectContaining({ body: expect.stringContaining('panicAlerts') }),
    );
    const runtime = await phone.startRuntime();

    expect(runtime.store.getState().panic).toMatchObject({
      countdownSeconds: null,
      isScreenOpen: true,
    });
    expect(await waitForAlerts()).toHaveLength(1);
  });

  test('keeps a cancelled alert cancelled after a restart', async () => {
    const { panic, persistence, store } = await startSignedInRuntime(phone, guard);
    panic.raiseAlert();
    await waitUntil(() => store.getState().panic.isSaved);

    panic.cancelAlert();
    await persistence.flushRecords();
    await phone.restartProcess();

    const runtime = await phone.startRuntime();
    expect(runtime.store.getState().outbox.items).toEqual([]);
  });

  test('refuses to cancel an alert that has been released', async () => {
    const runtime = await startSignedInRuntime(phone, guard);
    sendAlert(runtime);

    expect(runtime.panic.cancelAlert()).toBe(false);
    expect(await waitForAlerts()).toHaveLength(1);
  });
});

describe('delivery', () => {
  test('is the first write to arrive behind 200 stalled outbox items', async () => {
    const runtime = await startSignedInRuntime(phone, guard);
    phone.network.addRule({
      action: { kind: 'hold' },
      bodyIncludes: 'accessEvents',
      target: 'commit',
    });
    const denial = { reason: 'invalid_code', unitLabel: '', visitorName: '' } as const;
    await Promise.all(
      Array.from({ length: 200 }, () => recordDenial(runtime, { ...denial, id: randomUUID() })),
    );

    sendAlert(runtime);

    await waitForStatus(runtime, 'sent');
    expect(await fixture.getRecords('panicAlerts')).toHaveLength(1);
    expect(await fixture.getRecords('accessEvents')).toEqual([]);
  });

  test('sends the alert when storage fails', async () => {
    const runtime = await startSignedInRuntime(phone, guard);
    phone.controls.storage.addFault({ kind: 'fail', operation: 'write' });

    sendAlert(runtime);

    expect(await waitForAlerts()).toHaveLength(1);
    expect(runtime.store.getState().panic.isSaved).toBe(false);
  });

  test('sends the alert while a storage write is stalled', async () => {
    const runtime = await startSignedInRuntime(phone, guard);
    phone.controls.storage.addFault({ kind: 'hold', operation: 'write' });

    sendAlert(runtime);

    expect(await waitForAlerts()).toHaveLength(1);
  });

  test('raises no second alert while the first is undelivered', async () => {
    const runtime = await startSignedInRuntime(phone, guard);
    phone.goOffline();

    sendAlert(runtime);
    sendAlert(runtime);

    expect(runtime.store.getState().outbox.items).toHaveLength(1);
  });

  test('raises a new alert once the previous one is acknowledged', async () => {
    const supervisor = await fixture.addStaff('supervisor');
    const runtime = await startSignedInRuntime(phone, guard);
    const alertId = sendAlert(runtime);
    await waitForAlerts();
    await fixture.callAs(supervisor, 'acknowledgePanic', { alertId });
    await waitForStatus(runtime, 'acknowledged');

    sendAlert(runtime);

    await waitUntil(async () => expect(await fixture.getRecords('panicAlerts')).toHaveLength(2));
  });

  test('follows an alert that was queued offline after the session expired', async () => {
    const supervisor = await fixture.addStaff('supervisor');
    const runtime = await startSignedInRuntime(phone, guard);
    await expireSession(runtime, guard);
    phone.goOffline();
    const alertId = sendAlert(runtime);
    await waitUntil(() => runtime.store.getState().outbox.items[0].attempts > 0);

    phone.goOnline();
    await waitUntil(() => selectOwnAlert(runtime.store.getState()).reachedCount === 1);
    await fixture.callAs(supervisor, 'acknowledgePanic', { alertId });

    await waitForStatus(runtime, 'acknowledged');
    expect(selectOwnAlert(runtime.store.getState()).ackByName).toBe(supervisor.displayName);
  });
});

test('does not count a resolved alert whose write is still unanswered', async () => {
  const supervisor = await fixture.addStaff('supervisor');
  const runtime = await startSignedInRuntime(phone, guard);
  phone.network.addRule({ action: { kind: 'hold_response' }, target: 'commit' });
  const alertId = sendAlert(runtime);
  await waitForAlerts();

  await fixture.callAs(supervisor, 'resolvePanic', { alertId });
  await waitForStatus(runtime, 'resolved');

  expect(runtime.store.getState().outbox.items).toEqual([]);
  await waitUntil(() => expect(selectActiveAlertCount(runtime.store.getState())).toBe(0));
});

import { MINUTE_MS } from '@domain';

import { createSiteFixture, waitUntil } from '../../support';
import { createPhone, pressButton } from '../../support/phone';
import { addIncident } from '../../support/phone/incidentActions';
import { addPanicAlert } from '../../support/phone/panicActions';
import { renderSyncedApp } from '../../support/phone/visitActions';

const BANNER_NAME = /^Panic: Daniel Ortega/;

let fixture, guard, phone, supervisor;

beforeEach(async () => {
  [fixture, phone] = await Promise.all([createSiteFixture(), createPhone()]);
  [guard, supervisor] = await Promise.all([fixture.addStaff(), fixture.addStaff('supervisor')]);
});

async function openAlerts(user) {
  const app = await renderSyncedApp(user, phone);
  await pressButton(app, /^Active alerts/);
  return app;
}

async function lockApp(app) {
  const { appState, biometrics, clock } = phone.controls;
  biometrics.outcome = 'cancelled';
  appState.setVisibility('background');
  clock.advanceClocks(6 * MINUTE_MS);
  appState.setVisibility('foreground');
  await app.findByRole('button', { disabled: false, name: 'Unlock with biometrics' });
}

/** Admits one single-use pass twice, and returns the id of the resulting supervisor alert. */
async function addPassConflict() {
  const issuedPass = await fixture.addPass();
  await fixture.addVisit(guard, { issuedPass });
  return (await fixture.addVisit(guard, { issuedPass, verifiedOffline: true })).id;
}

async function addHighSeverityIncident() {
  const fields = { description: 'The lock is broken.', severity: 'high', title: 'Forced door' };
  return (await addIncident(fixture, guard, fields)).id;
}

describe('unanswered panic alert', () => {
  test("shows a banner and vibrates on another guard's phone until it is answered", async () => {
    const app = await renderSyncedApp(await fixture.addStaff('guard', 'Amara Okafor'), phone);

    const alert = await addPanicAlert(fixture, guard);
    await app.findByRole('button', { name: BANNER_NAME });
    await waitUntil(() => expect(phone.controls.haptics.vibrations).toContain('alarm'));

    await fixture.callAs(supervisor, 'acknowledgePanic', { alertId: alert.id });
    await waitUntil(() => expect(app.queryByRole('button', { name: BANNER_NAME })).toBeNull());
  });

  test('hides guardName on the lock screen', async () => {
    await addPanicAlert(fixture, guard);
    const app = await renderSyncedApp(supervisor, phone);

    await lockApp(app);

    expect(app.getByText('Unlock to see who needs help')).toBeOnTheScreen();
    expect(app.queryByText(/Daniel Ortega/)).toBeNull();
  });

  test('is read-only for a guard', async () => {
    await addPanicAlert(fixture, guard);
    const app = await renderSyncedApp(await fixture.addStaff('guard', 'Amara Okafor'), phone);

    await pressButton(app, BANNER_NAME);

    expect(await app.findByText('Unanswered')).toBeOnTheScreen();
    expect(app.queryByRole('button', { name: /^(Acknowledge|Resolve)$/ })).toBeNull();
  });

  test('is resolved after a confirmation', async () => {
    const alert = await addPanicAlert(fixture, guard);
    const app = await openAlerts(supervisor);

    await pressButton(app, 'Resolve');
    await pressButton(app, 'Resolve alert');

    await app.findByText('No active alerts');
    expect(await fixture.getRecord('panicAlerts', alert.id)).toMatchObject({
      resolvedBy: supervisor.id,
      state: 'resolved',
    });
  });

  test('stays unanswered when the acknowledgement fails', async () => {
    await addPanicAlert(fixture, guard);
    const app = await openAlerts(supervisor);
    phone.network.addRule({ action: { kind: 'status', status: 503 }, target: 'acknowledgePanic' });

    await pressButton(app, 'Acknowledge');

    await app.findByText("The change wasn't confirmed");
    expect(app.getByText('Unanswered')).toBeOnTheScreen();
  });
});

test('replaces the empty state with the offline state', async () => {
  const app = await openAlerts(supervisor);
  await app.findByText('No active alerts');

  phone.goOffline();

  await app.findByText("You're offline");
  expect(app.queryByText('No active alerts')).toBeNull();
});

test('opens a high-severity incident', async () => {
  await addHighSeverityIncident();
  const app = await openAlerts(guard);

  await pressButton(app, /^Forced door/);

  expect(await app.findByText('The lock is broken.')).toBeOnTheScreen();
});

test('resolves a pass conflict from its detail screen', async () => {
  const alertId = await addPassConflict();
  const app = await openAlerts(supervisor);
  await pressButton(app, /^Single-use pass used twice, Laura Mendez/);
  await app.findByText('This pass allows one entry, and it had already been used.');

  await pressButton(app, 'Resolve');

  await app.findByText('No active alerts');
  expect(await fixture.getRecord('supervisorAlerts', alertId)).toMatchObject({ state: 'resolved' });
});

describe('opened push', () => {
  test('opens its supervisor alert only after the unlock', async () => {
    const alertId = await addPassConflict();
    const app = await renderSyncedApp(supervisor, phone);
    await lockApp(app);

    const payload = { alertId, kind: 'supervisor_alert', visitorName: 'Laura Mendez' };
    phone.pushGateway.emitMessage({ payload, wasOpened: true });
    await app.findByRole('button', { name: 'Unlock with biometrics' });
    expect(app.queryByText('Laura Mendez')).toBeNull();
    phone.controls.biometrics.outcome = 'success';
    await pressButton(app, 'Unlock with biometrics');

    await app.findByRole('heading', { name: 'Entry to review' });
    expect(app.getByText('Laura Mendez')).toBeOnTheScreen();
  });

  test('opens its incident', async () => {
    const incidentId = await addHighSeverityIncident();
    const app = await renderSyncedApp(supervisor, phone);

    const payload = { incidentId, kind: 'high_severity_incident', title: 'Forced door' };
    phone.pushGateway.emitMessage({ payload, wasOpened: true });

    expect(await app.findByText('The lock is broken.')).toBeOnTheScreen();
  });
});

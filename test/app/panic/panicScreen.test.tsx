import { fireEvent } from '@testing-library/react-native';

import { createSiteFixture, waitUntil } from '../../support';
import { createPhone, pressButton, renderApp, restartApp } from '../../support/phone';
import { holdPanic, sendPanicNow } from '../../support/phone/panicActions';
import { renderSyncedApp } from '../../support/phone/visitActions';
import { expireSession, startSignedInRuntime } from './startSignedInRuntime';

const EMERGENCY_PHONE = '+52 55 5555 0100';

let fixture, guard, phone, supervisor;

beforeEach(async () => {
  [fixture, phone] = await Promise.all([
    createSiteFixture({ emergencyPhone: EMERGENCY_PHONE }),
    createPhone(),
  ]);
  [guard, supervisor] = await Promise.all([fixture.addStaff(), fixture.addStaff('supervisor')]);
});

test('sends nothing when the countdown is cancelled', async () => {
  const app = await renderSyncedApp(guard, phone);
  await holdPanic(app);

  await pressButton(app, 'Cancel');

  await app.findByText('Synced');
  expect(app.getByText('Panic alert cancelled')).toBeOnTheScreen();
  expect(await fixture.getRecords('panicAlerts')).toEqual([]);
});

test('hides the screens under the Panic screen from screen readers', async () => {
  const app = await renderSyncedApp(guard, phone);

  await holdPanic(app);

  expect(app.queryByRole('button', { name: 'Scan' })).toBeNull();
});

test('shows an offline alert as queued, then as sent after reconnection', async () => {
  const app = await renderSyncedApp(guard, phone);
  phone.goOffline();
  await sendPanicNow(app);
  await app.findByRole('heading', { name: 'Queued – retrying' });
  expect(app.queryByText('Alert sent')).toBeNull();

  phone.goOnline();

  await app.findByRole('heading', { name: 'Alert sent' });
  expect(await app.findByText('The notification reached 1 supervisor.')).toBeOnTheScreen();
});

// A gateway without a transport reports every push as undelivered.
test.each(['undelivered', 'throw'])(
  'reports that no supervisor was reached when the push outcome is %s',
  async (mode) => {
    await fixture.failPushesTo(supervisor, mode);
    const app = await renderSyncedApp(guard, phone);

    await sendPanicNow(app);

    expect(await app.findByText(/^No supervisor was reached/)).toBeOnTheScreen();
  },
);

test("calls the site's emergency number", async () => {
  const app = await renderSyncedApp(guard, phone);
  await sendPanicNow(app);

  await pressButton(app, 'Call emergency contact');

  expect(phone.controls.links.calledNumbers).toEqual([EMERGENCY_PHONE]);
});

test('links to an active alert after a restart', async () => {
  const firstApp = await renderSyncedApp(guard, phone);
  await sendPanicNow(firstApp);
  await firstApp.findByText('The notification reached 1 supervisor.');
  phone.controls.appState.setVisibility('background');
  phone.controls.appState.setVisibility('foreground');
  await pressButton(firstApp, 'Back');
  await firstApp.findByText('Synced');

  const app = await restartApp(firstApp);
  await pressButton(app, /^Your panic alert/);

  expect(await app.findByRole('heading', { name: 'Alert sent' })).toBeOnTheScreen();
});

test('removes a resolved alert after Done', async () => {
  const app = await renderSyncedApp(guard, phone);
  await sendPanicNow(app);
  const [alert] = await waitUntil(() => fixture.getRecords('panicAlerts'));
  await fixture.callAs(supervisor, 'resolvePanic', { alertId: alert.id });
  await app.findByText(`${supervisor.displayName} marked your alert as resolved.`);

  await pressButton(app, 'Done');

  await app.findByRole('button', { name: 'Scan' });
  expect(app.queryByText('Your panic alert')).toBeNull();
});

test('shows the hold hint after a short press', async () => {
  const app = await renderSyncedApp(guard, phone);

  fireEvent.press(app.getByRole('button', { name: 'Panic' }));

  expect(await app.findByText('Hold Panic for 1 second')).toBeOnTheScreen();
});

test('sends an alert from the lock screen', async () => {
  const { persistence } = await startSignedInRuntime(phone, guard);
  await persistence.flushAll();
  phone.controls.biometrics.outcome = 'cancelled';
  await phone.restartProcess();
  const app = await renderApp(phone);
  await app.findByRole('button', { name: 'Unlock with biometrics' });

  await sendPanicNow(app);

  await app.findByRole('heading', { name: 'Alert sent' });
  expect(await fixture.getRecords('panicAlerts')).toMatchObject([{ guardId: guard.id }]);
});

test('sends an alert after the session has expired', async () => {
  await expireSession(await startSignedInRuntime(phone, guard), guard);
  await phone.restartProcess();
  const app = await renderApp(phone);
  await app.findByText('Your session has ended');

  await sendPanicNow(app);

  await app.findByText('The notification reached 1 supervisor.');
  expect(await fixture.getRecords('panicAlerts')).toMatchObject([{ guardId: guard.id }]);
});

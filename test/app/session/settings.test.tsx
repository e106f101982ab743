import { createSiteFixture, waitUntil } from '../../support';
import {
  createPhone,
  pressButton,
  pressByRole,
  renderApp,
  signInAs,
  waitForOutboxEmpty,
} from '../../support/phone';
import { admitPassHolder } from '../../support/phone/visitActions';
import { openSettings, runInBackground, startShift } from '../../support/shift';

/** Opens Pending items with one entry that the server has refused once. */
async function openFailedEntry() {
  const shift = await startShift();
  const { app, issuedPass, phone } = shift;
  const action = { code: 'invalid-argument', kind: 'error' } as const;
  phone.network.addRule({ action, target: 'admitVisit', times: 1 });
  await admitPassHolder(app, issuedPass.qrText);
  await pressButton(app, '1 failed');
  await app.findByText('The server did not accept it.');
  return shift;
}

describe('pending items', () => {
  test('dismisses a failed item after a confirmation', async () => {
    const { app } = await openFailedEntry();

    await pressButton(app, 'Dismiss');
    await pressButton(app, 'Delete item');

    expect(await app.findByText('Nothing waiting to sync')).toBeOnTheScreen();
  });

  test('sends a failed item again on Retry', async () => {
    const { app, fixture } = await openFailedEntry();

    await pressButton(app, 'Retry');
    await pressButton(app, 'Back');

    await waitForOutboxEmpty(app);
    expect(await fixture.getRecords('visits')).toHaveLength(1);
  });
});

describe('settings', () => {
  test('reports success for Sync now only while the server answers', async () => {
    const { app, phone } = await startShift();
    await openSettings(app);

    await pressButton(app, /1 pass · updated just now/);
    expect(await app.findByText('Everything is synced')).toBeOnTheScreen();

    phone.goOffline();
    await pressButton(app, /Sync now/);
    expect(await app.findByText('No connection')).toBeOnTheScreen();
  });

  test("opens the phone's settings for a denied permission and reads it again", async () => {
    const { app, phone } = await startShift();
    const { links, permissions } = phone.controls;
    permissions.states.camera = 'denied';
    await openSettings(app);

    await pressButton(app, /Needed to scan passes/);
    permissions.states.camera = 'granted';
    runInBackground(app, 0);

    expect(links.settingsOpenCount).toBe(1);
    await waitUntil(() => expect(app.getAllByText('Allowed')).toHaveLength(2));
  });

  test('shows a notice when the push gateway has no transport', async () => {
    const fixture = await createSiteFixture();
    const app = await renderApp(await createPhone({ hasPushTransport: false }));
    await signInAs(app, await fixture.addStaff());

    await openSettings(app);

    expect(await app.findByText('Alerts show only while the app is open')).toBeOnTheScreen();
  });

  test('changes the language without a restart', async () => {
    const { app } = await startShift();
    await openSettings(app);

    await pressButton(app, /Language/);
    await pressByRole(app, 'radio', 'Español');

    expect(await app.findByText('Cerrar sesión')).toBeOnTheScreen();
  });
});

import { MINUTE_MS } from '@domain';

import { waitUntil } from '../../support';
import { pressButton, pressByRole, typeText, waitForOutboxEmpty } from '../../support/phone';
import { admitPassHolder } from '../../support/phone/visitActions';
import { openHandover, openSettings, runInBackground, startShift } from '../../support/shift';

async function getStoredKeys({ controls }) {
  const stores = [controls.storage, controls.files, controls.keychain];
  const entries = await Promise.all(stores.map((store) => store.getEntries()));
  return entries.flatMap((entry) => Object.keys(entry));
}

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

describe('sign-out', () => {
  test('leaves no stored state, photo, key or token, and clears pushToken', async () => {
    const { app, fixture, guard, phone } = await startShift();
    await phone.controls.files.setEntries({ 'photo.jpg': 'ciphertext' });
    await waitUntil(async () => Boolean((await fixture.getRecord('users', guard.id)).pushToken));

    await openHandover(app);
    await pressButton(app, 'Sign out');
    await app.findByText('Signed out');

    expect(await getStoredKeys(phone)).toEqual([]);
    expect(await fixture.getRecord('users', guard.id)).not.toHaveProperty('pushToken');
  });

  test('is blocked by an unsynced note, and queues that note only once', async () => {
    const { app, fixture, phone } = await startShift();
    await openHandover(app);
    phone.goOffline();
    await typeText(app, /^Note for the next guard/, 'Gate 2 is closed.');

    await pressButton(app, 'Sign out');
    await app.findByText("1 item hasn't synced");
    await pressButton(app, 'Stay signed in');
    phone.goOnline();
    await pressButton(app, 'Sign out');
    await app.findByText('Signed out');

    expect(await fixture.getRecords('handoverNotes')).toMatchObject([
      { note: 'Gate 2 is closed.' },
    ]);
  });

  test('deletes unsynced items after a confirmation', async () => {
    const { app, issuedPass, phone } = await startShift();
    phone.goOffline();
    await admitPassHolder(app, issuedPass.qrText);
    await openHandover(app);

    await pressButton(app, 'Sign out');
    await pressButton(app, 'Delete and sign out');
    await app.findByText('Signed out');

    expect(await getStoredKeys(phone)).toEqual([]);
  });

  test('from the lock screen asks again before it deletes unsynced items', async () => {
    const { app, issuedPass, phone } = await startShift();
    phone.goOffline();
    await admitPassHolder(app, issuedPass.qrText);
    phone.controls.biometrics.outcome = 'cancelled';
    runInBackground(app, 6 * MINUTE_MS);

    await pressButton(app, 'Change guard');
    await pressButton(app, 'Sign out');

    expect(await app.findByText("1 item hasn't synced")).toBeOnTheScreen();
  });

  test('keeps the session and the typed note when storage fails', async () => {
    const { app, phone } = await startShift();
    await openHandover(app);
    await typeText(app, /^Note for the next guard/, 'Gate 2 is closed.');
    phone.controls.storage.addFault({ kind: 'full', operation: 'write' });

    await pressButton(app, 'Sign out');

    expect(await app.findByText(/The note couldn't be saved/)).toBeOnTheScreen();
    expect(app.getByDisplayValue('Gate 2 is closed.')).toBeOnTheScreen();
  });
});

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

  test('changes the language at once', async () => {
    const { app } = await startShift();
    await openSettings(app);

    await pressButton(app, /Language/);
    await pressByRole(app, 'radio', 'Español');

    expect(await app.findByText('Cerrar sesión')).toBeOnTheScreen();
  });
});

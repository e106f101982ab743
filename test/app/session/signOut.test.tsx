import { leaveHandoverNote } from '@/sync/handover/leaveHandoverNote';
import { signOut } from '@/sync/session/signOut';
import { MINUTE_MS } from '@domain';

import { createSiteFixture, waitUntil } from '../../support';
import { pressButton, typeText } from '../../support/phone';
import { admitPassHolder } from '../../support/phone/visitActions';
import { openHandover, runInBackground, startShift } from '../../support/shift';
import { startGate } from '../gate/scanDriver';

async function getStoredKeys({ controls }) {
  const stores = [controls.storage, controls.files, controls.keychain];
  const entries = await Promise.all(stores.map((store) => store.getEntries()));
  return entries.flatMap((entry) => Object.keys(entry));
}

test('deletes the stored state, photos, key, auth token and pushToken', async () => {
  const { app, fixture, guard, phone } = await startShift();
  await phone.controls.files.setEntries({ 'photo.jpg': 'ciphertext' });
  await waitUntil(async () => Boolean((await fixture.getRecord('users', guard.id)).pushToken));

  await openHandover(app);
  await pressButton(app, 'Sign out');
  await app.findByText('Signed out');

  expect(await getStoredKeys(phone)).toEqual([]);
  expect(await fixture.getRecord('users', guard.id)).not.toHaveProperty('pushToken');
});

test('queues the note once when the first attempt is blocked', async () => {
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

  expect(await fixture.getRecords('handoverNotes')).toMatchObject([{ note: 'Gate 2 is closed.' }]);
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

test('requires a confirmation on the lock screen before it deletes unsynced items', async () => {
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

test('keeps the session when the unsynced actions exceed allowedLossCount', async () => {
  const fixture = await createSiteFixture();
  const { phone, runtime } = await startGate(await fixture.addStaff());
  phone.goOffline();
  await leaveHandoverNote(runtime, 'First note');
  await leaveHandoverNote(runtime, 'Second note');

  expect(await signOut(runtime, 1)).toBe('blocked');
  expect(runtime.store.getState().outbox.items).toHaveLength(2);
});

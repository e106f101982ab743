import { signOut } from 'firebase/auth';

import { startSession } from '@/store';
import { signIn } from '@/sync/session/signIn';
import { MINUTE_MS, SESSION_DURATION_MS } from '@domain';

import { createSiteFixture, waitUntil } from '../../support';
import {
  createPhone,
  pressButton,
  renderApp,
  typeText,
  waitForOutboxEmpty,
} from '../../support/phone';
import { admitPassHolder } from '../../support/phone/visitActions';
import { runInBackground, startShift } from '../../support/shift';

/**
 * Prepares an offline phone whose clock reads 11 h 59 min after the sign-in. The server's clock
 * cannot be moved, so the shift is moved into the past: on the server it ended 1 min ago.
 */
async function createEndingShift() {
  const fixture = await createSiteFixture();
  const guard = await fixture.addStaff('guard', 'Ana Rivera');
  const issuedPass = await fixture.addPass({ type: 'permanent' });
  await fixture.getClientAs(guard);
  const phone = await createPhone();
  const runtime = await phone.startRuntime();
  await signIn(runtime, guard.email, guard.password);
  await waitUntil(() => runtime.store.getState().status.isCaughtUp);
  await fixture.ageSession(guard, SESSION_DURATION_MS + MINUTE_MS);
  const { authTime } = await phone.firebase.auth.currentUser.getIdTokenResult(true);
  const signedInAt = Date.parse(authTime);

  phone.goOffline();
  const phoneNowMs = signedInAt + SESSION_DURATION_MS - MINUTE_MS;
  phone.controls.clock.setWallClock(phoneNowMs);
  runtime.clock.setServerTime(phoneNowMs);
  runtime.store.dispatch(startSession({ ...runtime.store.getState().session.user, signedInAt }));
  await runtime.persistence.flushAll();
  await phone.restartProcess();
  return { fixture, guard, issuedPass, phone, signedInAt };
}

describe('expiry', () => {
  test('warns 30 min before expiry and renews by password', async () => {
    const { app, guard, phone } = await startShift();
    phone.goOffline();
    await app.findByText('Offline');
    phone.controls.clock.advanceClocks(SESSION_DURATION_MS - 29 * MINUTE_MS);
    runInBackground(app, 0);

    await pressButton(app, 'Renew session');
    phone.goOnline();
    await typeText(app, 'Password', guard.password);
    await pressButton(app, 'Sign in');

    expect(await app.findByText('Session renewed')).toBeOnTheScreen();
    await waitUntil(() => expect(app.queryByText(/Your session ends at/)).toBeNull());
  });

  test('locks at 12 h until the password is entered, and keeps the outbox', async () => {
    const { app, guard, issuedPass, phone } = await startShift();
    phone.network.addRule({ action: { kind: 'hold' }, target: 'admitVisit' });
    phone.goOffline();
    await admitPassHolder(app, issuedPass.qrText);

    phone.controls.clock.advanceClocks(SESSION_DURATION_MS);

    expect(await app.findByText('Your session has ended')).toBeOnTheScreen();
    expect(phone.controls.biometrics.promptCount).toBe(0);
    await typeText(app, 'Password', guard.password);
    phone.goOnline();
    await pressButton(app, 'Sign in');
    expect(await app.findByText('1 pending')).toBeOnTheScreen();
  });

  test('keeps the outbox after a sign-out by the SDK, and sends it after the password', async () => {
    const { app, fixture, guard, issuedPass, phone } = await startShift();
    phone.goOffline();
    await admitPassHolder(app, issuedPass.qrText);

    await signOut(phone.firebase.auth);
    phone.goOnline();
    await pressButton(app, 'Enter password');
    await typeText(app, 'Password', guard.password);
    await pressButton(app, 'Sign in');

    await waitForOutboxEmpty(app);
    expect(await fixture.getRecords('visits')).toHaveLength(1);
  });

  test("sends an entry from 11 h 59 min under its guard's name before the next sign-in", async () => {
    const { fixture, guard, issuedPass, phone, signedInAt } = await createEndingShift();
    const app = await renderApp(phone);
    await admitPassHolder(app, issuedPass.qrText);
    phone.controls.clock.advanceClocks(2 * MINUTE_MS);
    await app.findByText('Your session has ended');

    await pressButton(app, 'Change guard');
    await pressButton(app, 'Sign out');
    await app.findByText("1 item hasn't synced");
    await pressButton(app, 'Stay signed in');
    phone.goOnline();
    await pressButton(app, 'Change guard');
    await pressButton(app, 'Sign out');
    await app.findByText('Sign in to start your shift');

    const [event] = await fixture.getRecords('accessEvents');
    expect(event).toMatchObject({ guardId: guard.id, guardName: 'Ana Rivera', movement: 'entry' });
    expect(event.receivedAt).toBeGreaterThan(signedInAt + SESSION_DURATION_MS);
  });
});

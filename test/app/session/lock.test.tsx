import { HOUR_MS, MINUTE_MS } from '@domain';

import {
  findDashboard,
  pressButton,
  pressByRole,
  restartApp,
  typeText,
  waitForOutboxEmpty,
} from '../../support/phone';
import { admitPassHolder } from '../../support/phone/visitActions';
import { openSettings, queryDashboard, runInBackground, startShift } from '../../support/shift';

describe('lock', () => {
  test('opens offline after a cold start, and syncs later with the keychain token', async () => {
    const { app, fixture, issuedPass, phone } = await startShift();
    phone.goOffline();
    await admitPassHolder(app, issuedPass.qrText);

    const restartedApp = await restartApp(app);

    expect(await restartedApp.findByText('1 pending')).toBeOnTheScreen();
    expect(phone.controls.biometrics.promptCount).toBe(1);
    phone.goOnline();
    await waitForOutboxEmpty(restartedApp);
    expect(await fixture.getRecords('visits')).toHaveLength(1);
  });

  test('stays unlocked after less than 5 min in the background', async () => {
    const { app, phone } = await startShift();
    phone.controls.biometrics.outcome = 'cancelled';

    runInBackground(app, 4 * MINUTE_MS);

    expect(queryDashboard(app)).toBeOnTheScreen();
  });

  test('locks without site data when the clock was set back in the background', async () => {
    const { app, fixture, phone } = await startShift();
    phone.controls.biometrics.outcome = 'cancelled';

    runInBackground(app, -HOUR_MS);

    expect(await app.findByText('Locked')).toBeOnTheScreen();
    expect(app.getByText('Ana Rivera')).toBeOnTheScreen();
    expect(app.queryByText(fixture.site.name, { includeHiddenElements: true })).toBeNull();
  });

  test('unlocks with the password after a failed biometric prompt', async () => {
    const { app, guard, phone } = await startShift();
    phone.controls.biometrics.outcome = 'failed';
    runInBackground(app, 6 * MINUTE_MS);
    await app.findByText(/didn't recognize you/);

    await typeText(app, 'Password', guard.password);
    await pressButton(app, 'Unlock');

    expect(await findDashboard(app)).toBeOnTheScreen();
  });

  test('offers only the password when biometric unlock is off', async () => {
    const { app, phone } = await startShift();
    await openSettings(app);
    await pressByRole(app, 'switch', /Biometric unlock/);

    runInBackground(app, 6 * MINUTE_MS);
    await typeText(app, 'Password', 'incorrect');
    await pressButton(app, 'Unlock');

    expect(await app.findByText('Wrong password')).toBeOnTheScreen();
    expect(phone.controls.biometrics.promptCount).toBe(0);
  });

  test('locks without a biometric prompt when the account is disabled', async () => {
    const { app, fixture, guard, phone } = await startShift();

    await fixture.disableUser(guard);

    expect(await app.findByText('This account is disabled')).toBeOnTheScreen();
    expect(queryDashboard(app)).toBeNull();
    expect(phone.controls.biometrics.promptCount).toBe(0);
  });
});

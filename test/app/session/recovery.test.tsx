import { findDashboard, pressButton, restartApp, signInAs } from '../../support/phone';
import { admitPassHolder } from '../../support/phone/visitActions';
import { openSettings, startShift } from '../../support/shift';

afterEach(() => jest.restoreAllMocks());

test('overwrites nothing after a failed read, and opens on Retry', async () => {
  const { app, issuedPass, phone } = await startShift();
  phone.goOffline();
  await admitPassHolder(app, issuedPass.qrText);
  const removeFault = phone.controls.storage.addFault({ kind: 'fail', operation: 'read' });
  const restartedApp = await restartApp(app);
  await restartedApp.findByText("Gatelight couldn't open its saved data");

  removeFault();
  await pressButton(restartedApp, 'Retry');

  expect(await restartedApp.findByText('1 pending')).toBeOnTheScreen();
});

test.each(['state:session#0', 'preferences'])(
  'allows a new sign-in after a reset when %s is corrupt',
  async (storageKey) => {
    const { app, guard, phone } = await startShift();
    await phone.controls.storage.setEntries({ [storageKey]: 'corrupt' });
    const restartedApp = await restartApp(app);

    await pressButton(restartedApp, 'Reset Gatelight');
    await pressButton(restartedApp, 'Delete everything');
    await signInAs(restartedApp, guard);

    expect(await findDashboard(restartedApp)).toBeOnTheScreen();
  },
);

test('keeps Panic and the outbox after a render error, and restarts the screens', async () => {
  const { app, issuedPass, phone } = await startShift();
  phone.goOffline();
  await admitPassHolder(app, issuedPass.qrText);
  // React logs every error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  Object.defineProperty(phone.device, 'appVersion', {
    get() {
      throw new Error('appVersion is unreadable');
    },
  });

  await openSettings(app);

  expect(await app.findByText('Something went wrong')).toBeOnTheScreen();
  expect(app.getByRole('button', { name: 'Panic' })).toBeOnTheScreen();
  await pressButton(app, 'Restart');
  expect(await app.findByText('1 pending')).toBeOnTheScreen();
});

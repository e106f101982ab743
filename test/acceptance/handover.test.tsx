import { waitUntil } from '../support';
import {
  findDashboard,
  pressButton,
  restartApp,
  signInAs,
  typeText,
  waitForOutboxEmpty,
} from '../support/phone';
import { admitPassHolder } from '../support/phone/visitActions';
import { openHandover, startShift } from '../support/shift';

const NOTE = 'The north barrier sticks. Lift it by hand.';

/** Ends a shift with a note, and signs the next guard in on the same phone. */
async function handOverPhone() {
  const { app, fixture, phone } = await startShift();
  const nextGuard = await fixture.addStaff('guard', 'Ben Okafor');
  await openHandover(app);
  await typeText(app, /^Note for the next guard/, NOTE);
  await pressButton(app, 'Sign out');
  await signInAs(app, nextGuard);
  await pressButton(app, /Handover from Ana Rivera/);
  return { app, fixture, nextGuard, phone };
}

test("shows the guard's own movements and the site's open visits before sign-out", async () => {
  const { app, fixture, issuedPass } = await startShift();
  await fixture.addVisit(await fixture.addStaff('supervisor'), { visitorName: 'Tom Becker' });
  await admitPassHolder(app, issuedPass.qrText);

  await openHandover(app);

  for (const figure of [
    'Still inside: 2',
    'Entries: 1',
    'Exits: 0',
    'Denials: 0',
    'Open incidents: 0',
    'Pending items: 0',
  ]) {
    expect(await app.findByLabelText(figure)).toBeOnTheScreen();
  }
});

test('shows the note to the next guard once', async () => {
  const { app, fixture, nextGuard } = await handOverPhone();
  expect(app.getAllByText(NOTE)).not.toHaveLength(0);

  await pressButton(app, 'Got it');
  await waitUntil(async () => {
    const [note] = await fixture.getRecords('handoverNotes');
    expect(note.readBy).toEqual([nextGuard.id]);
  });
  await openHandover(app);
  await pressButton(app, 'Sign out');
  await signInAs(app, nextGuard);
  await waitForOutboxEmpty(app);

  expect(app.queryByText(NOTE)).toBeNull();
});

test('keeps a note that was read offline hidden, and reports it after reconnection', async () => {
  const { app, fixture, nextGuard, phone } = await handOverPhone();
  phone.goOffline();
  const storedEntries = await phone.controls.storage.getEntries();

  await pressButton(app, 'Got it');
  await waitUntil(async () => {
    const entries = await phone.controls.storage.getEntries();
    return entries['state:drafts#0'] !== storedEntries['state:drafts#0'];
  });
  const restartedApp = await restartApp(app);
  await findDashboard(restartedApp);

  expect(restartedApp.queryByText(NOTE)).toBeNull();
  phone.goOnline();
  await waitUntil(async () => {
    const [note] = await fixture.getRecords('handoverNotes');
    expect(note.readBy).toEqual([nextGuard.id]);
  });
});

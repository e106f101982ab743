import { randomUUID } from 'node:crypto';

import { createSiteFixture } from '../support';
import { pressButton, scanCode, typeText, waitForOutboxEmpty } from '../support/phone';
import { openTab, renderSyncedApp } from '../support/phone/visitActions';

const REASON = 'Barred by the board';

let fixture, guard, supervisor, issuedPass;

beforeEach(async () => {
  fixture = await createSiteFixture();
  [guard, supervisor, issuedPass] = await Promise.all([
    fixture.addStaff(),
    fixture.addStaff('supervisor'),
    fixture.addPass({ visitorName: 'Raúl Ibarra-Soto' }),
  ]);
});

test('a name that a supervisor adds warns the guard on Pass Result', async () => {
  const guardApp = await renderSyncedApp(guard);
  const supervisorApp = await renderSyncedApp(supervisor);
  await openTab(supervisorApp, 'Settings');
  await pressButton(supervisorApp, /^Watchlist/);
  await pressButton(supervisorApp, 'Add to watchlist');
  await typeText(supervisorApp, 'Full name', 'RAUL IBARRA SOTO');
  await typeText(supervisorApp, 'Reason', REASON);
  await pressButton(supervisorApp, 'Add');
  await supervisorApp.findByText('Added to the watchlist');

  await pressButton(guardApp, 'Scan');
  await scanCode(guardApp, issuedPass.qrText);

  expect(await guardApp.findByText('On the watchlist')).toBeOnTheScreen();
  expect(guardApp.getByText(REASON)).toBeOnTheScreen();
});

test('admitting a match offline needs a note and raises a supervisor alert', async () => {
  await fixture.callAs(supervisor, 'addWatchlistEntry', {
    id: randomUUID(),
    kind: 'name',
    reason: REASON,
    value: 'raul ibarra soto',
  });
  const app = await renderSyncedApp(guard);
  app.phone.goOffline();
  await pressButton(app, 'Scan');
  await scanCode(app, issuedPass.qrText);

  await app.findByText('Verified offline');
  expect(app.getByText('On the watchlist')).toBeOnTheScreen();
  expect(app.getByRole('button', { name: 'Admit' })).toBeDisabled();

  await typeText(app, 'Reason for admitting', 'Escorted by the host');
  await pressButton(app, 'Admit');
  await app.findByRole('button', { name: '1 pending' });
  app.phone.goOnline();
  await waitForOutboxEmpty(app);

  expect(await fixture.getRecords('supervisorAlerts')).toMatchObject([
    { note: 'Escorted by the host', problems: ['watchlist_match'], state: 'open' },
  ]);
});

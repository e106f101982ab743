import { fireEvent } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { getSiteDayRange, HOUR_MS } from '@domain';

import { createSiteFixture, waitUntil } from '../../support';
import { pressButton } from '../../support/phone';
import { admitPassHolder, logExit, renderSyncedApp } from '../../support/phone/visitActions';

/** A fixed-offset timezone in which the current hour is `localHour`. */
function getTimezoneAtHour(localHour) {
  const offsetHours = ((localHour - new Date().getUTCHours() + 36) % 24) - 12;
  // Etc/GMT names have the opposite sign.
  return `Etc/GMT${offsetHours > 0 ? '-' : '+'}${Math.abs(offsetHours)}`;
}

function createLayoutEvent(height) {
  return { nativeEvent: { layout: { height } } };
}

let fixture, guard;

beforeEach(async () => {
  fixture = await createSiteFixture({ timezone: getTimezoneAtHour(21) });
  guard = await fixture.addStaff();
});

test('counts an entry from another gate while the Dashboard is open', async () => {
  const app = await renderSyncedApp(guard);

  await fixture.addVisit(guard);

  expect(await app.findByRole('button', { name: 'Visitors inside: 1' })).toBeOnTheScreen();
  expect(await app.findByRole('button', { name: 'Entries today: 1' })).toBeOnTheScreen();
});

test('opens History with the exits of today from the exit counter', async () => {
  await fixture.addVisit(guard, { visitorName: 'Hana Kim' });
  await fixture.addVisit(guard, { visitorName: 'Rui Costa' });
  const app = await renderSyncedApp(guard);
  await logExit(app, 'Rui Costa');

  await pressButton(app, 'Exits today: 1');

  expect(await app.findByRole('button', { name: /^Rui Costa, Exit/ })).toBeOnTheScreen();
  expect(app.queryByText('Hana Kim')).toBeNull();
});

test('keeps a visitor inside across midnight and counts only the exit on the new day', async () => {
  const { qrText } = await fixture.addPass({ type: 'permanent' });
  const midnightMs = getSiteDayRange(fixture.site.timezone, Date.now()).endMs;
  const app = await renderSyncedApp(guard);
  const { clock } = app.phone.controls;
  app.phone.goOffline();
  await app.findByRole('button', { name: 'Offline' });
  clock.advanceClocks(midnightMs - HOUR_MS - Date.now());
  await admitPassHolder(app, qrText);
  await app.findByRole('button', { name: 'Entries today: 1' });

  clock.advanceClocks(1.5 * HOUR_MS);

  await app.findByRole('button', { name: 'Entries today: 0' });
  expect(app.getByRole('button', { name: 'Visitors inside: 1' })).toBeOnTheScreen();

  clock.advanceClocks(0.5 * HOUR_MS);
  await logExit(app, 'Laura Mendez');

  expect(app.getByRole('button', { name: 'Entries today: 0' })).toBeOnTheScreen();
  expect(app.getByRole('button', { name: 'Exits today: 1' })).toBeOnTheScreen();
});

test('syncs the entries around a refused one, which stays visible as failed', async () => {
  const issuedPasses = await Promise.all(
    ['Alma Ruiz', 'Bruno Lima', 'Cora Diaz'].map((visitorName) => fixture.addPass({ visitorName })),
  );
  const app = await renderSyncedApp(guard);
  app.phone.goOffline();
  for (const { qrText } of issuedPasses) {
    await admitPassHolder(app, qrText);
  }
  await app.findByRole('button', { name: '3 pending' });
  app.phone.network.addRule({
    action: { code: 'invalid-argument', kind: 'error' },
    bodyIncludes: 'Bruno Lima',
    target: 'admitVisit',
  });

  app.phone.goOnline();

  await waitUntil(async () => (await fixture.getRecords('visits')).length === 2);
  const visits = await fixture.getRecords('visits');
  expect(visits.map(({ visitorName }) => visitorName).sort()).toEqual(['Alma Ruiz', 'Cora Diaz']);
  await pressButton(app, '1 failed');
  expect(await app.findByText(/Bruno Lima/)).toBeOnTheScreen();
});

test('counts supervisor alerts apart from active alerts, for supervisors only', async () => {
  const supervisor = await fixture.addStaff('supervisor');
  await fixture.addVisit(guard, { issuedPass: await fixture.addExpiredPass() });

  const supervisorApp = await renderSyncedApp(supervisor);
  const guardApp = await renderSyncedApp(guard);

  expect(supervisorApp.getByRole('button', { name: 'Supervisor alerts: 1' })).toBeOnTheScreen();
  expect(supervisorApp.getByRole('button', { name: 'Active alerts: 0' })).toBeOnTheScreen();
  expect(guardApp.queryByText('Supervisor alerts')).toBeNull();
});

test('limits the recent activity rows to the height below the counters', async () => {
  await fixture.addVisit(guard, { entryAt: Date.now() - HOUR_MS, visitorName: 'Hana Kim' });
  await fixture.addVisit(guard, { visitorName: 'Rui Costa' });
  const app = await renderSyncedApp(guard);

  // Jest computes no layout.
  const oneAndAHalfRowsHeight = 96 * Dimensions.get('window').fontScale;
  fireEvent(app.getByTestId('dashboard-summary'), 'layout', createLayoutEvent(220));
  fireEvent(
    app.getByTestId('dashboard-viewport'),
    'layout',
    createLayoutEvent(220 + oneAndAHalfRowsHeight),
  );

  expect(app.getByRole('button', { name: /^Rui Costa, Entry/ })).toBeOnTheScreen();
  expect(app.queryByText('Hana Kim')).toBeNull();
});

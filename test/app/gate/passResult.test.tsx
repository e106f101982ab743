import { act, fireEvent } from '@testing-library/react-native';

import { openPersistedStore, selectPass } from '@/store';
import * as admissions from '@/sync/records/admitVisitor';
import { HOUR_MS } from '@domain';

import { waitUntil } from '../../support';
import {
  pressButton,
  restartApp,
  scanCode,
  typeText,
  waitForOutboxEmpty,
} from '../../support/phone';
import {
  createGateFixture,
  expectBanner,
  scanFromDashboard,
} from '../../support/phone/gateActions';
import { admitPassHolder, renderSyncedApp } from '../../support/phone/visitActions';

const SITE_TIMEZONE = 'America/Los_Angeles';

let fixture;
let guard;

beforeEach(async () => {
  ({ fixture, guard } = await createGateFixture({ timezone: SITE_TIMEZONE }));
});

async function openGreenResult({ qrText }) {
  const app = await renderSyncedApp(guard);
  await scanFromDashboard(app, qrText);
  await expectBanner(app, 'green', 'Valid pass');
  return app;
}

function waitForStoredState({ phone }, isExpectedState) {
  return waitUntil(async () => {
    const { persistence, store } = await openPersistedStore(phone.device);
    persistence.stopWriting();
    return Boolean(isExpectedState(store.getState()));
  });
}

function formatSiteTime(instantMs) {
  return new Date(instantMs).toLocaleTimeString('en-GB', {
    timeStyle: 'short',
    timeZone: SITE_TIMEZONE,
  });
}

describe('banner', () => {
  test('is amber when the server stalls, and green after its late response', async () => {
    const { qrText } = await fixture.addPass();
    const app = await renderSyncedApp(guard);
    const releaseResponse = app.phone.network.addRule({
      action: { kind: 'hold' },
      target: 'validatePass',
    });

    await scanFromDashboard(app, qrText);
    await expectBanner(app, 'amber', 'Verified offline');
    releaseResponse();
    await expectBanner(app, 'green', 'Valid pass');

    await waitUntil(() =>
      expect(app.phone.controls.haptics.vibrations).toEqual(['warning', 'success']),
    );
  });

  test('after an offline restart, verifies a cached pass and offers Retry for a newer one', async () => {
    const cachedPass = await fixture.addPass();
    const syncedApp = await renderSyncedApp(guard);
    syncedApp.phone.goOffline();
    await waitForStoredState(syncedApp, (state) => selectPass(state, cachedPass.pass.id));
    const newerPass = await fixture.addPass();
    const app = await restartApp(syncedApp);

    await scanFromDashboard(app, cachedPass.qrText);
    await expectBanner(app, 'amber', 'Verified offline');
    await pressButton(app, 'Back');
    await scanCode(app, newerPass.qrText);
    await expectBanner(app, 'red', "Can't verify offline");

    app.phone.goOnline();
    await pressButton(app, 'Retry');
    await expectBanner(app, 'green', 'Valid pass');
  });

  test("is not covered by the previous visitor's confirmation", async () => {
    const [admitted, expired] = await Promise.all([
      fixture.addPass({ type: 'permanent' }),
      fixture.addExpiredPass(),
    ]);
    const app = await renderSyncedApp(guard);
    await admitPassHolder(app, admitted.qrText);
    await app.findByText('Laura Mendez admitted');

    await scanFromDashboard(app, expired.qrText);
    await expectBanner(app, 'red', 'Expired');

    expect(app.queryByText('Laura Mendez admitted')).toBeNull();
  });

  test("gives times in the site's timezone", async () => {
    const validFrom = Date.now() + 2 * HOUR_MS;
    const { qrText } = await fixture.addPass({
      type: 'temporary',
      validFrom,
      validTo: validFrom + HOUR_MS,
    });
    const app = await renderSyncedApp(guard);

    await scanFromDashboard(app, qrText);

    await expectBanner(app, 'red', 'Not valid yet');
    await expectBanner(app, 'red', `at ${formatSiteTime(validFrom)}`);
  });

  test('fills in Manual Entry from a red result', async () => {
    const { qrText } = await fixture.addExpiredPass({ visitorName: 'Tom Becker' });
    const app = await renderSyncedApp(guard);
    await scanFromDashboard(app, qrText);
    await expectBanner(app, 'red', 'Expired');

    await pressButton(app, 'Manual Entry');

    expect(await app.findByDisplayValue('Tom Becker')).toBeOnTheScreen();
    expect(app.getByText(/A-101/)).toBeOnTheScreen();
  });
});

describe('Admit', () => {
  test('records one visit for three presses while the server takes 3 s', async () => {
    const app = await openGreenResult(await fixture.addPass());
    app.phone.network.addRule({ action: { delayMs: 3000, kind: 'delay' }, target: 'admitVisit' });

    const admitButton = app.getByRole('button', { name: 'Admit' });
    [1, 2, 3].forEach(() => fireEvent.press(admitButton));
    expect(await app.findByText('Laura Mendez admitted')).toBeOnTheScreen();
    await waitForOutboxEmpty(app);

    expect(app.phone.controls.haptics.vibrations).not.toContain('error');
    expect(await fixture.getRecords('visits')).toHaveLength(1);
    expect(await fixture.getRecords('accessEvents')).toMatchObject([{ movement: 'entry' }]);
    expect(await waitUntil(() => fixture.getPushesTo(fixture.resident))).toHaveLength(1);
  });

  test('keeps an invalid plate and companion count, and names both errors', async () => {
    const app = await openGreenResult(await fixture.addPass());

    await typeText(app, 'Plate', 'KLM/482');
    await typeText(app, 'Companions', '21');
    await pressButton(app, 'Admit');

    expect(await app.findByText('Use 2 to 10 letters, digits or hyphens.')).toBeOnTheScreen();
    expect(app.getByText('Use a number from 0 to 20.')).toBeOnTheScreen();
    expect(app.getByLabelText('Plate')).toHaveDisplayValue('KLM/482');
    expect(app.getByLabelText('Companions')).toHaveDisplayValue('21');
    expect(app.phone.network.getRequests('admitVisit')).toEqual([]);
  });

  test('is not confirmed when storage fails, and succeeds on the next press', async () => {
    const app = await openGreenResult(await fixture.addPass());
    await typeText(app, 'Plate', 'klm 482');
    const removeFault = app.phone.controls.storage.addFault({ kind: 'full', operation: 'write' });

    await pressButton(app, 'Admit');
    expect(await app.findByText('Not admitted')).toBeOnTheScreen();
    expect(app.queryByText('Laura Mendez admitted')).toBeNull();
    expect(app.phone.network.getRequests('admitVisit')).toEqual([]);

    removeFault();
    await pressButton(app, 'Admit');
    expect(await waitUntil(() => fixture.getRecords('visits'))).toMatchObject([
      { plate: 'KLM482' },
    ]);
  });

  test('warns of an open visit, and closes it instead of counting the holder twice', async () => {
    const issuedPass = await fixture.addPass({ type: 'permanent' });
    const { entryAt } = await fixture.addVisit(guard, {
      entryAt: Date.now() - HOUR_MS,
      issuedPass,
    });
    const app = await openGreenResult(issuedPass);
    expect(
      app.getByText(new RegExp(`^Already inside since .*${formatSiteTime(entryAt)}$`)),
    ).toBeOnTheScreen();

    await pressButton(app, 'Admit');

    expect(await app.findByRole('button', { name: 'Visitors inside: 1' })).toBeOnTheScreen();
    await waitForOutboxEmpty(app);
    const visits = await fixture.getRecords('visits');
    expect(visits.map(({ state }) => state).sort()).toEqual(['exited', 'inside']);
  });
});

describe('input', () => {
  test('fills in the lastPlate of the pass with one press', async () => {
    const issuedPass = await fixture.addPass({ type: 'permanent' });
    await fixture.addVisit(guard, { issuedPass, plate: 'KLM-482' });
    const app = await openGreenResult(issuedPass);

    await pressButton(app, 'Use last plate KLM-482');

    expect(app.getByLabelText('Plate')).toHaveDisplayValue('KLM-482');
  });

  test('is restored after process death, for that visit only', async () => {
    const issuedPass = await fixture.addPass({ type: 'permanent' });
    const killedApp = await openGreenResult(issuedPass);
    const { appState } = killedApp.phone.controls;
    await typeText(killedApp, 'Plate', 'KLM-482');
    await pressButton(killedApp, 'Add a photo');
    await killedApp.findByRole('button', { name: 'Retake' });
    act(() => appState.setVisibility('background'));
    await waitForStoredState(killedApp, ({ drafts }) => Object.values(drafts)[0]?.photoKeys.length);
    const app = await restartApp(killedApp);

    await admitPassHolder(app, issuedPass.qrText);
    expect(await waitUntil(() => fixture.getRecords('visits'))).toMatchObject([
      { photoKey: expect.any(String), plate: 'KLM-482' },
    ]);

    await scanFromDashboard(app, issuedPass.qrText);
    expect(await app.findByLabelText('Plate')).toHaveDisplayValue('');
    expect(app.getByRole('button', { name: 'Add a photo' })).toBeOnTheScreen();
  });
});

test('Deny logs the reason and the plate, and leaves the pass unused', async () => {
  const issuedPass = await fixture.addPass();
  const app = await openGreenResult(issuedPass);
  await typeText(app, 'Plate', 'KLM-482');

  await pressButton(app, 'Deny');
  fireEvent.press(app.getByRole('radio', { name: 'No ID' }));
  await pressButton(app, 'Deny entry');

  expect(await app.findByText('Entry denied')).toBeOnTheScreen();
  expect(await waitUntil(() => fixture.getRecords('accessEvents'))).toMatchObject([
    { movement: 'denied', plate: 'KLM-482', reason: 'no_identification' },
  ]);
  expect(await fixture.getRecord('passes', issuedPass.pass.id)).toMatchObject({ usesLeft: 1 });
});

test('Admit takes a note after a refusal for a watchlist entry that the phone lacks', async () => {
  const app = await openGreenResult(await fixture.addPass());
  // A real entry would reach the phone's listener before the refusal.
  jest
    .spyOn(admissions, 'admitVisitor')
    .mockResolvedValueOnce({ outcome: 'rejected', problem: 'watchlist_match' });
  await pressButton(app, 'Admit');

  await typeText(app, 'Reason for admitting', 'Escorted by the host');
  await pressButton(app, 'Admit');

  expect(await waitUntil(() => fixture.getRecords('visits'))).toMatchObject([
    { watchlistNote: 'Escorted by the host' },
  ]);
});

import { act } from '@testing-library/react-native';

import { MINUTE_MS } from '@domain';

import { waitUntil } from '../../support';
import { pressButton, scanCode, typeText } from '../../support/phone';
import {
  createGateFixture,
  expectBanner,
  scanFromDashboard,
  submitTypedCode,
} from '../../support/phone/gateActions';
import { openTab, renderSyncedApp } from '../../support/phone/visitActions';

let fixture;
let guard;

beforeEach(async () => {
  ({ fixture, guard } = await createGateFixture());
});

async function openScanner(cameraPermission = 'granted') {
  const app = await renderSyncedApp(guard);
  app.phone.controls.permissions.states.camera = cameraPermission;
  await pressButton(app, 'Scan');
  return { app, ...app.phone.controls };
}

async function openExitScanner() {
  const app = await renderSyncedApp(guard);
  await openTab(app, 'Inside');
  await pressButton(app, 'Scan to exit');
  return app;
}

describe('camera', () => {
  test('admits a single-use code once, across repeated frames and a later scan', async () => {
    const { qrText } = await fixture.addPass();
    const { app, clock, scanner } = await openScanner();
    await waitUntil(() => scanner.isActive());

    act(() => Array.from({ length: 20 }, () => scanner.emitCode(qrText)));
    await expectBanner(app, 'green', 'Valid pass');
    expect(app.phone.network.getRequests('validatePass')).toHaveLength(1);
    expect(scanner.isActive()).toBe(false);

    await pressButton(app, 'Admit');
    clock.advanceClocks(10_000);
    await scanFromDashboard(app, qrText);
    await expectBanner(app, 'red', 'Already used');
    expect(app.getByText(/^Admitted \w+ at \d\d:\d\d$/)).toBeOnTheScreen();
  });

  test('resumes with one press after a pause by the background or the 2 min timeout', async () => {
    const { app, appState, clock, scanner } = await openScanner();
    await waitUntil(() => scanner.isActive());

    act(() => appState.setVisibility('background'));
    expect(scanner.isActive()).toBe(false);
    act(() => appState.setVisibility('foreground'));
    await pressButton(app, 'Resume camera');
    expect(scanner.isActive()).toBe(true);

    clock.advanceClocks(2 * MINUTE_MS);
    await waitUntil(() => !scanner.isActive());
    await pressButton(app, 'Resume camera');
    expect(scanner.isActive()).toBe(true);
  });

  test('enables the torch after the guard grants the permission', async () => {
    const { app, scanner } = await openScanner('requestable');

    await pressButton(app, 'Allow camera');
    await pressButton(app, 'Torch');

    expect(scanner.isTorchOn()).toBe(true);
  });

  test('starts on return from the settings that granted its permission', async () => {
    const { app, appState, links, permissions, scanner } = await openScanner('denied');

    await pressButton(app, 'Open Settings');
    expect(links.settingsOpenCount).toBe(1);
    act(() => appState.setVisibility('background'));
    permissions.states.camera = 'granted';
    act(() => appState.setVisibility('foreground'));

    await waitUntil(() => expect(scanner.isActive()).toBe(true));
  });

  test('accepts typed QR text after a camera error', async () => {
    const { qrText } = await fixture.addPass();
    const { app, scanner } = await openScanner();
    await waitUntil(() => scanner.isActive());

    act(() => scanner.emitError());
    expect(app.getByText("The camera didn't start")).toBeOnTheScreen();
    await typeText(app, 'Code', ` ${qrText}\n`);
    await pressButton(app, 'Check code');

    await expectBanner(app, 'green', 'Valid pass');
  });

  test('does not deny a code twice while it is still in view after Scan next', async () => {
    const { app, clock } = await openScanner();
    await scanCode(app, 'https://example.test/menu');
    await expectBanner(app, 'red', 'Invalid code');

    await pressButton(app, 'Scan next');
    // Keeps the repeat delay from elapsing on a slow machine.
    clock.advanceMonotonic(-MINUTE_MS);
    await scanCode(app, 'https://example.test/menu');

    expect(app.queryByText('Invalid code')).toBeNull();
  });
});

describe('scan to exit', () => {
  test('opens the visit of a revoked pass without validating it', async () => {
    const issuedPass = await fixture.addPass({ type: 'permanent' });
    await fixture.addVisit(guard, { issuedPass });
    await fixture.revokePass(issuedPass.pass.id);
    const app = await openExitScanner();

    await scanCode(app, issuedPass.qrText);

    expect(await app.findByRole('button', { name: 'Confirm exit' })).toBeOnTheScreen();
    expect(app.phone.network.getRequests('validatePass')).toEqual([]);
  });

  test("removes the previous code's problem when it opens a visit", async () => {
    const issuedPass = await fixture.addPass();
    await fixture.addVisit(guard, { issuedPass });
    const app = await openExitScanner();
    await scanCode(app, 'not a pass');
    await app.findByText('No visit to close');

    await scanCode(app, issuedPass.qrText);

    await app.findByRole('button', { name: 'Confirm exit' });
    expect(app.queryByText('No visit to close')).toBeNull();
  });

  test('reports a short code without an open visit, and logs no denial', async () => {
    const { shortCode } = await fixture.addExpiredPass();
    const app = await openExitScanner();

    await submitTypedCode(app, shortCode);

    expect(await app.findByText('Nobody is inside on this pass.')).toBeOnTheScreen();
    expect(app.getByDisplayValue(shortCode)).toBeOnTheScreen();
    expect(
      app.phone.network.getRequests('commit').filter(({ body }) => body.includes('denied')),
    ).toEqual([]);
  });
});

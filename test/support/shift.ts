import { act, fireEvent } from '@testing-library/react-native';

import type { RenderedApp } from './phone';

import { createSiteFixture } from './createSiteFixture';
import {
  createPhone,
  pressButton,
  renderApp,
  scanCode,
  signInAs,
  waitForOutboxEmpty,
} from './phone';

/** Signs a guard in at a site with one permanent pass, and waits for the first download. */
export async function startShift() {
  const fixture = await createSiteFixture();
  const [guard, issuedPass, phone] = await Promise.all([
    fixture.addStaff('guard', 'Ana Rivera'),
    fixture.addPass({ type: 'permanent' }),
    createPhone(),
  ]);
  const app = await renderApp(phone);
  await signInAs(app, guard);
  await waitForOutboxEmpty(app);
  return { app, fixture, guard, issuedPass, phone };
}

export function findDashboard(app: RenderedApp) {
  return app.findByRole('button', { name: 'Scan' });
}

export function queryDashboard(app: RenderedApp) {
  return app.queryByRole('button', { name: 'Scan' });
}

/** Scans and admits from the Dashboard, and waits for the return to it. */
export async function admitPass(app: RenderedApp, qrText: string) {
  await pressButton(app, 'Scan');
  await scanCode(app, qrText);
  await pressButton(app, 'Admit');
  await findDashboard(app);
}

/** A negative `durationMs` sets the phone's clock back while the app is in the background. */
export function runInBackground({ phone }: RenderedApp, durationMs: number) {
  const { appState, clock } = phone.controls;
  act(() => appState.setVisibility('background'));
  clock.advanceWallClock(durationMs);
  act(() => appState.setVisibility('foreground'));
}

export async function openSettings(app: RenderedApp) {
  await pressByRole(app, 'tab', 'Settings');
}

export async function openHandover(app: RenderedApp) {
  await openSettings(app);
  await pressButton(app, 'Sign out');
  await app.findByText('End of shift');
}

export async function pressByRole(app: RenderedApp, role: string, name: RegExp | string) {
  fireEvent.press(await app.findByRole(role, { name }));
}

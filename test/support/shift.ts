import { act } from '@testing-library/react-native';

import type { RenderedApp } from './phone';

import { createSiteFixture } from './createSiteFixture';
import { createPhone, pressButton } from './phone';
import { openTab, renderSyncedApp } from './phone/visitActions';

/** Signs a guard in at a site with one permanent pass, and waits for the first download. */
export async function startShift() {
  const fixture = await createSiteFixture();
  const [guard, issuedPass, phone] = await Promise.all([
    fixture.addStaff('guard', 'Ana Rivera'),
    fixture.addPass({ type: 'permanent' }),
    createPhone(),
  ]);
  const app = await renderSyncedApp(guard, phone);
  return { app, fixture, guard, issuedPass, phone };
}

export function queryDashboard(app: RenderedApp) {
  return app.queryByRole('button', { name: 'Scan' });
}

/** A negative `durationMs` sets the phone's clock back while the app is in the background. */
export function runInBackground({ phone }: RenderedApp, durationMs: number) {
  const { appState, clock } = phone.controls;
  act(() => appState.setVisibility('background'));
  clock.advanceWallClock(durationMs);
  act(() => appState.setVisibility('foreground'));
}

export async function openSettings(app: RenderedApp) {
  await openTab(app, 'Settings');
}

export async function openHandover(app: RenderedApp) {
  await openSettings(app);
  await pressButton(app, 'Sign out');
  await app.findByText('End of shift');
}

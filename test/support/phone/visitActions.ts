import type { Login } from '../../../dev/logins';
import type { Phone } from './createPhone';
import type { RenderedApp } from './renderApp';

import {
  findDashboard,
  pressButton,
  pressByRole,
  scanCode,
  signInAs,
  waitForOutboxEmpty,
} from './actions';
import { createPhone } from './createPhone';
import { renderApp } from './renderApp';

/** Signs in, by default on a new phone, and waits until the site has been downloaded. */
export async function renderSyncedApp(login: Pick<Login, 'email' | 'password'>, phone?: Phone) {
  const app = await renderApp(phone ?? (await createPhone()));
  await signInAs(app, login);
  await waitForOutboxEmpty(app);
  return app;
}

export async function openTab(app: RenderedApp, name: string) {
  await pressByRole(app, 'tab', name);
}

/** Starts and ends on the Dashboard. */
export async function admitPassHolder(app: RenderedApp, qrText: string) {
  await pressButton(app, 'Scan');
  await scanCode(app, qrText);
  await pressButton(app, 'Admit');
  await findDashboard(app);
}

/** Starts on the Dashboard. */
export async function openExitScreen(app: RenderedApp, visitorName: string) {
  await pressButton(app, 'Log Exit');
  await pressButton(app, new RegExp(`^${visitorName}, Unit`));
  await app.findByRole('button', { name: 'Confirm exit' });
}

/** Starts and ends on the Dashboard. */
export async function logExit(app: RenderedApp, visitorName: string) {
  await openExitScreen(app, visitorName);
  await pressButton(app, 'Confirm exit');
  await findDashboard(app);
}

import { act, fireEvent } from '@testing-library/react-native';

import type { Login } from '../../../dev/logins';
import type { RenderedApp } from './renderApp';

import { waitUntil } from '../waitUntil';

/** Waits for an enabled button named `name`, and presses it. */
export async function pressButton(app: RenderedApp, name: RegExp | string) {
  fireEvent.press(await app.findByRole('button', { disabled: false, name }));
}

export async function pressByRole(app: RenderedApp, role: string, name: RegExp | string) {
  fireEvent.press(await app.findByRole(role, { name }));
}

export function selectRadio(app: RenderedApp, name: string) {
  return pressByRole(app, 'radio', name);
}

export function findDashboard(app: RenderedApp) {
  return app.findByRole('button', { name: 'Scan' });
}

/** Waits for the field labelled `label`, and replaces its text. */
export async function typeText(app: RenderedApp, label: RegExp | string, text: string) {
  fireEvent.changeText(await app.findByLabelText(label), text);
}

/** Submits the sign-in form and does not wait for the outcome. */
export async function signInAs(app: RenderedApp, login: Pick<Login, 'email' | 'password'>) {
  await typeText(app, 'Email', login.email);
  await typeText(app, 'Password', login.password);
  await pressButton(app, 'Sign in');
}

/** Waits for an active scanner, and shows it one frame with a QR code. */
export async function scanCode(app: RenderedApp, text: string) {
  const { scanner } = app.phone.controls;
  await waitUntil(() => scanner.isActive());
  act(() => scanner.emitCode(text));
}

/** Requires a screen with the sync badge. */
export async function waitForOutboxEmpty(app: RenderedApp) {
  await app.findAllByText('Synced');
}

import { fireEvent } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';

import type { PanicAlert } from '@domain';

import { MINUTE_MS } from '@domain';

import type { TestUser } from '../accounts';
import type { SiteFixture } from '../createSiteFixture';
import type { RenderedApp } from './renderApp';

import { pressButton } from './actions';

/** Holds the panic control until the countdown appears. */
export async function holdPanic(app: RenderedApp) {
  fireEvent(await app.findByRole('button', { name: 'Panic' }), 'pressIn');
  await app.findByText('Sending panic alert');
}

/** Raises a panic alert and skips its countdown. */
export async function sendPanicNow(app: RenderedApp) {
  await holdPanic(app);
  await pressButton(app, 'Send now');
}

/** Stores an unanswered alert whose re-send is overdue, so that no trigger waits for it. */
export async function addPanicAlert(fixture: SiteFixture, guard: TestUser) {
  const createdAt = Date.now() - 5 * MINUTE_MS;
  const alert: PanicAlert = {
    createdAt,
    guardId: guard.id,
    guardName: guard.displayName,
    id: randomUUID(),
    receivedAt: createdAt,
    siteId: fixture.site.id,
    state: 'sent',
  };
  await fixture.saveRecord('panicAlerts', alert);
  return alert;
}

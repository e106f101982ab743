import type { SiteFixture } from '../createSiteFixture';
import type { RenderedApp } from './renderApp';

import { waitUntil } from '../waitUntil';
import { pressButton, selectRadio, typeText } from './actions';

/** Starts on the Dashboard. */
export async function fillManualEntry(app: RenderedApp, visitorName: string, unitLabel = 'A-101') {
  await pressButton(app, 'Manual Entry');
  await typeText(app, 'Visitor name', visitorName);
  await pressButton(app, /^Host unit/);
  await pressButton(app, new RegExp(`^${unitLabel}`));
}

/** Starts on the Dashboard, and ends on "Awaiting host". */
export async function askHostFor(app: RenderedApp, visitorName: string) {
  await fillManualEntry(app, visitorName);
  await pressButton(app, 'Ask host');
  await app.findByRole('heading', { name: 'Awaiting host' });
}

export async function overrideWithPreset(app: RenderedApp, preset = 'Delivery') {
  await pressButton(app, 'Override with note');
  await selectRadio(app, preset);
  await pressButton(app, 'Admit');
}

/** Answers the only request of the site as the resident of A-101. */
export async function answerRequest(fixture: SiteFixture, decision: 'approved' | 'declined') {
  const [request] = await waitUntil(() => fixture.getRecords('approvalRequests'));
  await fixture.callAs(fixture.resident, 'respondToApproval', { decision, requestId: request.id });
}

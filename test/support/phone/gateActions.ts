import type { Site } from '@domain';

import type { RenderedApp } from './renderApp';

import { createSiteFixture } from '../createSiteFixture';
import { waitUntil } from '../waitUntil';
import { pressButton, scanCode, typeText } from './actions';

const BANNER_STATUSES = { amber: 'warning', green: 'success', neutral: 'checking', red: 'danger' };

export async function createGateFixture(options: Partial<Site> = {}) {
  const fixture = await createSiteFixture(options);
  return { fixture, guard: await fixture.addStaff() };
}

/** Starts on the Dashboard. */
export async function scanFromDashboard(app: RenderedApp, text: string) {
  await pressButton(app, 'Scan');
  await scanCode(app, text);
}

/** Starts on the Scanner. */
export async function submitTypedCode(app: RenderedApp, text: string) {
  await pressButton(app, 'Type code');
  await typeText(app, 'Code', text);
  await pressButton(app, 'Check code');
}

/** Waits for the banner of that colour and title. */
export async function expectBanner(
  app: RenderedApp,
  color: keyof typeof BANNER_STATUSES,
  title: string,
) {
  await waitUntil(() =>
    expect(app.getByTestId(`result-banner-${BANNER_STATUSES[color]}`)).toHaveTextContent(title, {
      exact: false,
    }),
  );
}

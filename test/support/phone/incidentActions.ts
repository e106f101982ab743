import { randomUUID } from 'node:crypto';

import type { Incident } from '@domain';

import type { TestUser } from '../accounts';
import type { SiteFixture } from '../createSiteFixture';
import type { RenderedApp } from './renderApp';

import { pressButton, selectRadio, typeText } from './actions';
import { openTab } from './visitActions';

export async function addIncident(
  fixture: SiteFixture,
  reporter: TestUser,
  fields: Partial<Incident> = {},
) {
  const createdAt = Date.now();
  const incident: Incident = {
    category: 'intrusion',
    createdAt,
    description: 'Two panels are cut at ground level.',
    id: randomUUID(),
    photoKeys: [],
    reportedBy: reporter.id,
    reportedByName: reporter.displayName,
    severity: 'medium',
    siteId: fixture.site.id,
    status: 'open',
    statusHistory: [],
    title: 'Cut fence',
    updatedAt: createdAt,
    ...fields,
  };
  await fixture.saveRecord('incidents', incident);
  return incident;
}

/** Starts on the Dashboard, opens the form and fills in its required fields. */
export async function fillIncidentForm(
  app: RenderedApp,
  { severity = 'Medium', title = 'Cut fence' } = {},
) {
  await pressButton(app, 'Incident');
  await typeText(app, 'Title', title);
  await selectRadio(app, 'Intrusion');
  await selectRadio(app, severity);
}

/** Requires a form without photos. */
export async function addIncidentPhotos(app: RenderedApp, photoCount: number) {
  for (let photoNumber = 1; photoNumber <= photoCount; photoNumber += 1) {
    await pressButton(app, 'Add a photo');
    await app.findByRole('button', { name: `Remove photo ${photoNumber}` });
  }
}

/** Saves the form, and waits until it has closed. */
export async function saveIncident(app: RenderedApp) {
  await pressButton(app, 'Save incident');
  await app.findByRole('tab', { name: 'Incidents' });
}

/** Starts on any tab. */
export async function openIncident(app: RenderedApp, title = 'Cut fence') {
  await openTab(app, 'Incidents');
  await pressButton(app, new RegExp(`^${title},`));
  await app.findByRole('heading', { name: title });
}

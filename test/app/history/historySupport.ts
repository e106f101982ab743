import { randomUUID } from 'node:crypto';

import type { AccessEvent } from '@domain';

import { MINUTE_MS } from '@domain';

import type { SiteFixture } from '../../support';
import type { RenderedApp } from '../../support/phone';

import { getReference } from '../../../functions/src/records';
import { getAdminServices } from '../../support';
import { pressButton, selectRadio, typeText } from '../../support/phone';
import { openTab, renderSyncedApp } from '../../support/phone/visitActions';

/** Stores one event for each element, a minute apart, with the first as the newest. */
export async function addEvents(
  { site }: SiteFixture,
  events: Partial<AccessEvent>[],
  newestAt = Date.now(),
) {
  const { firestore } = getAdminServices();
  const batch = firestore.batch();
  events.forEach((fields, index) => {
    const id = randomUUID();
    batch.set(getReference(firestore, 'accessEvents', id), {
      at: newestAt - index * MINUTE_MS,
      guardId: 'guard-1',
      guardName: 'Luis Ortega',
      id,
      movement: 'entry',
      siteId: site.id,
      unitLabel: 'A-101',
      visitorName: `Visitor ${index}`,
      ...fields,
    });
  });
  await batch.commit();
}

export async function signInAsGuard(fixture: SiteFixture) {
  return renderSyncedApp(await fixture.addStaff());
}

export async function openHistory(fixture: SiteFixture) {
  const app = await signInAsGuard(fixture);
  await openTab(app, 'History');
  return app;
}

export function searchHistory(app: RenderedApp, text: string) {
  return typeText(app, 'Name, plate or unit', text);
}

export async function selectFilter(app: RenderedApp, chipName: string, optionName: string) {
  await pressButton(app, chipName);
  await selectRadio(app, optionName);
}

/** Waits until the server has answered the current query in full. */
export function waitForEndOfList(app: RenderedApp) {
  return app.findByText('No earlier events');
}

/** The visitor names of the rendered rows, sorted, because FlashList recycles rows out of order. */
export function getListedNames(app: RenderedApp) {
  return app
    .queryAllByLabelText(/^.+, (Entry|Exit|Denied), /)
    .map(({ props }) => props.accessibilityLabel.split(',')[0])
    .sort();
}

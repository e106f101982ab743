import { fireEvent } from '@testing-library/react-native';

import { HOUR_MS } from '@domain';

import { createSiteFixture } from '../support';
import { openTab, renderSyncedApp } from '../support/phone/visitActions';

test('Inside marks and filters the visits past validTo or 12 hours, and closes none', async () => {
  const fixture = await createSiteFixture();
  const guard = await fixture.addStaff();
  const nowMs = Date.now();
  const endedPass = await fixture.addPass({
    type: 'temporary',
    validFrom: nowMs - 3 * HOUR_MS,
    validTo: nowMs - HOUR_MS,
    visitorName: 'Hana Kim',
  });
  await Promise.all([
    fixture.addVisit(guard, { entryAt: nowMs - 2 * HOUR_MS, issuedPass: endedPass }),
    fixture.addVisit(guard, { entryAt: nowMs - 13 * HOUR_MS, visitorName: 'Rui Costa' }),
    fixture.addVisit(guard, { entryAt: nowMs - 11 * HOUR_MS, visitorName: 'Lena Weiss' }),
  ]);
  const app = await renderSyncedApp(guard);

  await openTab(app, 'Inside');

  expect(await app.findByRole('button', { name: /^Hana Kim.*Overstay$/ })).toBeOnTheScreen();
  expect(app.getByRole('button', { name: /^Rui Costa.*Overstay$/ })).toBeOnTheScreen();
  expect(app.getByRole('button', { name: /^Lena Weiss.*11 h \d\d min$/ })).toBeOnTheScreen();

  fireEvent.press(app.getByRole('radio', { name: 'Overstay (2)' }));

  expect(app.queryByText('Lena Weiss')).toBeNull();
  expect(app.getByText('Hana Kim')).toBeOnTheScreen();
  expect(app.getByText('Rui Costa')).toBeOnTheScreen();
  const visits = await fixture.getRecords('visits');
  expect(visits.map(({ state }) => state)).toEqual(['inside', 'inside', 'inside']);
});

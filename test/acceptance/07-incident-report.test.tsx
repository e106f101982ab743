import { createSiteFixture } from '../support';
import { typeText, waitForOutboxEmpty } from '../support/phone';
import {
  addIncidentPhotos,
  fillIncidentForm,
  saveIncident,
} from '../support/phone/incidentActions';
import { renderSyncedApp } from '../support/phone/visitActions';

test('with location denied, an incident with 2 photos is saved as open with its location text', async () => {
  const fixture = await createSiteFixture();
  const guard = await fixture.addStaff();
  const app = await renderSyncedApp(guard);
  app.phone.controls.permissions.states.location = 'denied';

  await fillIncidentForm(app, { title: 'Cut fence' });
  expect(await app.findByText('Location access is off')).toBeOnTheScreen();
  await typeText(app, 'Description', 'Two panels are cut.');
  await addIncidentPhotos(app, 2);
  await typeText(app, 'Location', 'North fence');
  await saveIncident(app);
  await waitForOutboxEmpty(app);

  const incidents = await fixture.getRecords('incidents');
  expect(incidents).toMatchObject([
    {
      category: 'intrusion',
      description: 'Two panels are cut.',
      locationText: 'North fence',
      photoKeys: [expect.any(String), expect.any(String)],
      reportedBy: guard.id,
      severity: 'medium',
      status: 'open',
      title: 'Cut fence',
    },
  ]);
  expect(incidents[0]).not.toHaveProperty('lat');
});

import { act } from '@testing-library/react-native';

import { createSiteFixture, waitUntil } from '../../support';
import { pressButton, selectRadio, typeText } from '../../support/phone';
import {
  addIncident,
  fillIncidentForm,
  openIncident,
  saveIncident,
} from '../../support/phone/incidentActions';
import { openTab, renderSyncedApp } from '../../support/phone/visitActions';

let fixture;
let supervisor;

beforeEach(async () => {
  fixture = await createSiteFixture();
  supervisor = await fixture.addStaff('supervisor');
});

async function renderIncidentDetail(fields = {}) {
  const incident = await addIncident(fixture, supervisor, fields);
  const app = await renderSyncedApp(supervisor);
  await openIncident(app);
  return { app, incident };
}

test('the status filter lists only incidents of that status', async () => {
  await addIncident(fixture, supervisor, { status: 'open', title: 'Cut fence' });
  await addIncident(fixture, supervisor, { status: 'closed', title: 'Broken lamp' });
  const app = await renderSyncedApp(supervisor);
  await openTab(app, 'Incidents');
  await app.findByText('Cut fence');

  await selectRadio(app, 'Closed');

  expect(await app.findByText('Broken lamp')).toBeOnTheScreen();
  expect(app.queryByText('Cut fence')).toBeNull();
});

test('a resolved incident closes after a confirmation and has no further control', async () => {
  const { app, incident } = await renderIncidentDetail({
    resolutionNote: 'Fence repaired.',
    status: 'resolved',
  });

  await pressButton(app, 'Close incident');
  await pressButton(app, 'Yes, close it');

  await app.findByText('Incident closed');
  expect(await app.findByRole('heading', { name: 'Cut fence' })).toBeOnTheScreen();
  expect(app.queryByRole('button', { name: 'Close incident' })).toBeNull();
  expect(await fixture.getRecord('incidents', incident.id)).toMatchObject({ status: 'closed' });
});

test('a change that another user made first is refused, and the current status is shown', async () => {
  const admin = await fixture.addStaff('admin', 'Nora Vidal');
  const { app, incident } = await renderIncidentDetail({ status: 'in_progress' });
  const { network } = app.phone;
  const releaseRequest = network.addRule({
    action: { kind: 'hold' },
    target: 'updateIncidentStatus',
  });
  await typeText(app, 'Resolution note', 'Taped over.');
  await pressButton(app, 'Resolve');
  await waitUntil(() => network.getRequests('updateIncidentStatus'));

  await fixture.callAs(admin, 'updateIncidentStatus', {
    incidentId: incident.id,
    resolutionNote: 'Panels replaced.',
    status: 'resolved',
  });
  releaseRequest();

  expect(await app.findByText(/not applied. The status is now “Resolved”/)).toBeOnTheScreen();
  expect(app.getByText(/^Nora Vidal ·/)).toBeOnTheScreen();
  expect(app.getByText('Panels replaced.')).toBeOnTheScreen();
});

test('a failed request is shown and keeps the resolution note', async () => {
  const { app } = await renderIncidentDetail({ status: 'in_progress' });
  app.phone.network.addRule({
    action: { kind: 'status', status: 503 },
    target: 'updateIncidentStatus',
  });

  await typeText(app, 'Resolution note', 'Fence repaired.');
  await pressButton(app, 'Resolve');

  expect(await app.findByText("Couldn't confirm the change")).toBeOnTheScreen();
  expect(app.getByLabelText('Resolution note')).toHaveDisplayValue('Fence repaired.');
});

test('offline, the status control is disabled with its reason', async () => {
  const { app } = await renderIncidentDetail();

  act(() => app.phone.goOffline());

  expect(await app.findByText(/Changing the status needs a connection/)).toBeOnTheScreen();
  expect(app.getByRole('button', { name: 'Mark in progress' })).toBeDisabled();
});

test('the status control of a pending incident is disabled with its reason', async () => {
  const app = await renderSyncedApp(supervisor);
  app.phone.network.addRule({ action: { kind: 'hold' }, target: 'commit' });
  await fillIncidentForm(app);
  await saveIncident(app);

  await openIncident(app);

  expect(app.getByText(/once this incident has synced/)).toBeOnTheScreen();
  expect(app.getByRole('button', { name: 'Mark in progress' })).toBeDisabled();
});

test('a push for an unknown incident opens "Incident not found"', async () => {
  const app = await renderSyncedApp(supervisor);
  const payload = { incidentId: 'unknown', kind: 'high_severity_incident', title: 'Fire' } as const;

  act(() => app.phone.pushGateway.emitMessage({ payload, wasOpened: true }));

  expect(await app.findByText('Incident not found')).toBeOnTheScreen();
});

import { act, fireEvent } from '@testing-library/react-native';

import { openPersistedStore } from '@/store';

import { SAMPLE_JPEG_BASE64 } from '../../../dev/fakes/sampleJpeg';
import { createSiteFixture, waitUntil } from '../../support';
import { pressButton, restartApp, typeText, waitForOutboxEmpty } from '../../support/phone';
import {
  addIncidentPhotos,
  fillIncidentForm,
  saveIncident,
} from '../../support/phone/incidentActions';
import { openTab, renderSyncedApp } from '../../support/phone/visitActions';

let app;
let controls;
let fixture;
let guard;

beforeEach(async () => {
  fixture = await createSiteFixture();
  guard = await fixture.addStaff();
  app = await renderSyncedApp(guard);
  controls = app.phone.controls;
});

async function getSyncedIncidents() {
  await waitForOutboxEmpty(app);
  return fixture.getRecords('incidents');
}

async function downloadPhotoBase64(photoKey) {
  const { url } = await fixture.callAs(guard, 'createPhotoDownloadUrl', { photoKey });
  const response = await fetch(url);
  return Buffer.from(await response.arrayBuffer()).toString('base64');
}

async function readStoredDraft() {
  const { persistence, store } = await openPersistedStore(app.phone.device);
  persistence.stopWriting();
  return store.getState().drafts.incident;
}

describe('location', () => {
  test('requests the permission and stores the GPS position', async () => {
    controls.permissions.states.location = 'requestable';
    controls.location.result = { lat: 19.432_61, lng: -99.133_21 };

    await fillIncidentForm(app);
    await app.findByText('19.43261, -99.13321');
    await saveIncident(app);

    expect(await getSyncedIncidents()).toMatchObject([{ lat: 19.432_61, lng: -99.133_21 }]);
  });

  test('saves without coordinates while the GPS call has not returned', async () => {
    controls.location.result = 'hang';

    await fillIncidentForm(app);
    await saveIncident(app);

    const [incident] = await getSyncedIncidents();
    expect(incident).not.toHaveProperty('lat');
  });

  test('reads the position on return from the settings with the permission granted', async () => {
    controls.permissions.states.location = 'denied';
    await pressButton(app, 'Incident');
    await pressButton(app, 'Open Settings');

    act(() => controls.appState.setVisibility('background'));
    controls.permissions.states.location = 'granted';
    act(() => controls.appState.setVisibility('foreground'));

    expect(await app.findByText('GPS position added')).toBeOnTheScreen();
  });
});

describe('saving', () => {
  test('an offline report is pending, then syncs with its photos', async () => {
    act(() => app.phone.goOffline());
    await fillIncidentForm(app);
    await addIncidentPhotos(app, 2);
    await saveIncident(app);
    await openTab(app, 'Incidents');
    await app.findByRole('button', { name: /^Cut fence,.*Pending$/ });

    act(() => app.phone.goOnline());
    await openTab(app, 'Dashboard');

    const [{ photoKeys }] = await getSyncedIncidents();
    expect(await Promise.all(photoKeys.map(downloadPhotoBase64))).toEqual([
      SAMPLE_JPEG_BASE64,
      SAMPLE_JPEG_BASE64,
    ]);
  });

  test('three presses during a slow write report one incident', async () => {
    await fillIncidentForm(app);
    const releaseWrite = controls.storage.addFault({ kind: 'hold', operation: 'write' });

    const saveButton = app.getByRole('button', { name: 'Save incident' });
    for (let pressCount = 0; pressCount < 3; pressCount += 1) {
      await act(async () => fireEvent.press(saveButton));
    }
    releaseWrite();

    expect(await getSyncedIncidents()).toHaveLength(1);
  });

  test('a storage failure is shown, and the kept input saves on the next press', async () => {
    await fillIncidentForm(app);
    const removeFault = controls.storage.addFault({ kind: 'full', operation: 'write' });
    await pressButton(app, 'Save incident');
    await app.findByText("Couldn't save the incident");

    removeFault();
    await saveIncident(app);

    expect(await getSyncedIncidents()).toMatchObject([{ title: 'Cut fence' }]);
  });

  test('a high-severity incident counts as an active alert and is pushed to the supervisor', async () => {
    const supervisor = await fixture.addStaff('supervisor');

    await fillIncidentForm(app, { severity: 'High' });
    await saveIncident(app);

    expect(await app.findByRole('button', { name: 'Active alerts: 1' })).toBeOnTheScreen();
    expect(await waitUntil(() => fixture.getPushesTo(supervisor))).toMatchObject([
      { payload: { kind: 'high_severity_incident', title: 'Cut fence' } },
    ]);
  });
});

describe('draft', () => {
  test('keeps the text, photo and original position across process death', async () => {
    controls.location.result = { lat: 10, lng: 20 };
    await fillIncidentForm(app, { severity: 'Low' });
    await typeText(app, 'Description', 'Two panels are cut.');
    await addIncidentPhotos(app, 1);
    await waitUntil(async () => expect((await readStoredDraft()).photoKeys).toHaveLength(1));

    controls.location.result = { lat: 30, lng: 40 };
    app = await restartApp(app);
    await openTab(app, 'Incidents');
    await pressButton(app, /Continue draft/);
    await saveIncident(app);
    await openTab(app, 'Dashboard');

    const [incident] = await getSyncedIncidents();
    expect(incident).toMatchObject({
      category: 'intrusion',
      description: 'Two panels are cut.',
      lat: 10,
      severity: 'low',
      title: 'Cut fence',
    });
    expect(await downloadPhotoBase64(incident.photoKeys[0])).toBe(SAMPLE_JPEG_BASE64);
  });

  test('is removed after the incident is saved', async () => {
    await fillIncidentForm(app);
    await saveIncident(app);

    await pressButton(app, 'Incident');

    expect(await app.findByLabelText('Title')).toHaveDisplayValue('');
  });

  test('discarding deletes its text and photo', async () => {
    await fillIncidentForm(app);
    await addIncidentPhotos(app, 1);

    await pressButton(app, 'Discard draft');
    await pressButton(app, 'Discard');

    await pressButton(app, 'Incident');
    expect(await app.findByLabelText('Title')).toHaveDisplayValue('');
    expect(await app.phone.device.files.getAllKeys()).toEqual([]);
  });
});

import { randomUUID } from 'node:crypto';
import { Image } from 'react-native';

import { formatPhotoKey } from '@domain';

import { SAMPLE_JPEG_BASE64 } from '../../../dev/fakes/sampleJpeg';
import { createSiteFixture, waitUntil } from '../../support';
import { pressButton, restartApp, scanCode, waitForOutboxEmpty } from '../../support/phone';
import { openTab } from '../../support/phone/visitActions';
import { addEvents, openHistory, signInAsGuard } from '../history/historySupport';

const SAMPLE_JPEG_URI = `data:image/jpeg;base64,${SAMPLE_JPEG_BASE64}`;

let fixture;

beforeEach(async () => {
  fixture = await createSiteFixture();
});

async function openPassResult() {
  const { qrText } = await fixture.addPass();
  const app = await signInAsGuard(fixture);
  await pressButton(app, 'Scan');
  await scanCode(app, qrText);
  await app.findByText('Valid pass');
  return app;
}

async function takePhoto(app) {
  await pressButton(app, 'Add a photo');
  await app.findByRole('button', { name: 'View photo' });
}

async function admitWithPhoto(app) {
  await takePhoto(app);
  await pressButton(app, 'Admit');
}

function getFileNames({ phone }) {
  return phone.device.files.getAllKeys();
}

async function openLatestEvent(app) {
  await openTab(app, 'History');
  await pressButton(app, /^Laura Mendez, Entry/);
}

async function findThumbnailUri(app) {
  const thumbnail = await app.findByRole('button', { name: 'View photo' });
  return thumbnail.findByType(Image).props.source.uri;
}

describe('taking a photo', () => {
  test('stores the photo only as ciphertext', async () => {
    const app = await openPassResult();

    await takePhoto(app);

    const [fileName] = await getFileNames(app);
    const content = await app.phone.device.files.getItem(fileName);
    const jpegSample = SAMPLE_JPEG_BASE64.slice(0, 32);
    expect(content).not.toContain(jpegSample);
    expect(Buffer.from(content, 'base64').toString('latin1')).not.toContain(jpegSample);
  });

  test('replaces the stored photo on a retake', async () => {
    const app = await openPassResult();
    await takePhoto(app);
    const [firstFileName] = await getFileNames(app);

    await pressButton(app, 'Retake');

    await waitUntil(async () => expect(await getFileNames(app)).not.toContain(firstFileName));
    expect(await getFileNames(app)).toHaveLength(1);
  });

  test('keeps the first photo and shows an error when a retake fails', async () => {
    const app = await openPassResult();
    await takePhoto(app);
    app.phone.controls.camera.nextCaptures.push({ outcome: 'failed' });

    await pressButton(app, 'Retake');

    expect(await app.findByText("Couldn't take the photo")).toBeTruthy();
    expect(await getFileNames(app)).toHaveLength(1);
  });

  test('deletes a removed photo', async () => {
    const app = await openPassResult();
    await takePhoto(app);

    await pressButton(app, 'Remove photo');

    await app.findByRole('button', { name: 'Add a photo' });
    await waitUntil(async () => expect(await getFileNames(app)).toEqual([]));
  });

  test('links to the settings when the camera permission is denied', async () => {
    const app = await openPassResult();
    app.phone.controls.permissions.states.camera = 'denied';

    await pressButton(app, 'Add a photo');
    await pressButton(app, 'Open Settings');

    expect(app.phone.controls.links.settingsOpenCount).toBe(1);
  });

  test('removes the camera notice when the user returns with the permission', async () => {
    const app = await openPassResult();
    const { appState, permissions } = app.phone.controls;
    permissions.states.camera = 'denied';
    await pressButton(app, 'Add a photo');
    await pressButton(app, 'Open Settings');

    appState.setVisibility('background');
    permissions.states.camera = 'granted';
    appState.setVisibility('foreground');

    await waitUntil(() => expect(app.queryByText('Camera access is off')).toBeNull());
  });

  test('reports a photo that could not be stored', async () => {
    const app = await openPassResult();
    app.phone.controls.files.addFault({ kind: 'full', operation: 'write' });

    await pressButton(app, 'Add a photo');

    expect(await app.findByText("Couldn't save the photo")).toBeTruthy();
  });
});

describe('uploading a photo', () => {
  test('stores the entry while the upload is stalled', async () => {
    const app = await openPassResult();
    app.phone.network.addRule({ action: { kind: 'hold' }, target: 'photoUpload' });

    await admitWithPhoto(app);

    await app.findByRole('button', { name: 'Visitors inside: 1' });
    const [visit] = await waitUntil(() => fixture.getRecords('visits'));
    expect(visit.photoKey).toContain((await getFileNames(app))[0]);
  });

  test('deletes the local copy after the upload', async () => {
    const app = await openPassResult();

    await admitWithPhoto(app);

    await waitUntil(async () => expect(await getFileNames(app)).toEqual([]));
    expect(app.phone.network.getRequests('photoUpload')).toMatchObject([{ serverStatus: 200 }]);
  });

  test('completes an upload that a restart interrupted', async () => {
    const app = await openPassResult();
    const { network } = app.phone;
    network.addRule({ action: { kind: 'hold' }, target: 'photoUpload', times: 1 });
    await admitWithPhoto(app);
    await waitUntil(() => network.getRequests('photoUpload'));

    const restartedApp = await restartApp(app);
    await waitForOutboxEmpty(restartedApp);

    const [{ photoKey }] = await fixture.getRecords('visits');
    const otherGuard = await fixture.addStaff();
    const { url } = await fixture.callAs(otherGuard, 'createPhotoDownloadUrl', { photoKey });
    const storedJpeg = Buffer.from(await (await fetch(url)).arrayBuffer());
    expect(storedJpeg.toString('base64')).toBe(SAMPLE_JPEG_BASE64);
  });
});

describe('the photo in an event detail', () => {
  async function admitAndUploadPhoto() {
    const app = await openPassResult();
    await admitWithPhoto(app);
    await waitUntil(async () => expect(await getFileNames(app)).toEqual([]));
    return app;
  }

  test('is the local copy while offline', async () => {
    const app = await openPassResult();
    app.phone.goOffline();
    await admitWithPhoto(app);

    await openLatestEvent(app);

    expect(await findThumbnailUri(app)).toBe(SAMPLE_JPEG_URI);
  });

  test('is downloaded into memory only', async () => {
    const app = await admitAndUploadPhoto();

    await openLatestEvent(app);

    expect(await findThumbnailUri(app)).toBe(SAMPLE_JPEG_URI);
    expect(app.phone.network.getRequests('photoDownload')).toHaveLength(1);
    expect(await getFileNames(app)).toEqual([]);
  });

  test('loads on a retry after a failed download', async () => {
    const app = await admitAndUploadPhoto();
    const action = { kind: 'status', status: 503 };
    app.phone.network.addRule({ action, target: 'photoDownload', times: 1 });
    await openLatestEvent(app);

    await pressButton(app, "Couldn't load the photo");

    expect(await findThumbnailUri(app)).toBe(SAMPLE_JPEG_URI);
  });

  test('loads when the connection returns', async () => {
    const app = await admitAndUploadPhoto();
    app.phone.goOffline();
    await openLatestEvent(app);
    await app.findByRole('button', { name: 'Photo not available offline' });

    app.phone.goOnline();

    expect(await findThumbnailUri(app)).toBe(SAMPLE_JPEG_URI);
  });

  test('is reported as not uploaded while only another phone stores it', async () => {
    const siteId = fixture.site.id;
    const photoKey = formatPhotoKey({ photoId: randomUUID(), siteId, userId: 'guard-1' });
    await addEvents(fixture, [{ photoKey }]);
    const app = await openHistory(fixture);
    await pressButton(app, /^Visitor 0, Entry/);

    await pressButton(app, 'Photo not uploaded yet');

    expect(await app.findByRole('heading', { name: 'Photo not uploaded yet' })).toBeTruthy();
  });
});

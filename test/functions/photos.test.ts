import { MAX_PHOTO_BYTES } from '@domain';

import { FUNCTIONS_BASE_URL } from '../../dev/emulators/config';
import { createFakePhotoStorage } from '../../dev/functions/createFakePhotoStorage';
import { callAs } from '../support';
import { createStaffedSite } from './createStaffedSite';

const PHOTO_BYTES = Buffer.from([0xff, 0xd8, 0xff, 0xd9]);
const photoStorage = createFakePhotoStorage(`${FUNCTIONS_BASE_URL}/servePhoto`);

let gate;

beforeAll(async () => {
  gate = await createStaffedSite();
});

const signUpload = (photoKey = gate.createPhotoKey()) =>
  callAs(gate.guard, 'createPhotoUploadUrl', { photoKey, takenAt: Date.now() });

const signDownload = (photoKey) => callAs(gate.supervisor, 'createPhotoDownloadUrl', { photoKey });

async function sendRequest(url, options = {}) {
  const response = await fetch(url, options);
  return { body: Buffer.from(await response.arrayBuffer()), status: response.status };
}

async function uploadPhoto({ headers, url }, body = PHOTO_BYTES) {
  return (await sendRequest(url, { body, headers, method: 'PUT' })).status;
}

async function addPhoto() {
  const photoKey = gate.createPhotoKey();
  await uploadPhoto(await signUpload(photoKey));
  return photoKey;
}

describe('the callables', () => {
  test('give another staff member the bytes that the owner uploaded', async () => {
    const { url } = await signDownload(await addPhoto());

    expect(await sendRequest(url)).toEqual({ body: PHOTO_BYTES, status: 200 });
  });

  test('report not_uploaded before the upload', async () => {
    expect((await signDownload(gate.createPhotoKey())).outcome).toBe('not_uploaded');
  });

  test('report already_exists after the upload', async () => {
    expect((await signUpload(await addPhoto())).outcome).toBe('already_exists');
  });

  test('refuse an upload under the key of another user', async () => {
    await expect(signUpload(gate.createPhotoKey(gate.supervisor))).rejects.toMatchObject({
      code: 'functions/permission-denied',
    });
  });

  test.each([
    ['an upload', signUpload],
    ['a download', signDownload],
  ])('refuse %s under the key of another site', async (_, signUrl) => {
    const photoKey = gate.createPhotoKey().replace(gate.site.id, 'another-site');

    await expect(signUrl(photoKey)).rejects.toMatchObject({ code: 'functions/permission-denied' });
  });
});

describe('a signed URL of the fake storage', () => {
  test.each([
    [MAX_PHOTO_BYTES, 200],
    [MAX_PHOTO_BYTES + 1, 400],
  ])('answers an upload of %d bytes with status %d', async (byteCount, status) => {
    expect(await uploadPhoto(await signUpload(), Buffer.alloc(byteCount))).toBe(status);
  });

  test('refuses an overwrite with status 412', async () => {
    const target = await signUpload();
    await uploadPhoto(target);

    expect(await uploadPhoto(target)).toBe(412);
  });

  test('refuses an expired upload', async () => {
    const target = await photoStorage.createUploadUrl(gate.createPhotoKey(), Date.now() - 1);

    expect(await uploadPhoto(target)).toBe(400);
  });

  test('refuses an expired download', async () => {
    const url = await photoStorage.createDownloadUrl(await addPhoto(), Date.now() - 1);

    expect((await sendRequest(url)).status).toBe(400);
  });

  test.each([
    ['key', ({ headers, url }) => ({ headers, url: url.replace(gate.guard.id, 'another-user') })],
    ['expiry', ({ headers, url }) => ({ headers, url: url.replace('expiresAt=', 'expiresAt=9') })],
    [
      'header',
      ({ headers, url }) => ({ headers: { ...headers, 'content-type': 'image/png' }, url }),
    ],
  ])('refuses an altered %s', async (_, alterTarget) => {
    expect(await uploadPhoto(alterTarget(await signUpload()))).toBe(403);
  });
});

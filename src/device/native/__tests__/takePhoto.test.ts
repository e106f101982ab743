import { unlink } from '@dr.pogodin/react-native-fs';
import { launchCamera } from 'react-native-image-picker';

import { MAX_PHOTO_BYTES } from '@domain';

import { takePhoto } from '../takePhoto';

jest.mock('@dr.pogodin/react-native-fs', () => ({ exists: async () => true, unlink: jest.fn() }));
jest.mock('react-native-image-picker', () => ({ launchCamera: jest.fn() }));

const GRANTED_PERMISSIONS = { requestPermission: async () => 'granted' };
const ASSET = {
  base64: '/9j/4AAQ',
  fileSize: 180_000,
  height: 1280,
  originalPath: 'file:///cache/original.jpg',
  uri: 'file:///cache/resized.jpg',
  width: 960,
};

function takePhotoWithResponse(response) {
  launchCamera.mockResolvedValue(response);
  return takePhoto(GRANTED_PERMISSIONS);
}

afterEach(() => jest.resetAllMocks());

it('resolves to the base64 of the resized photo', async () => {
  const capture = await takePhotoWithResponse({ assets: [ASSET] });

  expect(capture).toEqual({ jpegBase64: ASSET.base64, outcome: 'captured' });
});

it.each([
  ['accepted', ASSET],
  ['refused', { ...ASSET, height: 4032 }],
])('deletes the temporary files of a photo that is %s', async (_description, asset) => {
  await takePhotoWithResponse({ assets: [asset] });

  expect(unlink.mock.calls.flat()).toEqual([ASSET.uri, ASSET.originalPath]);
});

it('keeps the photo when a temporary file cannot be deleted', async () => {
  unlink.mockRejectedValue(new Error('EACCES'));

  expect(await takePhotoWithResponse({ assets: [ASSET] })).toMatchObject({ outcome: 'captured' });
});

it.each([
  ['cancelled', 'the guard cancels', { didCancel: true }],
  ['permission_denied', 'the picker lacks the permission', { errorCode: 'permission' }],
  ['failed', 'the phone has no camera', { errorCode: 'camera_unavailable' }],
  ['failed', 'the response has no asset', { assets: [] }],
  ['failed', 'the photo was not resized', { assets: [{ ...ASSET, height: 1281 }] }],
  ['failed', 'the photo was not decoded', { assets: [{ ...ASSET, height: -1, width: -1 }] }],
  ['failed', 'the file is too large', { assets: [{ ...ASSET, fileSize: MAX_PHOTO_BYTES + 1 }] }],
  ['failed', 'the asset has no data', { assets: [{ ...ASSET, base64: undefined }] }],
])('resolves to %s when %s', async (expectedOutcome, _condition, response) => {
  expect(await takePhotoWithResponse(response)).toEqual({ outcome: expectedOutcome });
});

it('resolves to failed when the picker rejects', async () => {
  launchCamera.mockRejectedValue(new Error('no activity'));

  expect(await takePhoto(GRANTED_PERMISSIONS)).toEqual({ outcome: 'failed' });
});

it('does not open the camera when the permission is refused', async () => {
  const capture = await takePhoto({ requestPermission: async () => 'requestable' });

  expect(capture).toEqual({ outcome: 'permission_denied' });
  expect(launchCamera).not.toHaveBeenCalled();
});

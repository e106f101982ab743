import { createHmac } from 'node:crypto';
import { existsSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import type { PhotoStorage } from '../../functions/src/dependencies';

import { PHOTO_UPLOAD_HEADERS } from '../../functions/src/photos';
import { DEV_SIGNING_KEY } from './signingKey';

// Outside dev/functions, where a new file would make the emulator reload every function.
const PHOTO_DIRECTORY = path.join(tmpdir(), 'gatelight-dev-photos');

export function getPhotoPath(photoKey: string): string {
  return path.join(PHOTO_DIRECTORY, photoKey);
}

export function signPhotoRequest(method: string, photoKey: string, expiresAt: number): string {
  const text = `${method}\n${photoKey}\n${expiresAt}`;
  return createHmac('sha256', DEV_SIGNING_KEY).update(text).digest('hex');
}

/** Signs URLs under `baseUrl`, the address of the function that runs `servePhoto`. */
export function createFakePhotoStorage(baseUrl: string): PhotoStorage {
  const createUrl = (method: string, photoKey: string, expiresAt: number): string => {
    const signature = signPhotoRequest(method, photoKey, expiresAt);
    return `${baseUrl}/${photoKey}?expiresAt=${expiresAt}&signature=${signature}`;
  };
  return {
    createDownloadUrl: async (photoKey, expiresAt) => createUrl('GET', photoKey, expiresAt),
    createUploadUrl: async (photoKey, expiresAt) => ({
      headers: PHOTO_UPLOAD_HEADERS,
      url: createUrl('PUT', photoKey, expiresAt),
    }),
    hasPhoto: async (photoKey) => existsSync(getPhotoPath(photoKey)),
  };
}

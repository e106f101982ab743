import type { Request } from 'firebase-functions/https';

import { onRequest } from 'firebase-functions/https';
import { existsSync } from 'node:fs';
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { MAX_PHOTO_BYTES, parsePhotoKey } from '@domain';

import { PHOTO_UPLOAD_HEADERS } from '../../functions/src/photos';
import { getPhotoPath, signPhotoRequest } from './createFakePhotoStorage';

interface PhotoResponse {
  body: Buffer | string;
  status: number;
}

/** Serves the URLs of the fake photo storage, with the error statuses of Cloud Storage. */
export const servePhoto = onRequest({ cors: true }, async (request, response) => {
  const { body, status } = await handlePhotoRequest(request);
  response
    .status(status)
    .type(typeof body === 'string' ? 'text/plain' : 'image/jpeg')
    .send(body);
});

async function handlePhotoRequest(request: Request): Promise<PhotoResponse> {
  const photoKey = request.path.slice(1);
  const expiresAt = Number(request.query.expiresAt);
  const expectedSignature = signPhotoRequest(request.method, photoKey, expiresAt);
  const hasSignedHeaders =
    request.method !== 'PUT' ||
    Object.entries(PHOTO_UPLOAD_HEADERS).every(([name, value]) => request.get(name) === value);
  if (
    !parsePhotoKey(photoKey) ||
    request.query.signature !== expectedSignature ||
    !hasSignedHeaders
  ) {
    return { body: 'SignatureDoesNotMatch', status: 403 };
  }
  if (expiresAt < Date.now()) {
    return { body: 'ExpiredToken', status: 400 };
  }
  const photoPath = getPhotoPath(photoKey);
  if (request.method === 'PUT') {
    return writePhoto(photoPath, request.rawBody);
  }
  return existsSync(photoPath)
    ? { body: await readFile(photoPath), status: 200 }
    : { body: 'NoSuchKey', status: 404 };
}

async function writePhoto(photoPath: string, bytes: Buffer | undefined): Promise<PhotoResponse> {
  if (!bytes?.length) {
    return { body: 'EntityTooSmall', status: 400 };
  }
  if (bytes.length > MAX_PHOTO_BYTES) {
    return { body: 'EntityTooLarge', status: 400 };
  }
  await mkdir(path.dirname(photoPath), { recursive: true });
  try {
    await writeFile(photoPath, bytes, { flag: 'wx' });
    return { body: '', status: 200 };
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code === 'EEXIST') {
      return { body: 'PreconditionFailed', status: 412 };
    }
    throw error;
  }
}

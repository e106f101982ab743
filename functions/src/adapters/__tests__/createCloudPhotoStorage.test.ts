import { cert, deleteApp, initializeApp } from 'firebase-admin/app';
import { getStorage } from 'firebase-admin/storage';
import { createHash, generateKeyPairSync, verify } from 'node:crypto';

import { MINUTE_MS } from '@domain';

import { createCloudPhotoStorage } from '../createCloudPhotoStorage';

// With a private key in the credential, the SDK signs locally and makes no request.
const { privateKey, publicKey } = generateKeyPairSync('rsa', {
  modulusLength: 2048,
  privateKeyEncoding: { format: 'pem', type: 'pkcs8' },
  publicKeyEncoding: { format: 'pem', type: 'spki' },
});
const app = initializeApp({
  credential: cert({ clientEmail: 'signer@gatelight.test', privateKey, projectId: 'demo-photos' }),
  storageBucket: 'demo-photos',
});
const storage = createCloudPhotoStorage(() => getStorage(app).bucket());
const PHOTO_KEY = 'site-1/guard-1/0b9f3c1e-8a57-4f4e-9d0b-6f2f1c7a5e11.jpg';

afterAll(() => deleteApp(app));

/** Verifies a request by the V4 signing process of Cloud Storage. */
function verifyRequest(method, signedUrl, headers = {}) {
  const url = new URL(signedUrl);
  const signature = url.searchParams.get('X-Goog-Signature');
  url.searchParams.delete('X-Goog-Signature');
  url.searchParams.sort();
  const signedHeaders = url.searchParams.get('X-Goog-SignedHeaders');
  const headerValues = { ...headers, host: url.host };
  const canonicalRequest = [
    method,
    url.pathname,
    url.searchParams.toString(),
    ...signedHeaders.split(';').map((name) => `${name}:${headerValues[name]}`),
    '',
    signedHeaders,
    'UNSIGNED-PAYLOAD',
  ].join('\n');
  const stringToSign = [
    'GOOG4-RSA-SHA256',
    url.searchParams.get('X-Goog-Date'),
    url.searchParams.get('X-Goog-Credential').split('/').slice(1).join('/'),
    createHash('sha256').update(canonicalRequest).digest('hex'),
  ].join('\n');
  return verify('sha256', Buffer.from(stringToSign), publicKey, Buffer.from(signature, 'hex'));
}

const createUploadUrl = () => storage.createUploadUrl(PHOTO_KEY, Date.now() + MINUTE_MS);
const createDownloadUrl = () => storage.createDownloadUrl(PHOTO_KEY, Date.now() + MINUTE_MS);

test('limits an upload to a new JPEG object of at most 2 MB', async () => {
  expect((await createUploadUrl()).headers).toEqual({
    'content-type': 'image/jpeg',
    'x-goog-content-length-range': '1,2097152',
    'x-goog-if-generation-match': '0',
  });
});

test('signs an upload for PUT', async () => {
  const { headers, url } = await createUploadUrl();

  expect(verifyRequest('PUT', url, headers)).toBe(true);
});

test.each(['content-type', 'x-goog-content-length-range', 'x-goog-if-generation-match'])(
  'covers the header %s with the upload signature',
  async (name) => {
    const { headers, url } = await createUploadUrl();

    expect(verifyRequest('PUT', url, { ...headers, [name]: '9' })).toBe(false);
  },
);

test('signs a download for GET only', async () => {
  const url = await createDownloadUrl();

  expect([verifyRequest('GET', url), verifyRequest('PUT', url)]).toEqual([true, false]);
});

test('uses TLS', async () => {
  expect(new URL(await createDownloadUrl()).protocol).toBe('https:');
});

test('addresses the object photos/<photoKey>', async () => {
  expect(new URL(await createDownloadUrl()).pathname).toBe(`/demo-photos/photos/${PHOTO_KEY}`);
});

test('expires the URL at expiresAt', async () => {
  const { searchParams } = new URL(await createDownloadUrl());

  expect(Number(searchParams.get('X-Goog-Expires'))).toBeLessThanOrEqual(60);
});

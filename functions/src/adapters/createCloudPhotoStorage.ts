import type { Storage } from 'firebase-admin/storage';

import type { PhotoStorage } from '../dependencies';

import { PHOTO_UPLOAD_HEADERS } from '../photos';

type Bucket = ReturnType<Storage['bucket']>;

/** `getBucket` is called per request, so that loading the module needs no bucket configuration. */
export function createCloudPhotoStorage(getBucket: () => Bucket): PhotoStorage {
  const getFile = (photoKey: string): ReturnType<Bucket['file']> =>
    getBucket().file(`photos/${photoKey}`);
  return {
    async createDownloadUrl(photoKey, expiresAt) {
      const [url] = await getFile(photoKey).getSignedUrl({
        action: 'read',
        expires: expiresAt,
        version: 'v4',
      });
      return url;
    },
    async createUploadUrl(photoKey, expiresAt) {
      const { 'content-type': contentType, ...extensionHeaders } = PHOTO_UPLOAD_HEADERS;
      const [url] = await getFile(photoKey).getSignedUrl({
        action: 'write',
        contentType,
        expires: expiresAt,
        extensionHeaders,
        version: 'v4',
      });
      return { headers: PHOTO_UPLOAD_HEADERS, url };
    },
    async hasPhoto(photoKey) {
      const [exists] = await getFile(photoKey).exists();
      return exists;
    },
  };
}

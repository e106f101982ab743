import { v4 as createUuid } from 'uuid';

import type { Device } from '@/device';
import type { AppStore, Cipher } from '@/store';

import { requireSessionUser } from '@/store';
import { formatPhotoKey } from '@domain';

/** The encrypted photos that the server does not hold yet. */
export interface PhotoStore {
  /** Ignores a failure: the next start deletes the photo. */
  deletePhoto(photoKey: string): Promise<void>;
  /** Deletes the photos that no draft or outbox item uses. Only safe at start-up. */
  deleteUnusedPhotos(): Promise<void>;
  /** Resolves to the JPEG as base64, or to null when the phone does not have it. */
  readPhoto(photoKey: string): Promise<string | null>;
  /** Resolves to the key of the new photo. */
  savePhoto(jpegBase64: string): Promise<string>;
}

function getFileName(photoKey: string): string {
  return photoKey.slice(photoKey.lastIndexOf('/') + 1);
}

export function createPhotoStore({ files }: Device, store: AppStore, cipher: Cipher): PhotoStore {
  return {
    deletePhoto: (photoKey) => files.removeItem(getFileName(photoKey)).catch(() => undefined),
    async deleteUnusedPhotos() {
      const { drafts, outbox } = store.getState();
      const usedKeys = [
        ...Object.values(drafts).flatMap(({ photoKeys }) => photoKeys),
        ...outbox.items.flatMap((item) => (item.kind === 'photo' ? item.payload.photoKey : [])),
      ];
      const usedFileNames = new Set(usedKeys.map(getFileName));
      const unusedFileNames = (await files.getAllKeys()).filter((name) => !usedFileNames.has(name));
      await Promise.all(unusedFileNames.map((name) => files.removeItem(name)));
    },
    async readPhoto(photoKey) {
      const ciphertext = await files.getItem(getFileName(photoKey));
      return ciphertext === null ? null : cipher.decrypt(ciphertext);
    },
    async savePhoto(jpegBase64) {
      const { siteId, userId } = requireSessionUser(store.getState());
      const photoKey = formatPhotoKey({ photoId: createUuid(), siteId, userId });
      await files.setItem(getFileName(photoKey), await cipher.encrypt(jpegBase64));
      return photoKey;
    },
  };
}

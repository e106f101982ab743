import type { Firestore } from 'firebase-admin/firestore';

import type { PushSender } from '@domain';

export interface PhotoStorage {
  createDownloadUrl(photoKey: string, expiresAt: number): Promise<string>;
  /** The URL accepts one PUT, with `headers`, of at most MAX_PHOTO_BYTES, and never overwrites. */
  createUploadUrl(
    photoKey: string,
    expiresAt: number,
  ): Promise<{ headers: Record<string, string>; url: string }>;
  hasPhoto(photoKey: string): Promise<boolean>;
}

/** What an entry point passes to `createFunctions`. */
export interface ServerDependencies {
  /** A function, because a secret has no value while the deployment loads the module. */
  getSigningKey: () => string;
  photoStorage: PhotoStorage;
  pushGateway: PushSender;
  resendDelayMs: number;
}

export interface ServerContext extends ServerDependencies {
  firestore: Firestore;
}

import type { FirebaseClient } from '@/data/firebase/types';
import type { Device } from '@/device';
import type { AppStore, Persistence } from '@/store';
import type { PushReceiver } from '@domain';

import type { PhotoStore } from './createPhotoStore';
import type { ServerConnection } from './createServerConnection';
import type { SiteClock } from './createSiteClock';
import type { Outbox } from './outbox/createOutbox';
import type { PanicController } from './panic/startPanicController';

/** What an entry point passes to `App`. */
export interface AppDependencies {
  device: Device;
  firebase: FirebaseClient;
  pushGateway: PushReceiver;
}

export interface Services extends AppDependencies {
  clock: SiteClock;
  outbox: Outbox;
  persistence: Persistence;
  photos: PhotoStore;
  server: ServerConnection;
  store: AppStore;
}

export interface Runtime extends Services {
  panic: PanicController;
  stopRuntime(): void;
  /** Restarts the listeners and downloads, and sends the outbox without its backoff delay. */
  syncNow(): Promise<void>;
}

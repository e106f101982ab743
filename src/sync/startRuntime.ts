import { openPersistedStore } from '@/store';

import type { AppDependencies, Runtime, Services } from './types';

import { createPhotoStore } from './createPhotoStore';
import { createServerConnection } from './createServerConnection';
import { createSiteClock } from './createSiteClock';
import { startReadReceipts } from './handover/readReceipts';
import { createOutbox } from './outbox/createOutbox';
import { startPanicController } from './panic/startPanicController';
import { startPushRegistration } from './session/startPushRegistration';
import { startSessionMonitor } from './session/startSessionMonitor';
import { startSyncController } from './site/startSyncController';
import { startWalkInMonitor } from './walkIn/startWalkInMonitor';

/** Opens the stored state and starts syncing. Makes no request first; rejects when a read fails. */
export async function startRuntime(dependencies: AppDependencies): Promise<Runtime> {
  const { device, firebase } = dependencies;
  const { persistence, store } = await openPersistedStore(device);
  const clock = createSiteClock(device, store);
  const photos = createPhotoStore(device, store, persistence.cipher);
  const server = createServerConnection(firebase, store, clock);
  const outbox = createOutbox({ clock, firebase, persistence, photos, server, store });
  const services: Services = { ...dependencies, clock, outbox, persistence, photos, server, store };

  await photos.deleteUnusedPhotos().catch(() => undefined);
  const stopSessionMonitor = startSessionMonitor(services);
  const stopPushRegistration = startPushRegistration(services);
  const stopReadReceipts = startReadReceipts(services);
  const stopWalkInMonitor = startWalkInMonitor(services);
  const syncController = startSyncController(services);
  const panic = startPanicController(services);

  return {
    ...services,
    panic,
    stopRuntime() {
      persistence.stopWriting();
      outbox.stopSending();
      panic.stopController();
      stopSessionMonitor();
      stopPushRegistration();
      stopReadReceipts();
      stopWalkInMonitor();
      syncController.stopController();
    },
    syncNow: syncController.syncNow,
  };
}

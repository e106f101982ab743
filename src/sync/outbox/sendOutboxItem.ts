import type { FirebaseClient } from '@/data/firebase/types';
import type { AppStore, OutboxItem } from '@/store';
import type { AdmissionResult } from '@domain';

import { createOwnedDocument } from '@/data/services/ownedDocuments';
import { uploadPhoto } from '@/data/services/photos';
import { cacheMissingRecords, cachePasses, cacheRecords, updateStatus } from '@/store';
import { createExitEvent, createSearchTokens, MINUTE_MS } from '@domain';

import type { PhotoStore } from '../createPhotoStore';
import type { ServerConnection } from '../createServerConnection';
import type { SiteClock } from '../createSiteClock';

// Shorter than the 10 s between panic retries.
const PANIC_TIMEOUT_MS = 8000;

export interface SenderServices {
  clock: SiteClock;
  firebase: FirebaseClient;
  photos: PhotoStore;
  server: ServerConnection;
  store: AppStore;
}

export class PhotoMissingError extends Error {}

export function cacheAdmissionResult(store: AppStore, result: AdmissionResult): void {
  if (result.pass) {
    store.dispatch(cachePasses([result.pass]));
  }
  if (result.outcome === 'admitted') {
    store.dispatch(cacheRecords({ accessEvents: result.events, visits: result.visits }));
  }
}

/** Sends `item`, and resolves to the function that adds its result to the cached server state. */
export async function sendOutboxItem(
  services: SenderServices,
  item: OutboxItem,
): Promise<() => void> {
  const { firebase, server, store } = services;
  switch (item.kind) {
    case 'denial': {
      const event = { ...item.payload, at: await clampToServerTime(services, item.payload.at) };
      await createOwnedDocument(firebase, 'accessEvents', {
        ...event,
        searchTokens: createSearchTokens(event),
      });
      return () => store.dispatch(cacheMissingRecords({ accessEvents: [event] }));
    }
    case 'entry': {
      const result = await server.callFunction('admitVisit', {
        entry: item.payload.entry,
        mode: 'record',
      });
      return () => cacheAdmissionResult(store, result);
    }
    case 'exit': {
      const { outcome, visit } = await server.callFunction('closeVisit', item.payload.exit);
      return () => {
        store.dispatch(cacheRecords({ accessEvents: [createExitEvent(visit)], visits: [visit] }));
        if (outcome === 'already_exited') {
          store.dispatch(updateStatus({ doubleExitVisit: visit }));
        }
      };
    }
    case 'handover':
      await createOwnedDocument(firebase, 'handoverNotes', item.payload);
      return () => store.dispatch(cacheMissingRecords({ handoverNotes: [item.payload] }));
    case 'incident': {
      const createdAt = await clampToServerTime(services, item.payload.createdAt);
      const incident = { ...item.payload, createdAt, updatedAt: createdAt };
      await createOwnedDocument(firebase, 'incidents', incident);
      return () => store.dispatch(cacheMissingRecords({ incidents: [incident] }));
    }
    case 'panic':
      await createOwnedDocument(firebase, 'panicAlerts', item.payload, PANIC_TIMEOUT_MS);
      return () => store.dispatch(cacheMissingRecords({ panicAlerts: [item.payload] }));
    case 'photo':
      await sendPhoto(services, item);
      return () => void services.photos.deletePhoto(item.payload.photoKey);
  }
}

/** The rules cannot clamp the time from a phone whose clock was ahead, as the functions do. */
async function clampToServerTime(
  { clock, server }: SenderServices,
  instantMs: number,
): Promise<number> {
  if (instantMs > clock.getMinimumNowMs() + MINUTE_MS) {
    await server.probeServer();
  }
  return Math.min(instantMs, clock.getNowMs());
}

async function sendPhoto(
  { photos, server }: SenderServices,
  { createdAt, payload }: OutboxItem<'photo'>,
): Promise<void> {
  const { photoKey } = payload;
  const target = await server.callFunction('createPhotoUploadUrl', {
    photoKey,
    takenAt: createdAt,
  });
  if (target.outcome === 'already_exists') {
    return;
  }
  const jpegBase64 = await photos.readPhoto(photoKey);
  if (jpegBase64 === null) {
    throw new PhotoMissingError(`no local file for photoKey ${photoKey}`);
  }
  await uploadPhoto(target, jpegBase64);
}

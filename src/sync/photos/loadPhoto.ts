import type { SessionUser } from '@/store';

import { downloadPhoto } from '@/data/services/photos';
import { requireSessionUser, selectIsOffline } from '@/store';
import { MAX_INCIDENT_PHOTOS } from '@domain';

import type { Services } from '../types';

/** `uri` is a data URI, which the platform's image loader does not write to disk. */
export type PhotoResult =
  { state: 'failed' | 'not_uploaded' | 'offline' } | { state: 'ready'; uri: string };

// The latest downloads of each session, in memory only, so that the viewer makes no request.
const downloadsByUser = new WeakMap<SessionUser, Map<string, string>>();

function getRecentDownloads(user: SessionUser): Map<string, string> {
  const downloads = downloadsByUser.get(user) ?? new Map<string, string>();
  downloadsByUser.set(user, downloads);
  return downloads;
}

function addRecentDownload(downloads: Map<string, string>, photoKey: string, jpeg: string): void {
  downloads.set(photoKey, jpeg);
  [...downloads.keys()].slice(0, -MAX_INCIDENT_PHOTOS).forEach((key) => downloads.delete(key));
}

function createReadyResult(jpegBase64: string): PhotoResult {
  return { state: 'ready', uri: `data:image/jpeg;base64,${jpegBase64}` };
}

/** Reads the phone's encrypted copy while it exists, else downloads the photo. Never rejects. */
export async function loadPhoto(
  { photos, server, store }: Services,
  photoKey: string,
): Promise<PhotoResult> {
  try {
    const downloads = getRecentDownloads(requireSessionUser(store.getState()));
    // The server may hold a photo whose local copy cannot be read.
    const localJpeg =
      downloads.get(photoKey) ?? (await photos.readPhoto(photoKey).catch(() => null));
    if (localJpeg !== null) {
      return createReadyResult(localJpeg);
    }
    if (selectIsOffline(store.getState())) {
      return { state: 'offline' };
    }
    const target = await server.callFunction('createPhotoDownloadUrl', { photoKey });
    if (target.outcome === 'not_uploaded') {
      return { state: 'not_uploaded' };
    }
    const downloadedJpeg = await downloadPhoto(target.url);
    addRecentDownload(downloads, photoKey, downloadedJpeg);
    return createReadyResult(downloadedJpeg);
  } catch {
    return { state: 'failed' };
  }
}

import { selectOutboxItems } from '@/store';

import type { Services } from '../types';

/** Deletes a photo that a draft no longer uses, unless it is already queued for upload. */
export function discardPhoto({ photos, store }: Services, photoKey: string): void {
  const isQueued = selectOutboxItems(store.getState()).some(
    (item) => item.kind === 'photo' && item.payload.photoKey === photoKey,
  );
  if (!isQueued) {
    void photos.deletePhoto(photoKey);
  }
}

import type { WalkIn } from '@/store/selectors/walkIns';

import { removeDraft, saveDraft, selectOutboxItems } from '@/store';
import { getWalkInDraftKey } from '@/store/selectors/walkIns';

import type { Services } from '../types';

export function saveWalkIn({ store }: Services, walkIn: WalkIn): void {
  const draft = { photoKeys: walkIn.photoKey ? [walkIn.photoKey] : [], values: walkIn };
  store.dispatch(saveDraft({ draft, draftKey: getWalkInDraftKey(walkIn.id) }));
}

/** Has no effect when the walk-in has been closed. */
export function updateWalkIn(services: Services, walkInId: string, changes: Partial<WalkIn>): void {
  const draft = services.store.getState().drafts[getWalkInDraftKey(walkInId)];
  if (draft) {
    saveWalkIn(services, { ...(draft.values as WalkIn), ...changes });
  }
}

/** Removes the draft, and deletes its photo unless the outbox has yet to upload it. */
export function closeWalkIn({ persistence, photos, store }: Services, walkIn: WalkIn): void {
  const { id, photoKey } = walkIn;
  store.dispatch(removeDraft(getWalkInDraftKey(id)));
  void persistence.flushAll();
  if (photoKey && !selectOutboxItems(store.getState()).some((item) => item.id === photoKey)) {
    void photos.deletePhoto(photoKey);
  }
}

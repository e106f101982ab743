import type { WalkIn } from '@/store/selectors/walkIns';

import { removeDraft, saveDraft } from '@/store';
import { getWalkInDraftKey } from '@/store/selectors/walkIns';

import type { Services } from '../types';

import { discardPhoto } from '../photos/discardPhoto';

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
export function closeWalkIn(services: Services, { id, photoKey }: WalkIn): void {
  services.store.dispatch(removeDraft(getWalkInDraftKey(id)));
  void services.persistence.flushAll();
  if (photoKey) {
    discardPhoto(services, photoKey);
  }
}

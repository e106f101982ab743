import type { Unsubscribe } from '@/device';
import type { AppState } from '@/store';

import { observeStore, saveDraft } from '@/store';
import {
  READ_NOTES_DRAFT_KEY,
  selectReadNoteIds,
  selectUnreportedNoteId,
} from '@/store/selectors/handover';

import type { Services } from '../types';

/** Marks the note on this phone, which works offline. `startReadReceipts` reports it. */
export function markNoteRead({ persistence, store }: Services, noteId: string): void {
  const values = [...selectReadNoteIds(store.getState()), noteId];
  store.dispatch(saveDraft({ draft: { photoKeys: [], values }, draftKey: READ_NOTES_DRAFT_KEY }));
  void persistence.flushAll();
}

function selectReportableNoteId(state: AppState): string | undefined {
  return state.status.isCaughtUp ? selectUnreportedNoteId(state) : undefined;
}

/** Reports each note that was read, so that it does not return after the next sign-in. */
export function startReadReceipts({ server, store }: Services): Unsubscribe {
  return observeStore(store, selectReportableNoteId, (noteId) => {
    if (noteId) {
      // After a failure the note stays unreported, so the next reconnection tries again.
      server.callFunction('markHandoverRead', { noteId }).catch(() => undefined);
    }
  });
}

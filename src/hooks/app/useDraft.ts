import { useMemo } from 'react';

import type { Draft } from '@/store';

import { removeDraft, saveDraft } from '@/store';
import { discardPhoto } from '@/sync/photos/discardPhoto';

import { useRuntime } from './useRuntime';

export interface DraftAccess<Values> {
  /** Removes the draft and keeps its photos, which the outbox now owns. */
  clearDraft(): void;
  /** Removes the draft and deletes its photos, except those that are queued for upload. */
  discardDraft(): void;
  readDraft(): Draft<Values> | undefined;
  saveValues(values: Values, photoKeys?: string[]): void;
}

/** Form input that persists across process death. Saving does not render the caller again. */
export function useDraft<Values>(draftKey: string): DraftAccess<Values> {
  const runtime = useRuntime();
  const { store } = runtime;
  return useMemo(() => {
    const readDraft = (): Draft<Values> | undefined =>
      store.getState().drafts[draftKey] as Draft<Values> | undefined;
    const clearDraft = (): void => void store.dispatch(removeDraft(draftKey));
    return {
      clearDraft,
      discardDraft() {
        readDraft()?.photoKeys.forEach((photoKey) => discardPhoto(runtime, photoKey));
        clearDraft();
      },
      readDraft,
      saveValues(values, photoKeys = []) {
        // The store freezes what it holds, and a form library mutates its values.
        const draft = JSON.parse(JSON.stringify({ photoKeys, values })) as Draft;
        store.dispatch(saveDraft({ draft, draftKey }));
      },
    };
  }, [draftKey, runtime, store]);
}

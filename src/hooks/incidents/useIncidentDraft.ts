import { useMemo } from 'react';

import type { IncidentValues } from '@/components/organisms/incidents';

import { hasIncidentInput } from '@/components/organisms/incidents';
import { useDraft, useStoreSelector } from '@/hooks/app';

const INCIDENT_DRAFT_KEY = 'incident';

interface IncidentDraft {
  clearDraft(): void;
  discardDraft(): void;
  readDraft(): IncidentValues | undefined;
  /** Removes the draft when `values` holds no input. */
  saveValues(values: IncidentValues): void;
}

export function useIncidentDraft(): IncidentDraft {
  const draft = useDraft<Omit<IncidentValues, 'photoKeys'>>(INCIDENT_DRAFT_KEY);
  return useMemo(
    () => ({
      ...draft,
      readDraft() {
        const savedDraft = draft.readDraft();
        return savedDraft && { ...savedDraft.values, photoKeys: savedDraft.photoKeys };
      },
      saveValues(values) {
        const { photoKeys, ...otherValues } = values;
        if (hasIncidentInput(values)) {
          draft.saveValues(otherValues, photoKeys);
        } else {
          draft.clearDraft();
        }
      },
    }),
    [draft],
  );
}

export function useHasIncidentDraft(): boolean {
  return useStoreSelector((state) => INCIDENT_DRAFT_KEY in state.drafts);
}

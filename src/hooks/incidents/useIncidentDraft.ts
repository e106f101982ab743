import { useMemo } from 'react';

import type { IncidentValues } from '@/components/organisms/incidents';

import { hasIncidentInput } from '@/components/organisms/incidents';
import { useDraft, useStoreSelector } from '@/hooks/app';

const INCIDENT_DRAFT_KEY = 'incident';

interface IncidentDraft {
  discard(): void;
  read(): IncidentValues | undefined;
  remove(): void;
  /** Removes the draft when `values` holds no input. */
  save(values: IncidentValues): void;
}

export function useIncidentDraft(): IncidentDraft {
  const draft = useDraft<Omit<IncidentValues, 'photoKeys'>>(INCIDENT_DRAFT_KEY);
  return useMemo(
    () => ({
      ...draft,
      read() {
        const savedDraft = draft.read();
        return savedDraft && { ...savedDraft.values, photoKeys: savedDraft.photoKeys };
      },
      save(values) {
        const { photoKeys, ...otherValues } = values;
        if (hasIncidentInput(values)) {
          draft.save(otherValues, photoKeys);
        } else {
          draft.remove();
        }
      },
    }),
    [draft],
  );
}

export function useHasIncidentDraft(): boolean {
  return useStoreSelector((state) => INCIDENT_DRAFT_KEY in state.drafts);
}

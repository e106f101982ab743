import type { UseFormReturn } from 'react-hook-form';

import { useEffect, useRef } from 'react';
import { useForm } from 'react-hook-form';

import type { VehicleValues } from '@/components/organisms/gate';
import type { PassDraftValues } from '@/sync/gate/passDrafts';

import { DEFAULT_VEHICLE_VALUES } from '@/components/organisms/gate';
import { useDraft, useRuntime } from '@/hooks/app';
import { discardStalePassDrafts, getPassDraftKey } from '@/sync/gate/passDrafts';

export interface PassFormValues extends VehicleValues {
  photoKeys: string[];
  watchlistNote: string;
}

interface PassForm {
  form: UseFormReturn<PassFormValues>;
  /** Call it when the outbox holds the input. */
  removeDraft(): void;
}

/** The input of Pass Result. Once `passId` is known, it is kept in that pass's draft. */
export function usePassForm(passId: string | undefined): PassForm {
  const runtime = useRuntime();
  const draft = useDraft<PassDraftValues>(getPassDraftKey(passId ?? ''));
  const form = useForm<PassFormValues>({
    defaultValues: { ...DEFAULT_VEHICLE_VALUES, photoKeys: [], watchlistNote: '' },
  });
  const { reset, subscribe } = form;
  const stopSaving = useRef<() => void>(undefined);

  useEffect(() => {
    if (!passId) {
      return;
    }
    discardStalePassDrafts(runtime);
    const savedDraft = draft.readDraft();
    if (savedDraft) {
      const { savedAt, ...values } = savedDraft.values;
      reset({ ...values, photoKeys: [...savedDraft.photoKeys] });
    }
    stopSaving.current = subscribe({
      callback: ({ values: { photoKeys, ...values } }) =>
        draft.saveValues({ ...values, savedAt: runtime.clock.getNowMs() }, photoKeys),
      formState: { values: true },
    });
    return stopSaving.current;
  }, [draft, passId, reset, runtime, subscribe]);

  function removeDraft(): void {
    stopSaving.current?.();
    draft.clearDraft();
  }

  return { form, removeDraft };
}

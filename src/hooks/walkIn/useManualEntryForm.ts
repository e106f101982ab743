import type { UseFormReturn } from 'react-hook-form';

import { useCallback, useEffect, useRef } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { shallowEqual } from 'react-redux';

import type { DraftAccess } from '@/hooks/app';
import type { WalkInVisitor } from '@/store/selectors/walkIns';

import { useDraft, useStoreSelector } from '@/hooks/app';

import type { ManualEntryValues } from './manualEntryValues';

import { BLANK_VALUES, selectEnteredVisitor } from './manualEntryValues';

const DRAFT_KEY = 'manualEntry';

export interface ManualEntryForm {
  /** Empties the form, deletes its photo, and then applies `values`. */
  clearForm(values?: Partial<ManualEntryValues>): void;
  form: UseFormReturn<ManualEntryValues>;
  isBlank: boolean;
  /** Removes the draft once a walk-in or the outbox owns its content. */
  releaseDraft(): void;
  /** Undoes `releaseDraft`. */
  restoreDraft(): void;
  visitor: WalkInVisitor;
}

function saveValues(draft: DraftAccess<ManualEntryValues>, values: ManualEntryValues): void {
  draft.saveValues(values, values.photoKey ? [values.photoKey] : []);
}

/** The Manual Entry form, restored from its draft and saved on every change. */
export function useManualEntryForm(): ManualEntryForm {
  const draft = useDraft<ManualEntryValues>(DRAFT_KEY);
  const form = useForm<ManualEntryValues>({
    defaultValues: { ...BLANK_VALUES, ...draft.readDraft()?.values },
  });
  // Every field has a default value, so none is undefined.
  const values = useWatch({ control: form.control }) as ManualEntryValues;
  const visitor = useStoreSelector((state) => selectEnteredVisitor(state, values), shallowEqual);
  const isBlank = shallowEqual(values, BLANK_VALUES);
  const isReleasedRef = useRef(false);
  const { reset } = form;

  useEffect(() => {
    if (isBlank || isReleasedRef.current) {
      draft.clearDraft();
    } else {
      saveValues(draft, values);
    }
  }, [draft, isBlank, values]);

  const clearForm = useCallback(
    (newValues?: Partial<ManualEntryValues>) => {
      draft.discardDraft();
      reset({ ...BLANK_VALUES, ...newValues });
    },
    [draft, reset],
  );

  function releaseDraft(): void {
    isReleasedRef.current = true;
    draft.clearDraft();
  }

  function restoreDraft(): void {
    isReleasedRef.current = false;
    saveValues(draft, form.getValues());
  }

  return { clearForm, form, isBlank, releaseDraft, restoreDraft, visitor };
}

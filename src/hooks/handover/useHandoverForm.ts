import type { Control } from 'react-hook-form';

import { useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useDraft, useRuntime } from '@/hooks/app';
import { leaveHandoverNote } from '@/sync/handover/leaveHandoverNote';

const DRAFT_KEY = 'handover.note';

interface HandoverValues {
  note: string;
}

export interface HandoverForm {
  control: Control<HandoverValues>;
  submitForm(): Promise<void>;
}

/** Queues the note, if there is one, and then calls `onSaved`. */
export function useHandoverForm(onSaved: () => Promise<void>): HandoverForm {
  const { t } = useTranslation('handover');
  const runtime = useRuntime();
  const draft = useDraft<HandoverValues>(DRAFT_KEY);
  const { control, handleSubmit, setError, setValue, subscribe } = useForm<HandoverValues>({
    defaultValues: draft.readDraft()?.values ?? { note: '' },
  });

  useEffect(
    () =>
      subscribe({
        callback: ({ values }) => draft.saveValues(values),
        formState: { values: true },
      }),
    [draft, subscribe],
  );

  async function saveNote({ note }: HandoverValues): Promise<void> {
    try {
      if (note.trim()) {
        await leaveHandoverNote(runtime, note.trim());
      }
    } catch {
      setError('note', { message: t('note.saveFailed') });
      return;
    }
    // The outbox owns the note now; a second attempt to sign out must not queue it again.
    setValue('note', '');
    draft.clearDraft();
    await onSaved();
  }

  return { control, submitForm: () => handleSubmit(saveNote)() };
}

import type { Control } from 'react-hook-form';

import { useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { AccessEvent, Visit } from '@domain';

import { useFloatingMessage } from '@/components';
import { useDraft, useRuntime, useStoreSelector } from '@/hooks/app';
import { selectExitEvent, selectInsideVisit } from '@/store';
import { recordExit } from '@/sync/records/recordExit';

import { useAlreadyExitedMessage } from './useExitMessages';

interface ExitValues {
  note: string;
}

interface ExitForm {
  control: Control<ExitValues>;
  exitEvent: AccessEvent | undefined;
  submitForm: () => Promise<void>;
  /** Undefined when the visit has exited or is unknown. */
  visit: undefined | Visit;
}

export function useExitForm(visitId: string, onExited: () => void): ExitForm {
  const { t } = useTranslation('visits');
  const runtime = useRuntime();
  const showMessage = useFloatingMessage();
  const showAlreadyExited = useAlreadyExitedMessage();
  const insideVisit = useStoreSelector((state) => selectInsideVisit(state, visitId));
  const exitEvent = useStoreSelector((state) => selectExitEvent(state, visitId));
  // The store drops the visit as soon as its exit is queued, while the screen is still visible.
  const [submittedVisit, setSubmittedVisit] = useState<Visit>();
  const visit = submittedVisit ?? insideVisit;

  const draft = useDraft<ExitValues & { visitId: string }>('exit');
  const draftValues = draft.readDraft()?.values;
  const { control, handleSubmit, subscribe } = useForm<ExitValues>({
    defaultValues: { note: draftValues?.visitId === visitId ? draftValues.note : '' },
  });
  useEffect(
    () =>
      subscribe({
        callback: ({ values }) => draft.saveValues({ ...values, visitId }),
        formState: { values: true },
      }),
    [draft, subscribe, visitId],
  );

  async function saveExit({ note }: ExitValues): Promise<void> {
    if (!visit) {
      return;
    }
    setSubmittedVisit(visit);
    const result = await recordExit(runtime, visit, note.trim() || undefined).catch(() => null);
    if (!result) {
      setSubmittedVisit(undefined);
      showMessage({
        description: t('exit.saveFailedHint'),
        title: t('exit.saveFailed'),
        tone: 'danger',
      });
      return;
    }
    draft.clearDraft();
    if (result.outcome === 'exited') {
      showMessage({ description: visit.visitorName, title: t('exit.logged'), tone: 'success' });
    } else {
      showAlreadyExited(visit.visitorName, result.exitAt);
    }
    onExited();
  }

  return { control, exitEvent, submitForm: handleSubmit(saveExit), visit };
}

import type { Control } from 'react-hook-form';

import { useEffect } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { Incident } from '@domain';

import { useDraft } from '@/hooks/app';
import { MAX_NOTE_LENGTH } from '@domain';

export interface ResolutionValues {
  note: string;
}

interface ResolutionForm {
  control: Control<ResolutionValues>;
  /** Trimmed. */
  note: string;
  /** The reason that `note` cannot be sent. */
  noteProblem: string | undefined;
}

/** The resolution note. It is kept as a draft until `incident` is resolved. */
export function useResolutionForm(incident: Incident): ResolutionForm {
  const { t } = useTranslation(['incidents', 'common']);
  const draft = useDraft<ResolutionValues>(`incidentResolution:${incident.id}`);
  const isResolved = incident.resolutionNote !== undefined;
  const { control, subscribe } = useForm<ResolutionValues>({
    defaultValues: draft.readDraft()?.values ?? { note: '' },
  });
  const note = useWatch({ control, name: 'note' }).trim();

  useEffect(() => {
    if (isResolved) {
      draft.clearDraft();
      return;
    }
    return subscribe({
      callback: ({ values }) => draft.saveValues(values),
      formState: { values: true },
    });
  }, [draft, isResolved, subscribe]);

  function getNoteProblem(): string | undefined {
    if (note.length > MAX_NOTE_LENGTH) {
      return t('common:fields.tooLong', { max: MAX_NOTE_LENGTH });
    }
    return note ? undefined : t('status.noteRequired');
  }

  return { control, note, noteProblem: getNoteProblem() };
}

import type { ReactElement } from 'react';
import type { Control } from 'react-hook-form';

import { useTranslation } from 'react-i18next';

import { MAX_NOTE_LENGTH } from '@domain';

import { FormTextField } from './FormTextField';

interface NoteFieldProps {
  control: Control<{ note: string }>;
  label: string;
  placeholder: string;
}

/** An optional note of at most MAX_NOTE_LENGTH characters. */
export function NoteField(props: NoteFieldProps): ReactElement {
  const { t } = useTranslation();

  function validateNote(note: string): string | true {
    return note.trim().length <= MAX_NOTE_LENGTH || t('fields.tooLong', { max: MAX_NOTE_LENGTH });
  }

  return (
    <FormTextField {...props} isOptional multiline name="note" rules={{ validate: validateNote }} />
  );
}

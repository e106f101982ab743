import type { ReactElement } from 'react';

import LogIn from 'lucide-react-native/icons/log-in';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { BottomSheet, Button, ChoiceChips, FormTextField, Notice } from '@/components';
import { MAX_NOTE_LENGTH } from '@domain';

const PRESETS = ['delivery', 'hostConfirmed', 'emergencyServices'] as const;

interface OverrideSheetProps {
  isDeclined?: boolean;
  isVisible: boolean;
  onClose: () => void;
  /** When it rejects, the sheet reports a storage failure and keeps the input. */
  onOverride: (overrideNote: string) => Promise<void>;
}

interface OverrideValues {
  note: string;
  preset?: (typeof PRESETS)[number];
}

/** Takes a preset, a typed note, or both. Closing the sheet keeps the input. */
export function OverrideSheet({
  isDeclined = false,
  isVisible,
  onClose,
  onOverride,
}: OverrideSheetProps): ReactElement {
  const { t } = useTranslation(['walkIn', 'common', 'gate']);
  const { control, formState, handleSubmit, setError } = useForm<OverrideValues>({
    defaultValues: { note: '' },
  });
  const { field } = useController({ control, name: 'preset', rules: { deps: 'note' } });

  function formatNote({ note, preset }: OverrideValues): string {
    return [preset && t(`override.presets.${preset}`), note.trim()].filter(Boolean).join(': ');
  }

  function validateNote(note: string, values: OverrideValues): string | true {
    const { length } = formatNote(values);
    if (length > MAX_NOTE_LENGTH) {
      return t('common:fields.tooLong', { max: MAX_NOTE_LENGTH - (length - note.trim().length) });
    }
    return length > 0 || t('override.noteRequired');
  }

  const submitOverride = handleSubmit(async (values) => {
    try {
      await onOverride(formatNote(values));
    } catch {
      setError('root', { message: t('gate:admission.storageFailed') });
    }
  });

  return (
    <BottomSheet
      footer={
        <>
          {formState.errors.root && (
            <Notice message={formState.errors.root.message} tone="danger" />
          )}
          <Button icon={LogIn} label={t('gate:actions.admit')} onPress={submitOverride} />
        </>
      }
      isVisible={isVisible}
      onClose={onClose}
      title={t('override.title')}
    >
      {isDeclined && <Notice message={t('override.afterDecline')} tone="danger" />}
      <ChoiceChips
        label={t('override.reason')}
        onChange={field.onChange}
        options={PRESETS.map((value) => ({ label: t(`override.presets.${value}`), value }))}
        value={field.value}
      />
      <FormTextField
        control={control}
        isOptional={field.value !== undefined}
        label={t('override.note')}
        multiline
        name="note"
        rules={{ validate: validateNote }}
      />
    </BottomSheet>
  );
}

import type { ReactElement } from 'react';

import Ban from 'lucide-react-native/icons/ban';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { GuardDenialReason } from '@domain';

import { BottomSheet, Button, ChoiceChips, FormTextField, Notice } from '@/components';
import { GUARD_DENIAL_REASONS, MAX_NOTE_LENGTH } from '@domain';

export interface GuardDenial {
  note?: string;
  reason: GuardDenialReason;
}

interface DenySheetProps {
  isVisible: boolean;
  onClose: () => void;
  /** When it rejects, the sheet reports a storage failure and keeps the input. */
  onDeny: (denial: GuardDenial) => Promise<void>;
}

interface DenyValues {
  note: string;
  reason?: GuardDenialReason;
}

/** Takes a preset reason, a typed reason, or both. Closing the sheet keeps the input. */
export function DenySheet({ isVisible, onClose, onDeny }: DenySheetProps): ReactElement {
  const { t } = useTranslation(['gate', 'common']);
  const { control, formState, handleSubmit, setError } = useForm<DenyValues>({
    defaultValues: { note: '' },
  });
  const { field, fieldState } = useController({
    control,
    name: 'reason',
    rules: {
      deps: 'note',
      validate: (reason, { note }) => Boolean(reason ?? note.trim()) || t('deny.reasonRequired'),
    },
  });

  const submitDenial = handleSubmit(async ({ note, reason = 'other' }) => {
    try {
      await onDeny({ note: note.trim() || undefined, reason });
    } catch {
      setError('root', { message: t('deny.failed') });
    }
  });

  return (
    <BottomSheet
      footer={
        <>
          {formState.errors.root && (
            <Notice message={formState.errors.root.message} tone="danger" />
          )}
          <Button icon={Ban} label={t('deny.confirm')} onPress={submitDenial} variant="danger" />
        </>
      }
      isVisible={isVisible}
      onClose={onClose}
      title={t('deny.title')}
    >
      <ChoiceChips
        error={fieldState.error?.message}
        label={t('deny.reason')}
        onChange={field.onChange}
        options={GUARD_DENIAL_REASONS.map((value) => ({
          label: t(`common:denialReasons.${value}`),
          value,
        }))}
        value={field.value}
      />
      <FormTextField
        control={control}
        isOptional={field.value !== 'other'}
        label={t('deny.note')}
        multiline
        name="note"
        rules={{
          deps: 'reason',
          maxLength: {
            message: t('common:fields.tooLong', { max: MAX_NOTE_LENGTH }),
            value: MAX_NOTE_LENGTH,
          },
          validate: (note, { reason }) =>
            reason !== 'other' || note.trim() !== '' || t('deny.noteRequired'),
        }}
      />
    </BottomSheet>
  );
}

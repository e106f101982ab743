import type { Control } from 'react-hook-form';

import { useCallback, useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';

import type { CodeValues } from '@/components/organisms/gate';

export interface CodeForm {
  closeSheet(): void;
  control: Control<CodeValues>;
  isSheetVisible: boolean;
  /** Replaces the typed text when `code` is given. */
  openSheet(code?: string): void;
  submitForm(): Promise<void>;
}

/** `submitCode` resolves to the message to show beside the field, if there is one. */
export function useCodeForm(submitCode: (code: string) => Promise<string | undefined>): CodeForm {
  const { control, formState, handleSubmit, reset, setError } = useForm<CodeValues>({
    defaultValues: { code: '' },
  });
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  useEffect(() => {
    if (formState.isSubmitSuccessful) {
      reset({ code: '' });
    }
  }, [formState.isSubmitSuccessful, reset]);

  const openSheet = useCallback(
    (code?: string) => {
      if (code !== undefined) {
        reset({ code });
      }
      setIsSheetVisible(true);
    },
    [reset],
  );

  const submitForm = handleSubmit(async ({ code }) => {
    const message = await submitCode(code);
    if (message) {
      setError('code', { message });
    } else {
      setIsSheetVisible(false);
    }
  });

  return {
    closeSheet: () => setIsSheetVisible(false),
    control,
    isSheetVisible,
    openSheet,
    submitForm,
  };
}

import type { Control } from 'react-hook-form';

import { useState } from 'react';
import { useForm } from 'react-hook-form';

import type { Credentials } from '@/components/organisms/session';
import type { SignInFailure } from '@/sync/session/signIn';

import { useRuntime } from '@/hooks/app';
import { selectSessionUser } from '@/store';
import { signIn } from '@/sync/session/signIn';
import { useExclusivePress } from '@/utils';

export interface SignInForm {
  control: Control<Credentials>;
  failure: SignInFailure | null;
  focusPassword(): void;
  isSubmitting: boolean;
  submitForm(): void;
}

/** While a session exists, the email is its user's and the form needs only the password field. */
export function useSignInForm(onSuccess?: () => void): SignInForm {
  const runtime = useRuntime();
  const [failure, setFailure] = useState<SignInFailure | null>(null);
  const { control, handleSubmit, resetField, setFocus } = useForm<Credentials>({
    defaultValues: {
      email: selectSessionUser(runtime.store.getState())?.email ?? '',
      password: '',
    },
  });

  async function submitCredentials({ email, password }: Credentials): Promise<void> {
    setFailure(null);
    const result = await signIn(runtime, email, password);
    setFailure(result);
    if (!result) {
      resetField('password');
      onSuccess?.();
    }
  }

  const { handlePress, isRunning } = useExclusivePress(() => handleSubmit(submitCredentials)());

  return {
    control,
    failure,
    focusPassword: () => setFocus('password'),
    isSubmitting: isRunning,
    submitForm: handlePress,
  };
}

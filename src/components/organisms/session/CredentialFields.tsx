import type { ReactElement } from 'react';
import type { Control } from 'react-hook-form';

import Lock from 'lucide-react-native/icons/lock';
import Mail from 'lucide-react-native/icons/mail';
import { useTranslation } from 'react-i18next';

import { FormTextField } from '../../molecules';

const EMAIL_PATTERN = /^\s*[^\s@]+@[^\s@]+\s*$/;

export interface Credentials {
  email: string;
  password: string;
}

interface CredentialFieldProps {
  autoFocus?: boolean;
  control: Control<Credentials>;
  /** Called for the keyboard's return key. */
  onSubmit: () => void;
}

export function EmailField({ control, onSubmit }: CredentialFieldProps): ReactElement {
  const { t } = useTranslation('session');
  return (
    <FormTextField
      autoCapitalize="none"
      autoComplete="username"
      autoCorrect={false}
      control={control}
      icon={Mail}
      keyboardType="email-address"
      label={t('form.email')}
      name="email"
      onSubmitEditing={onSubmit}
      placeholder={t('form.emailPlaceholder')}
      returnKeyType="next"
      rules={{
        pattern: { message: t('form.emailInvalid'), value: EMAIL_PATTERN },
        required: t('form.emailRequired'),
      }}
      submitBehavior="submit"
    />
  );
}

export function PasswordField({
  autoFocus,
  control,
  onSubmit,
}: CredentialFieldProps): ReactElement {
  const { t } = useTranslation('session');
  return (
    <FormTextField
      autoComplete="current-password"
      autoFocus={autoFocus}
      control={control}
      icon={Lock}
      isPassword
      label={t('form.password')}
      name="password"
      onSubmitEditing={onSubmit}
      returnKeyType="go"
      rules={{ required: t('form.passwordRequired') }}
    />
  );
}

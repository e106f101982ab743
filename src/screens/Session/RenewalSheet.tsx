import type { ReactElement } from 'react';

import { useTranslation } from 'react-i18next';

import { AppText, BottomSheet, Button, useFloatingMessage } from '@/components';
import { PasswordField } from '@/components/organisms/session';
import { useStoreSelector } from '@/hooks/app';
import { useSignInForm } from '@/hooks/session';

import { SignInFailureNotice } from './SignInFailureNotice';

/** Mounted only while it is open, so that closing it discards the password. */
export function RenewalSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation('session');
  const showMessage = useFloatingMessage();
  const email = useStoreSelector((state) => state.session.user?.email ?? '');
  const { control, failure, isSubmitting, submitForm } = useSignInForm(() => {
    onClose();
    showMessage({ title: t('renewal.success'), tone: 'success' });
  });

  return (
    <BottomSheet
      footer={<Button isBusy={isSubmitting} label={t('form.signIn')} onPress={submitForm} />}
      isVisible
      onClose={onClose}
      title={t('renewal.title')}
    >
      <AppText tone="secondary">{t('renewal.hint', { email })}</AppText>
      <PasswordField autoFocus control={control} onSubmit={submitForm} />
      {failure && <SignInFailureNotice failure={failure} />}
    </BottomSheet>
  );
}

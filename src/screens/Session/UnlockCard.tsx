import type { ReactElement } from 'react';

import Fingerprint from 'lucide-react-native/icons/fingerprint-pattern';
import { useTranslation } from 'react-i18next';

import { Button, Card, Notice } from '@/components';
import { PasswordField } from '@/components/organisms/session';
import { useBiometricUnlock, useSignInForm } from '@/hooks/session';

import { SignInFailureNotice } from './SignInFailureNotice';

export function UnlockCard({ submitLabel }: { submitLabel: string }): ReactElement {
  const { t } = useTranslation('session');
  const biometrics = useBiometricUnlock();
  const { control, failure, isSubmitting, submitForm } = useSignInForm();

  return (
    <Card>
      {biometrics.canUnlock && (
        <Button
          icon={Fingerprint}
          isBusy={biometrics.isPrompting}
          label={t('lock.biometricUnlock')}
          onPress={biometrics.showPrompt}
        />
      )}
      {biometrics.canUnlock && biometrics.hasFailed && !failure && (
        <Notice message={t('lock.biometricFailed')} tone="danger" />
      )}
      <PasswordField control={control} onSubmit={submitForm} />
      {failure && <SignInFailureNotice failure={failure} />}
      <Button
        isBusy={isSubmitting}
        label={submitLabel}
        onPress={submitForm}
        variant={biometrics.canUnlock ? 'outline' : 'primary'}
      />
    </Card>
  );
}

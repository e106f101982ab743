import type { ReactElement } from 'react';

import { useTranslation } from 'react-i18next';

import type { SignInFailure } from '@/sync/session/signIn';

import { Notice } from '@/components';

export function SignInFailureNotice({ failure }: { failure: SignInFailure }): ReactElement {
  const { t } = useTranslation('session');
  return (
    <Notice
      message={t(`failures.${failure}.message`)}
      title={t(`failures.${failure}.title`)}
      tone="danger"
    />
  );
}

import type { ReactElement } from 'react';

import Phone from 'lucide-react-native/icons/phone';
import PhoneOff from 'lucide-react-native/icons/phone-off';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';

import type { WalkInActions } from '@/hooks/walkIn';
import type { WalkInState } from '@/sync/walkIn';

import { AppText, Button, ButtonRow, IconLine } from '@/components';
import { APPROVAL_TIMEOUT_MINUTES } from '@/hooks/walkIn';

interface HostActionsProps {
  actions: WalkInActions;
  state: WalkInState;
}

/** What the guard can do while the visitor has no approval. */
export function HostActions({ actions, state }: HostActionsProps): ReactElement {
  const { t } = useTranslation('walkIn');
  const buttonProps = { size: 'medium', variant: 'outline' } as const;

  return (
    <>
      <ButtonRow>
        {actions.callHost && (
          <Button
            {...buttonProps}
            icon={Phone}
            label={t('actions.callHost')}
            onPress={actions.callHost}
          />
        )}
        {(state === 'expired' || state === 'unreachable') && (
          <Button
            {...buttonProps}
            icon={RotateCw}
            label={t('actions.askAgain')}
            onPress={actions.repeatRequest}
          />
        )}
        {(state === 'awaiting' || state === 'sending') && (
          <Button
            {...buttonProps}
            icon={Users}
            label={t('actions.nextVisitor')}
            onPress={actions.leaveScreen}
          />
        )}
      </ButtonRow>
      {!actions.callHost && <IconLine icon={PhoneOff} text={t('call.noNumber')} />}
      {state === 'awaiting' && (
        <AppText isCentered tone="secondary" variant="subtitle">
          {t('staysOnDashboard', { minutes: APPROVAL_TIMEOUT_MINUTES })}
        </AppText>
      )}
    </>
  );
}

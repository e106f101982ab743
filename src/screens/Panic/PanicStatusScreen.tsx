import type { ReactElement } from 'react';

import Phone from 'lucide-react-native/icons/phone';
import { useTranslation } from 'react-i18next';

import type { OwnAlertStatus } from '@/store/selectors/panic';
import type { PanicAlert } from '@domain';

import { ActionBar, Button, StackScreen } from '@/components';
import { PanicSteps, PanicSummary } from '@/components/organisms/panic';
import { useRuntime, useStoreSelector, useTimeFormatter } from '@/hooks/app';
import { useEmergencyCall, useRetrySeconds } from '@/hooks/panic';
import { selectIsOffline } from '@/store';

interface PanicStatusScreenProps {
  alert: PanicAlert;
  status: OwnAlertStatus;
}

export function PanicStatusScreen({ alert, status }: PanicStatusScreenProps): ReactElement {
  const { t } = useTranslation(['panic', 'common']);
  const { panic } = useRuntime();
  const { formatTime } = useTimeFormatter();
  const callEmergencyContact = useEmergencyCall();
  const retrySeconds = useRetrySeconds();
  const isOffline = useStoreSelector(selectIsOffline);
  const isSaved = useStoreSelector((state) => state.panic.isSaved);
  const isResolved = status === 'resolved';

  const footer = (callEmergencyContact || isResolved) && (
    <ActionBar>
      {callEmergencyContact && (
        <Button
          icon={Phone}
          label={t('call.label')}
          onPress={callEmergencyContact}
          variant={isResolved ? 'outline' : 'danger'}
        />
      )}
      {isResolved && <Button label={t('common:actions.done')} onPress={panic.closeScreen} />}
    </ActionBar>
  );

  // A resolved alert has the control, so that a new emergency needs no step before the hold.
  return (
    <StackScreen
      footer={footer}
      hasPanicControl={isResolved}
      onBack={panic.closeScreen}
      title={t('title')}
    >
      <PanicSummary alert={alert} retrySeconds={retrySeconds} status={status} />
      <PanicSteps
        alert={alert}
        formatTime={formatTime}
        isOffline={isOffline}
        isSaved={isSaved}
        status={status}
      />
    </StackScreen>
  );
}

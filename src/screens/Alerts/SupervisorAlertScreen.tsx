import type { ReactElement } from 'react';

import Check from 'lucide-react-native/icons/check';
import FileText from 'lucide-react-native/icons/file-text';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { StackRouteProps } from '@/navigation/routes';
import type { SupervisorAlert } from '@domain';

import { ActionBar, Button, SettingsRow, StackScreen } from '@/components';
import { SupervisorAlertDetails } from '@/components/organisms/alerts';
import { useAlertActions, useAlertSyncState, useSupervisorAlert } from '@/hooks/alerts';
import { useNowMs, useTimeFormatter } from '@/hooks/app';

import { NoAlertsView } from './AlertSyncViews';

export function SupervisorAlertScreen({
  navigation,
  route,
}: StackRouteProps<'SupervisorAlert'>): ReactElement {
  const { t } = useTranslation('alerts');
  const { alertId } = route.params;
  const { alert: openAlert, entryEvent, isVisitorInside } = useSupervisorAlert(alertId);
  const { resolveSupervisorAlert } = useAlertActions();
  const { formatDateTime } = useTimeFormatter();
  const nowMs = useNowMs();
  const syncState = useAlertSyncState();
  // Stays on screen until the screen has closed; the cache drops the alert before that.
  const [resolvingAlert, setResolvingAlert] = useState<SupervisorAlert>();
  const alert = openAlert ?? resolvingAlert;
  const isOffline = syncState === 'offline';

  async function resolveAlert(): Promise<void> {
    setResolvingAlert(alert);
    if (!(await resolveSupervisorAlert(alertId))) {
      setResolvingAlert(undefined);
    } else if (navigation.isFocused()) {
      navigation.goBack();
    }
  }

  const footer = alert && (
    <ActionBar reason={isOffline ? t('review.needsConnection') : undefined}>
      <Button
        icon={Check}
        isDisabled={isOffline}
        label={t('actions.resolve')}
        onPress={resolveAlert}
      />
    </ActionBar>
  );

  return (
    <StackScreen footer={footer} onBack={navigation.goBack} title={t('review.title')}>
      {alert ? (
        <SupervisorAlertDetails
          alert={alert}
          entryTimeText={formatDateTime(alert.entryAt, nowMs)}
          isVisitorInside={isVisitorInside}
        />
      ) : (
        <NoAlertsView
          hint={t('review.gone.hint')}
          syncState={syncState}
          title={t('review.gone.title')}
        />
      )}
      {alert && entryEvent && (
        <SettingsRow
          hasChevron
          icon={FileText}
          onPress={() => navigation.navigate('EventDetail', { event: entryEvent })}
          subtitle={t('review.entryRecordHint')}
          title={t('review.entryRecord')}
        />
      )}
    </StackScreen>
  );
}

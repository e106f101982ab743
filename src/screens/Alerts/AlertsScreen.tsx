import type { ReactElement } from 'react';

import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import type { StackRouteProps } from '@/navigation/routes';

import { StackScreen } from '@/components';
import { useAlertSyncState } from '@/hooks/alerts';
import { useStoreSelector } from '@/hooks/app';
import { selectAlertListItems } from '@/store/selectors/alertList';

import { AlertList } from './AlertList';
import { NoAlertsView, OutdatedNotice } from './AlertSyncViews';

export function AlertsScreen({ navigation }: StackRouteProps<'Alerts'>): ReactElement {
  const { t } = useTranslation('alerts');
  const items = useStoreSelector(selectAlertListItems);
  const syncState = useAlertSyncState();
  const isEmpty = items.length === 0;

  const openIncident = useCallback(
    (incidentId: string) => navigation.navigate('IncidentDetail', { incidentId }),
    [navigation],
  );
  const openSupervisorAlert = useCallback(
    (alertId: string) => navigation.navigate('SupervisorAlert', { alertId }),
    [navigation],
  );

  return (
    <StackScreen isScrollable={isEmpty} onBack={navigation.goBack} title={t('title')}>
      {isEmpty ? (
        <NoAlertsView hint={t('empty.hint')} syncState={syncState} title={t('empty.title')} />
      ) : (
        <>
          <OutdatedNotice syncState={syncState} />
          <AlertList
            items={items}
            onOpenIncident={openIncident}
            onOpenSupervisorAlert={openSupervisorAlert}
          />
        </>
      )}
    </StackScreen>
  );
}

import type { NavigationContainerRefWithCurrent } from '@react-navigation/native';

import { useEffect } from 'react';

import type { StackRoutes } from '@/navigation/routes';
import type { PushPayload } from '@domain';

import { useRuntime, useStoreSelector } from '@/hooks/app';
import { selectHasSupervisorRights, selectSessionPhase, updateStatus } from '@/store';

type NavigationRef = NavigationContainerRefWithCurrent<StackRoutes>;

function openSubject(
  navigationRef: NavigationRef,
  payload: PushPayload,
  hasSupervisorRights: boolean,
): void {
  if (payload.kind === 'high_severity_incident') {
    navigationRef.navigate('IncidentDetail', { incidentId: payload.incidentId });
  } else if (payload.kind === 'supervisor_alert' && hasSupervisorRights) {
    navigationRef.navigate('SupervisorAlert', { alertId: payload.alertId });
  } else if (payload.kind === 'panic_alert') {
    navigationRef.navigate('Alerts');
  }
}

/** Opens the subject of the notification that the user opened, once the app is unlocked. */
export function useOpenedPushNavigation(navigationRef: NavigationRef): void {
  const { store } = useRuntime();
  const payload = useStoreSelector((state) =>
    selectSessionPhase(state) === 'active' ? state.status.openedPush : null,
  );

  useEffect(() => {
    if (!payload) {
      return undefined;
    }

    // After an unlock the navigator's state lists the new routes one update later.
    const navigateWhenReady = (): void => {
      const state = store.getState();
      const hasRoutes =
        navigationRef.isReady() && navigationRef.getRootState()?.routeNames.includes('Alerts');
      if (hasRoutes && state.status.openedPush === payload) {
        store.dispatch(updateStatus({ openedPush: null }));
        openSubject(navigationRef, payload, selectHasSupervisorRights(state));
      }
    };

    navigateWhenReady();
    return navigationRef.addListener('state', navigateWhenReady);
  }, [navigationRef, payload, store]);
}

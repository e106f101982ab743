import type { Unsubscribe } from '@/device';
import type { AppState } from '@/store';
import type { PanicAlert } from '@domain';

import { listenToDocument, reconnectListeners } from '@/data/services/queries';
import {
  cacheRecords,
  observeStore,
  removeOutboxItems,
  selectIsAuthenticated,
  selectSessionPhase,
} from '@/store';
import { selectOwnAlert, selectOwnAlertItem } from '@/store/selectors/panic';

import type { SupervisedSource } from '../site/superviseSource';
import type { SyncSource } from '../site/syncSource';
import type { Services } from '../types';

import { superviseSource } from '../site/superviseSource';
import { saveOwnAlert } from './saveOwnAlert';

function selectFollowedAlertId(state: AppState): string | undefined {
  const alert = selectOwnAlert(state);
  const canRead = selectIsAuthenticated(state) && !state.session.accessProblem;
  return canRead && alert?.state !== 'resolved' ? alert?.id : undefined;
}

function mirrorAlert({ device, firebase, store }: Services, alertId: string): SyncSource {
  function applyAlert(alert: PanicAlert): void {
    const isNewlyAcknowledged =
      alert.state === 'acknowledged' && selectOwnAlert(store.getState())?.state === 'sent';
    store.dispatch(cacheRecords({ panicAlerts: [alert] }));
    saveOwnAlert(store, alert);
    // The server holds the alert. A late response would cache it as `sent` after it was resolved.
    store.dispatch(removeOutboxItems([alert.id]));
    if (isNewlyAcknowledged) {
      device.haptics.playVibration('success');
    }
  }

  return ({ onError, setIsCurrent }) =>
    listenToDocument(
      firebase,
      { collectionName: 'panicAlerts', id: alertId },
      (alert) => {
        setIsCurrent(true);
        applyAlert(alert);
      },
      onError,
    );
}

/** Keeps the user's own alert current. The rules allow this read after the session has expired. */
export function followOwnAlert(services: Services): Unsubscribe {
  const { device, firebase, server, store } = services;
  let listener: SupervisedSource | undefined;

  function followAlert(alertId: string | undefined): void {
    listener?.stopSource();
    listener = alertId
      ? superviseSource(mirrorAlert(services, alertId), () => undefined)
      : undefined;
  }

  function reconnectAlertListener(): void {
    if (listener?.hasFailed()) {
      listener.restartSource();
    }
    // Until the session expires, the site sync reconnects the SDK and probes the server.
    if (listener && selectSessionPhase(store.getState()) === 'expired') {
      void reconnectListeners(firebase).catch(() => undefined);
      void server.probeServer();
    }
  }

  const subscriptions = [
    // A delivery shows that the server is reachable, whatever the phone reports.
    observeStore(
      store,
      (state) => selectOwnAlertItem(state) === undefined,
      (isDelivered) => isDelivered && reconnectAlertListener(),
    ),
    device.network.subscribe((isConnected) => isConnected && reconnectAlertListener()),
    device.appState.subscribe(
      (visibility) => visibility === 'foreground' && reconnectAlertListener(),
    ),
    observeStore(store, selectFollowedAlertId, followAlert),
  ];
  return () => {
    subscriptions.forEach((unsubscribe) => unsubscribe());
    listener?.stopSource();
  };
}

import { v4 as createUuid } from 'uuid';

import type { OutboxItem } from '@/store';
import type { PanicAlert } from '@domain';

import { createOutboxItem, requireSessionUser, updatePanic } from '@/store';
import { selectOwnAlert } from '@/store/selectors/panic';

import type { Services } from '../types';

import { saveOwnAlert } from './saveOwnAlert';

const COUNTDOWN_SECONDS = 3;
const SECOND_MS = 1000;
const COUNTDOWN_MS = COUNTDOWN_SECONDS * SECOND_MS;

/** Only the first call of any of these has an effect. */
export interface Countdown {
  /** Withdraws the alert. Returns false when the countdown had already ended. */
  cancelCountdown(): boolean;
  /** Lets the outbox send the alert. */
  finishCountdown(): void;
  /** Leaves the stored alert for the next process, which sends it immediately. */
  stopCountdown(): void;
}

function createPanicAlert({ clock, store }: Services): PanicAlert {
  const { displayName, siteId, userId } = requireSessionUser(store.getState());
  return {
    createdAt: clock.getNowMs(),
    guardId: userId,
    guardName: displayName,
    id: createUuid(),
    siteId,
    state: 'sent',
  };
}

function createAlertItem(alert: PanicAlert): OutboxItem {
  const { createdAt, id } = alert;
  return createOutboxItem({ createdAt, id, kind: 'panic', payload: alert });
}

/** Stores a new alert and sends it after the countdown. Awaits neither storage nor the location. */
export function startCountdown(services: Services): Countdown {
  const { device, outbox, persistence, store } = services;
  const previousAlert = selectOwnAlert(store.getState());
  const alert = createPanicAlert(services);
  const items = [createAlertItem(alert)];
  let countdownSeconds = COUNTDOWN_SECONDS;
  let isRunning = true;

  function holdAlert(heldAlert: PanicAlert): void {
    outbox.holdItems([createAlertItem(heldAlert)]);
    saveOwnAlert(store, heldAlert);
    persistence.flushRecords().then(
      () => store.dispatch(updatePanic({ isSaved: true })),
      // The alert is still sent from memory, and `isSaved` stays false.
      () => undefined,
    );
  }

  function showNextSecond(): void {
    countdownSeconds = Math.max(1, countdownSeconds - 1);
    store.dispatch(updatePanic({ countdownSeconds }));
  }

  function stopCountdown(): void {
    isRunning = false;
    clearTimeout(finishTimer);
    clearInterval(displayTimer);
    unsubscribeFromAppState();
  }

  function finishCountdown(): void {
    if (isRunning) {
      stopCountdown();
      outbox.releaseItems(items);
      store.dispatch(updatePanic({ countdownSeconds: null }));
    }
  }

  function cancelCountdown(): boolean {
    if (!isRunning) {
      return false;
    }
    stopCountdown();
    store.dispatch(updatePanic({ countdownSeconds: null, isScreenOpen: false }));
    saveOwnAlert(store, previousAlert);
    void outbox.withdrawItems(items);
    return true;
  }

  const finishTimer = setTimeout(finishCountdown, COUNTDOWN_MS);
  const displayTimer = setInterval(showNextSecond, SECOND_MS);
  // Timers stop in the background.
  const unsubscribeFromAppState = device.appState.subscribe(
    (visibility) => visibility === 'background' && finishCountdown(),
  );

  store.dispatch(
    updatePanic({ countdownSeconds, isSaved: false, isScreenOpen: true, nextAttemptAt: null }),
  );
  holdAlert(alert);
  void device.location.getCoordinates({ timeoutMs: COUNTDOWN_MS }).then((coordinates) => {
    if (coordinates && isRunning) {
      holdAlert({ ...alert, lat: coordinates.lat, lng: coordinates.lng });
    }
  });

  return { cancelCountdown, finishCountdown, stopCountdown };
}

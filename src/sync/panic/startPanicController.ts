import type { AppState } from '@/store';

import { observeStore, selectSessionUser, updatePanic } from '@/store';
import { selectOwnAlert, selectOwnAlertItem } from '@/store/selectors/panic';
import { PANIC_RESEND_DELAY_MS } from '@domain';

import type { Services } from '../types';
import type { Countdown } from './startCountdown';

import { PANIC_RETRY_DELAY_MS } from '../outbox/createOutbox';
import { followOwnAlert } from './followOwnAlert';
import { saveOwnAlert } from './saveOwnAlert';
import { startCountdown } from './startCountdown';
import { startLocationPrompt } from './startLocationPrompt';

export interface PanicController {
  /** Withdraws the alert. Returns false, and has no effect, after the countdown. */
  cancelAlert(): boolean;
  /** Has no effect during the countdown. Removes a resolved alert from the phone. */
  closeScreen(): void;
  openScreen(): void;
  /** Starts the countdown of a new alert, or shows the alert that is still in progress. */
  raiseAlert(): void;
  /** Ends the countdown early. */
  sendAlertNow(): void;
  stopController(): void;
}

/** True while the outbox or the server's re-send is still delivering the user's alert. */
function isAlertInProgress(state: AppState, nowMs: number): boolean {
  const alert = selectOwnAlert(state);
  const isAwaitingResend =
    alert?.state === 'sent' &&
    nowMs < (alert.receivedAt ?? alert.createdAt) + PANIC_RESEND_DELAY_MS;
  return isAwaitingResend || selectOwnAlertItem(state) !== undefined;
}

/** Raises and follows the user's own panic alert, in every session phase but `signed_out`. */
export function startPanicController(services: Services): PanicController {
  const { clock, device, outbox, store } = services;
  let countdown: Countdown | undefined;

  function openScreen(): void {
    store.dispatch(updatePanic({ isScreenOpen: true }));
  }

  const subscriptions = [
    followOwnAlert(services),
    startLocationPrompt(services),
    observeStore(store, selectSessionUser, (user) => !user && countdown?.stopCountdown()),
    observeStore(
      store,
      (state) => selectOwnAlertItem(state)?.attempts,
      (attempts) =>
        attempts &&
        store.dispatch(updatePanic({ nextAttemptAt: clock.getNowMs() + PANIC_RETRY_DELAY_MS })),
    ),
  ];

  // The previous process ended with the alert undelivered. The outbox sends it without a delay.
  if (selectOwnAlertItem(store.getState())) {
    store.dispatch(updatePanic({ isScreenOpen: true, nextAttemptAt: null }));
  }

  return {
    cancelAlert: () => countdown?.cancelCountdown() ?? false,
    closeScreen() {
      const state = store.getState();
      if (state.panic.countdownSeconds === null) {
        store.dispatch(updatePanic({ isScreenOpen: false }));
        if (selectOwnAlert(state)?.state === 'resolved') {
          saveOwnAlert(store, undefined);
        }
      }
    },
    openScreen,
    raiseAlert() {
      if (isAlertInProgress(store.getState(), clock.getNowMs())) {
        openScreen();
        outbox.skipRetryDelays();
      } else {
        countdown = startCountdown(services);
      }
      device.haptics.playVibration('impact');
    },
    sendAlertNow: () => countdown?.finishCountdown(),
    stopController() {
      countdown?.stopCountdown();
      subscriptions.forEach((unsubscribe) => unsubscribe());
    },
  };
}

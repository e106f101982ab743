import { createSelector } from '@reduxjs/toolkit';

import type { PanicAlert } from '@domain';

import type { AppState } from '../createStore';
import type { OutboxItem } from '../outboxItems';

import { selectActivePanicAlerts } from './alerts';
import { selectNeedsPassword, selectSessionPhase, selectSessionUser } from './session';
import { selectIsOffline, selectOutboxItems } from './sync';

/** The draft that holds the user's latest alert. The cache drops an alert once it is resolved. */
export const OWN_ALERT_DRAFT_KEY = 'panicAlert';

/** `sending`: no attempt has failed yet. `paused`: the outbox sends nothing until a sign-in. */
export type OwnAlertStatus = 'paused' | 'queued' | 'sending' | PanicAlert['state'];

export function selectIsPanicScreenOpen(state: AppState): boolean {
  return state.panic.isScreenOpen;
}

export function selectOwnAlert(state: AppState): PanicAlert | undefined {
  return state.drafts[OWN_ALERT_DRAFT_KEY]?.values as PanicAlert | undefined;
}

/** The outbox item of the user's alert, while the server is not known to hold the alert. */
export function selectOwnAlertItem(state: AppState): OutboxItem | undefined {
  const alert = selectOwnAlert(state);
  return alert && alert.receivedAt === undefined
    ? selectOutboxItems(state).find(({ id }) => id === alert.id)
    : undefined;
}

export function selectOwnAlertStatus(state: AppState): OwnAlertStatus | undefined {
  const item = selectOwnAlertItem(state);
  if (!item) {
    return selectOwnAlert(state)?.state;
  }
  if (state.session.accessProblem || selectNeedsPassword(state)) {
    return 'paused';
  }
  return item.attempts > 0 || selectIsOffline(state) ? 'queued' : 'sending';
}

/** Other users' alerts, newest first. Empty once the session has ended the site's listeners. */
export const selectUnansweredAlerts = createSelector(
  [selectActivePanicAlerts, selectSessionUser, selectSessionPhase],
  (alerts, user, phase) =>
    phase === 'active' || phase === 'locked'
      ? alerts.filter(({ guardId, state }) => state === 'sent' && guardId !== user?.userId)
      : [],
);

import type { AuthIdentity } from '@/data/services/auth';
import type { Unsubscribe } from '@/device';

import { listenToAuthUser } from '@/data/services/auth';
import {
  observeStore,
  selectSessionUser,
  selectTimezone,
  setAccessProblem,
  updateSessionUser,
  updateStatus,
} from '@/store';
import { getSiteDayRange, MINUTE_MS, SESSION_DURATION_MS } from '@domain';

import type { Services } from '../types';

const TICK_INTERVAL_MS = 1000;
const BACKGROUND_LOCK_MS = 5 * MINUTE_MS;

/** Keeps the time-dependent status current: session expiry and the site's day. */
function watchTime({ clock, device, store }: Services): Unsubscribe[] {
  function updateToday(): void {
    store.dispatch(
      updateStatus({ today: getSiteDayRange(selectTimezone(store.getState()), clock.getNowMs()) }),
    );
  }

  function checkTime(): void {
    const { session, status } = store.getState();
    if (!session.user) {
      return;
    }
    const nowMs = clock.getNowMs();
    const isSessionExpired = nowMs >= session.user.signedInAt + SESSION_DURATION_MS;
    if (isSessionExpired !== status.isSessionExpired) {
      // The lock outlasts an expiry that only a wrong phone clock caused.
      store.dispatch(updateStatus({ isLocked: true, isSessionExpired }));
    }
    if (!status.today || nowMs < status.today.startMs || nowMs >= status.today.endMs) {
      updateToday();
    }
  }

  checkTime();
  const tickTimer = setInterval(checkTime, TICK_INTERVAL_MS);
  const progressTimer = setInterval(clock.saveProgress, MINUTE_MS);
  return [
    () => [tickTimer, progressTimer].forEach((timer) => clearInterval(timer)),
    observeStore(store, selectTimezone, updateToday),
    device.appState.subscribe(checkTime),
  ];
}

/** The monotonic clock stops during sleep and the wall clock can be set, so both are measured. */
function watchBackgroundTime({ device, store }: Services): Unsubscribe {
  const { appState, clock } = device;
  let backgroundStart: { monotonicMs: number; wallClockMs: number } | null = null;
  return appState.subscribe((visibility) => {
    const monotonicMs = clock.getMonotonicMs();
    const wallClockMs = clock.getWallClockMs();
    if (visibility === 'background') {
      backgroundStart ??= { monotonicMs, wallClockMs };
    } else if (backgroundStart) {
      const wallClockElapsedMs = wallClockMs - backgroundStart.wallClockMs;
      const elapsedMs = Math.max(wallClockElapsedMs, monotonicMs - backgroundStart.monotonicMs);
      backgroundStart = null;
      if (elapsedMs >= BACKGROUND_LOCK_MS || wallClockElapsedMs < 0) {
        store.dispatch(updateStatus({ isLocked: true }));
      }
    }
  });
}

function watchClaims({ firebase, store }: Services): Unsubscribe {
  function applyIdentity({ role, siteId, userId }: AuthIdentity): void {
    const user = selectSessionUser(store.getState());
    if (user?.userId === userId) {
      store.dispatch(
        role && siteId === user.siteId
          ? updateSessionUser({ role })
          : setAccessProblem('site_changed'),
      );
    }
  }

  return listenToAuthUser(
    firebase,
    (authUserId) => store.dispatch(updateStatus({ authUserId })),
    applyIdentity,
  );
}

/** Locks the app after expiry or a long time in the background, and follows claim changes. */
export function startSessionMonitor(services: Services): Unsubscribe {
  const subscriptions = [
    ...watchTime(services),
    watchBackgroundTime(services),
    watchClaims(services),
  ];
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}

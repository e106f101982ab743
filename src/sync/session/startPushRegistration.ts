import type { Unsubscribe } from '@/device';
import type { AppState } from '@/store';

import { savePushToken } from '@/data/services/users';
import { observeStore, selectSessionUser, updateStatus } from '@/store';

import type { Services } from '../types';

function selectNeedsRegistration({ status }: AppState): boolean {
  return status.isCaughtUp && status.pushState === 'unknown';
}

/** Stores this phone's push token on the user, and keeps the notification that the user opens. */
export function startPushRegistration({ firebase, pushGateway, store }: Services): Unsubscribe {
  async function registerPushToken(): Promise<void> {
    const pushToken = await pushGateway.register();
    const user = selectSessionUser(store.getState());
    if (pushToken && user) {
      await savePushToken(firebase, user.userId, pushToken);
    }
    if (selectSessionUser(store.getState())?.userId === user?.userId) {
      store.dispatch(updateStatus({ pushState: pushToken ? 'registered' : 'unavailable' }));
    }
  }

  const subscriptions = [
    observeStore(store, selectNeedsRegistration, (needsRegistration) => {
      if (needsRegistration) {
        // After a failure the state stays `unknown`, so the next reconnection tries again.
        registerPushToken().catch(() => undefined);
      }
    }),
    pushGateway.onMessage(({ payload, wasOpened }) => {
      if (wasOpened) {
        store.dispatch(updateStatus({ openedPush: payload }));
      }
    }),
  ];
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}

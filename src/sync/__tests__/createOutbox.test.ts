import { createOutboxItem, createStore, selectOutboxItems, startSession } from '@/store';

import { SESSION_USER } from '../../../test/support/records';
import { createOutbox } from '../outbox/createOutbox';

beforeEach(() => jest.useFakeTimers({ now: 0 }));
afterEach(() => jest.useRealTimers());

test('retries a panic alert every 10 seconds, without a backoff', async () => {
  const store = createStore();
  store.dispatch(startSession(SESSION_USER));
  // The client has no Firestore instance, so every attempt fails.
  const firebase = { auth: { currentUser: { uid: SESSION_USER.userId } } };
  const outbox = createOutbox({ firebase, store });
  const item = createOutboxItem({
    createdAt: 0,
    id: 'alert-1',
    kind: 'panic',
    payload: { id: 'alert-1' },
  });
  outbox.holdItems([item]);
  outbox.releaseItems([item]);

  const attemptCounts = [];
  for (const elapsedMs of [9999, 1, 9999, 1]) {
    await jest.advanceTimersByTimeAsync(elapsedMs);
    attemptCounts.push(selectOutboxItems(store.getState())[0].attempts);
  }

  expect(attemptCounts).toEqual([1, 2, 2, 3]);
});

import { getRetryDelayMs } from '@domain';

import { createEntryItem } from '../../../test/support/records';
import { createQueue } from '../outbox/createQueue';

beforeEach(() => jest.useFakeTimers({ now: 0 }));
afterEach(() => jest.useRealTimers());

/** Starts a queue whose one item never leaves it, and records the time of each attempt. */
function startQueue(getAttemptResult) {
  const item = createEntryItem();
  const attemptTimesMs = [];
  const queue = createQueue({
    attemptSend() {
      attemptTimesMs.push(Date.now());
      return getAttemptResult();
    },
    getNextItem: (delayedIds) => (delayedIds.has(item.id) ? undefined : { ...item }),
    getRetryDelayMs,
    onError: () => (item.attempts += 1),
    stallTimeoutMs: 2000,
  });
  queue.sendNextItem();
  return { attemptTimesMs, queue };
}

const failAttempt = async () => 'transient';
const stallAttempt = () => new Promise(() => undefined);

test('retries after 2, 4 and 8 seconds', async () => {
  const { attemptTimesMs } = startQueue(failAttempt);

  await jest.advanceTimersByTimeAsync(15_000);

  expect(attemptTimesMs).toEqual([0, 2000, 6000, 14_000]);
});

test('skipRetryDelays skips the retry delay', async () => {
  const { attemptTimesMs, queue } = startQueue(failAttempt);
  await jest.advanceTimersByTimeAsync(500);

  queue.skipRetryDelays();

  expect(attemptTimesMs).toEqual([0, 500]);
});

test('skipRetryDelays does not duplicate a recent attempt', async () => {
  const { attemptTimesMs, queue } = startQueue(stallAttempt);
  await jest.advanceTimersByTimeAsync(500);

  queue.skipRetryDelays();

  expect(attemptTimesMs).toEqual([0]);
});

test('skipRetryDelays abandons a stalled attempt', async () => {
  const { attemptTimesMs, queue } = startQueue(stallAttempt);
  await jest.advanceTimersByTimeAsync(3000);

  queue.skipRetryDelays();

  expect(attemptTimesMs).toEqual([0, 3000]);
});

test('an attempt that fails after skipRetryDelays is repeated without a delay', async () => {
  const { attemptTimesMs, queue } = startQueue(
    () => new Promise((resolve) => setTimeout(resolve, 100, 'transient')),
  );

  queue.skipRetryDelays();
  await jest.advanceTimersByTimeAsync(1000);

  expect(attemptTimesMs).toEqual([0, 100]);
});

test('a stopped queue makes no further attempt', async () => {
  const { attemptTimesMs, queue } = startQueue(failAttempt);

  queue.stopSending();
  await jest.advanceTimersByTimeAsync(15_000);

  expect(attemptTimesMs).toEqual([0]);
});

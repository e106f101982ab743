import type { OutboxError, OutboxItem } from '@/store';

export interface QueueOptions {
  /** Resolves to null when the server holds the item. Never rejects. */
  attemptSend(item: OutboxItem): Promise<OutboxError | null>;
  /** The next item to send; `delayedIds` are the items that wait for their retry. */
  getNextItem(delayedIds: ReadonlySet<string>): OutboxItem | undefined;
  getRetryDelayMs(attemptCount: number): number;
  onError(item: OutboxItem, error: OutboxError): void;
  /** `skipRetryDelays` abandons an attempt that has lasted this long. */
  stallTimeoutMs: number;
}

export interface Queue {
  /** Sends the items that are ready, unless an attempt is in progress. */
  sendNextItem(): void;
  /** Skips every retry delay. */
  skipRetryDelays(): void;
  stopSending(): void;
}

interface Attempt {
  /** Set when the connection was restored during the attempt, so that a failure has no delay. */
  shouldSkipRetryDelay: boolean;
  startedAt: number;
}

/** Sends one item at a time. */
export function createQueue(options: QueueOptions): Queue {
  const retryTimers = new Map<string, ReturnType<typeof setTimeout>>();
  let currentAttempt: Attempt | null = null;
  let isStopped = false;

  function scheduleRetry({ attempts, id }: OutboxItem): void {
    const timer = setTimeout(
      () => {
        retryTimers.delete(id);
        sendNextItem();
      },
      options.getRetryDelayMs(attempts + 1),
    );
    retryTimers.set(id, timer);
  }

  function clearRetryTimers(): void {
    retryTimers.forEach((timer) => clearTimeout(timer));
    retryTimers.clear();
  }

  async function runAttempt(item: OutboxItem): Promise<void> {
    const attempt = { shouldSkipRetryDelay: false, startedAt: Date.now() };
    currentAttempt = attempt;
    const error = await options.attemptSend(item);
    if (currentAttempt === attempt) {
      if (error) {
        options.onError(item, error);
        if (!attempt.shouldSkipRetryDelay) {
          scheduleRetry(item);
        }
      }
      currentAttempt = null;
    }
    sendNextItem();
  }

  function sendNextItem(): void {
    const item =
      isStopped || currentAttempt ? undefined : options.getNextItem(new Set(retryTimers.keys()));
    if (item) {
      void runAttempt(item);
    }
  }

  return {
    sendNextItem,
    skipRetryDelays() {
      clearRetryTimers();
      if (currentAttempt && Date.now() - currentAttempt.startedAt >= options.stallTimeoutMs) {
        // Safe: the server deduplicates the item if the abandoned attempt arrives later.
        currentAttempt = null;
      } else if (currentAttempt) {
        currentAttempt.shouldSkipRetryDelay = true;
      }
      sendNextItem();
    },
    stopSending() {
      isStopped = true;
      currentAttempt = null;
      clearRetryTimers();
    },
  };
}

import { setTimeout as delay } from 'node:timers/promises';

export const WAIT_TIMEOUT_MS = 30_000;
const POLL_INTERVAL_MS = 50;

/**
 * Polls until `condition` neither throws nor returns false, null or an empty array, and returns its
 * result. A condition that only makes assertions therefore passes when they do.
 */
export async function waitUntil<Result>(
  condition: () => Promise<Result> | Result,
  { timeoutMs = WAIT_TIMEOUT_MS } = {},
): Promise<Exclude<Result, false | null>> {
  const deadlineMs = Date.now() + timeoutMs;
  const timeoutError = new Error(`condition not met within timeoutMs ${timeoutMs}: ${condition}`);
  let lastError: unknown;
  do {
    try {
      const result = await condition();
      if (result !== false && result !== null && !(Array.isArray(result) && result.length === 0)) {
        return result as Exclude<Result, false | null>;
      }
      lastError = timeoutError;
    } catch (error) {
      lastError = error;
    }
    await delay(POLL_INTERVAL_MS);
  } while (Date.now() < deadlineMs);
  throw lastError;
}

import { useNowMs, useRuntime, useStoreSelector } from '@/hooks/app';

const SECOND_MS = 1000;

/** The seconds until the outbox retries the user's alert; 0 while an attempt is due. */
export function useRetrySeconds(): number {
  const { clock } = useRuntime();
  const nextAttemptAt = useStoreSelector((state) => state.panic.nextAttemptAt);
  // The tick is up to a second old when a failure renders this again.
  const nowMs = Math.max(useNowMs(SECOND_MS), clock.getNowMs());
  return Math.max(0, Math.ceil(((nextAttemptAt ?? nowMs) - nowMs) / SECOND_MS));
}

import type { AppStore } from '@/store';
import type { Pass } from '@domain';

import { archiveEvents, evictPasses } from '@/store';
import { DAY_MS, HOUR_MS } from '@domain';

/** How long unusable passes and past events stay on the phone. */
export const RETENTION_MS = 7 * DAY_MS;
/** Covers the site's current day, which lasts at most 25 hours. */
export const RECENT_EVENT_WINDOW_MS = 1.05 * DAY_MS;

function getUnusableSinceMs({ status, updatedAt, validTo }: Pass): number {
  return status === 'active' ? (validTo ?? Infinity) : updatedAt;
}

/** Uses the last server time: a phone clock that is ahead must not evict valid passes. */
export function pruneCache(store: AppStore): void {
  const { clock, passes } = store.getState();
  const retentionStartMs = clock.serverMs - RETENTION_MS;
  const oldPasses = passes.shards
    .flatMap((shard) => Object.values(shard))
    .filter((pass) => getUnusableSinceMs(pass) < retentionStartMs);
  store.dispatch(evictPasses(oldPasses.map(({ id }) => id)));

  // Any change rewrites the whole archive, so its limits advance once an hour.
  const hourStartMs = clock.serverMs - (clock.serverMs % HOUR_MS);
  store.dispatch(
    archiveEvents({
      archiveBeforeMs: hourStartMs - RECENT_EVENT_WINDOW_MS,
      evictBeforeMs: hourStartMs - RETENTION_MS,
    }),
  );
}

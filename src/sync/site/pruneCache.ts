import type { AppStore } from '@/store';
import type { Pass } from '@domain';

import { evictPasses, evictRecords } from '@/store';
import { DAY_MS } from '@domain';

/** How long unusable passes and past events stay on the phone. */
export const RETENTION_MS = 7 * DAY_MS;

function getUnusableSinceMs({ status, updatedAt, validTo }: Pass): number {
  return status === 'active' ? (validTo ?? Infinity) : updatedAt;
}

/** Uses the last server time: a phone clock that is ahead must not evict valid passes. */
export function pruneCache(store: AppStore): void {
  const { cache, clock, passes } = store.getState();
  const retentionStartMs = clock.serverMs - RETENTION_MS;
  const oldPasses = passes.shards
    .flatMap((shard) => Object.values(shard))
    .filter((pass) => getUnusableSinceMs(pass) < retentionStartMs);
  const oldEvents = Object.values(cache.accessEvents).filter(({ at }) => at < retentionStartMs);
  store.dispatch(evictPasses(oldPasses.map(({ id }) => id)));
  store.dispatch(
    evictRecords({ collectionName: 'accessEvents', ids: oldEvents.map(({ id }) => id) }),
  );
}

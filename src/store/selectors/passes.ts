import { createSelector } from '@reduxjs/toolkit';

import type { Pass } from '@domain';

import { consumePass } from '@domain';

import type { AppState } from '../createStore';

import { findPass } from '../slices/passes';

/** Returns `pass` as used when this phone has admitted it, regardless of its `status`. */
export function applyConsumedMark(consumedPassTimes: Record<string, number>, pass: Pass): Pass {
  const usedAt = consumedPassTimes[pass.id];
  return usedAt === undefined || pass.status !== 'active' ? pass : consumePass(pass, usedAt);
}

/** Constant time. Returns a new object for a marked pass, so compare results shallowly. */
export function selectPass(state: AppState, passId: string): Pass | undefined {
  const pass = findPass(state.passes.shards, passId);
  return pass && applyConsumedMark(state.outbox.consumedPassTimes, pass);
}

/** Null until the first download has completed. */
export function selectPassesSyncedAt(state: AppState): number | null {
  return state.passes.download?.syncedAt ?? null;
}

/** Linear in the cache: not for the Dashboard, Scanner or Pass Result. */
export const selectPassCount = createSelector(
  [(state: AppState) => state.passes.shards],
  (shards) => shards.reduce((passCount, shard) => passCount + Object.keys(shard).length, 0),
);

import { createSelector } from '@reduxjs/toolkit';

import type { Pass, TimeRange } from '@domain';

import type { AppState } from '../createStore';

import { applyConsumedMark } from './passes';
import { getSearchKey } from './searchKeys';
import { sortByKey } from './sortByKey';

/** A pass that was used today stays listed, so that a second arrival on it is noticed. */
function isExpectedInRange(pass: Pass, { endMs, startMs }: TimeRange): boolean {
  if (pass.status === 'used') {
    return (pass.usedAt ?? 0) >= startMs;
  }
  return (
    pass.status === 'active' &&
    (pass.validFrom ?? 0) < endMs &&
    (pass.validTo ?? Infinity) >= startMs
  );
}

/** The passes of the site's current day, by name. Sorting computes the search keys in advance. */
export const selectExpectedPasses = createSelector(
  [
    (state: AppState) => state.passes.shards,
    (state: AppState) => state.outbox.consumedPassTimes,
    (state: AppState) => state.status.today,
  ],
  (shards, consumedPassTimes, today) => {
    const passes = shards
      .flatMap((shard) => Object.values(shard))
      .map((pass) => applyConsumedMark(consumedPassTimes, pass))
      .filter((pass) => today !== null && isExpectedInRange(pass, today));
    return sortByKey(passes, (pass) => getSearchKey(pass).words);
  },
);

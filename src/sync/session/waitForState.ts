import type { AppState, AppStore } from '@/store';

import { observeStore } from '@/store';
import { withTimeout } from '@domain';

/** Resolves to true when `isMatch` returns true, or to false after `timeoutMs`. */
export function waitForState(
  store: AppStore,
  isMatch: (state: AppState) => boolean,
  timeoutMs: number,
): Promise<boolean> {
  let unsubscribe: (() => void) | undefined;
  const match = new Promise<boolean>((resolve) => {
    unsubscribe = observeStore(store, isMatch, (hasMatched) => hasMatched && resolve(true));
  });
  return withTimeout(match, timeoutMs)
    .catch(() => false)
    .finally(() => unsubscribe?.());
}

import type { OpenWalkIn } from '@/store/selectors/walkIns';
import type { WalkInState } from '@/sync/walkIn';

import { useNowMs, useStoreSelector } from '@/hooks/app';
import { isWalkInStale, selectOpenWalkIn, selectOpenWalkIns } from '@/store/selectors/walkIns';
import { getWalkInState } from '@/sync/walkIn';

export function useOpenWalkIn(walkInId: string): OpenWalkIn | undefined {
  return useStoreSelector((state) => selectOpenWalkIn(state, walkInId));
}

/** Omits stale walk-ins, which stay stored while the phone is offline. */
export function useOpenWalkIns(): { state: WalkInState; walkIn: OpenWalkIn }[] {
  const nowMs = useNowMs(5000);
  return useStoreSelector(selectOpenWalkIns)
    .filter((walkIn) => !isWalkInStale(walkIn, nowMs))
    .map((walkIn) => ({ state: getWalkInState(walkIn, nowMs), walkIn }));
}

import { useTranslation } from 'react-i18next';

import type { OpenWalkIn } from '@/store/selectors/walkIns';
import type { WalkInState } from '@/sync/walkIn';

import { useNowMs, useStoreSelector, useTimeFormatter } from '@/hooks/app';
import { selectIsOffline } from '@/store';
import { getWalkInState } from '@/sync/walkIn';
import { APPROVAL_TIMEOUT_MS, MINUTE_MS } from '@domain';

export const APPROVAL_TIMEOUT_MINUTES = APPROVAL_TIMEOUT_MS / MINUTE_MS;

interface WalkInStatus {
  detail: string;
  isOffline: boolean;
  state: WalkInState;
}

/** Updates every second, for the elapsed time in `detail`. */
export function useWalkInStatus(walkIn: OpenWalkIn): WalkInStatus {
  const { t } = useTranslation('walkIn');
  const nowMs = useNowMs(1000);
  const { formatElapsedSeconds, formatTime } = useTimeFormatter();
  const { callState, request, unitLabel } = walkIn;
  const state = getWalkInState(walkIn, nowMs);
  const detailKey = state === 'unreachable' && callState === 'failed' ? 'failed' : state;

  return {
    detail: t(`details.${detailKey}`, {
      elapsed: formatElapsedSeconds(Math.max(0, nowMs - (request?.createdAt ?? nowMs))),
      minutes: APPROVAL_TIMEOUT_MINUTES,
      time: formatTime(request?.respondedAt ?? nowMs),
      unit: unitLabel,
    }),
    isOffline: useStoreSelector(selectIsOffline),
    state,
  };
}

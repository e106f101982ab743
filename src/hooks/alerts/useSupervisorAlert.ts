import type { AccessEvent, SupervisorAlert } from '@domain';

import { useStoreSelector } from '@/hooks/app';
import { selectEvent } from '@/store';
import { getEntryEventId } from '@domain';

interface SupervisorAlertRecords {
  /** Undefined once the alert is resolved, and before it is downloaded. */
  alert: SupervisorAlert | undefined;
  entryEvent: AccessEvent | undefined;
  isVisitorInside: boolean;
}

/** `alertId` is also the id of the visit. */
export function useSupervisorAlert(alertId: string): SupervisorAlertRecords {
  const alert = useStoreSelector(({ cache }) => cache.supervisorAlerts[alertId]);
  return {
    alert: alert?.state === 'open' ? alert : undefined,
    entryEvent: useStoreSelector((state) => selectEvent(state, getEntryEventId(alertId))),
    isVisitorInside: useStoreSelector(({ cache }) => cache.visits[alertId]?.state === 'inside'),
  };
}

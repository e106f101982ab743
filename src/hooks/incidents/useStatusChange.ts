import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { StatusChangeBlocker } from '@/store/selectors/incidents';
import type { StatusChangeFailure } from '@/sync/incidents/changeIncidentStatus';
import type { Incident, IncidentStatus } from '@domain';

import { useFloatingMessage } from '@/components';
import { useRuntime, useStoreSelector } from '@/hooks/app';
import { selectHasSupervisorRights } from '@/store';
import { selectStatusChangeBlocker } from '@/store/selectors/incidents';
import { changeIncidentStatus } from '@/sync/incidents/changeIncidentStatus';
import { getNextIncidentStatus } from '@domain';

type TargetStatus = Exclude<IncidentStatus, 'open'>;

export interface StatusChange {
  blocker: null | StatusChangeBlocker;
  changeStatus: (status: TargetStatus, resolutionNote?: string) => Promise<void>;
  failure: null | StatusChangeFailure;
  /** Null for a guard, and for a closed incident. */
  nextStatus: null | TargetStatus;
}

export function useStatusChange({ id, status: currentStatus }: Incident): StatusChange {
  const { t } = useTranslation('incidents');
  const runtime = useRuntime();
  const showMessage = useFloatingMessage();
  const hasSupervisorRights = useStoreSelector(selectHasSupervisorRights);
  const [failure, setFailure] = useState<null | StatusChangeFailure>(null);
  const nextStatus = getNextIncidentStatus(currentStatus);

  return {
    blocker: useStoreSelector((state) => selectStatusChangeBlocker(state, id)),
    async changeStatus(status, resolutionNote) {
      setFailure(null);
      const result = await changeIncidentStatus(runtime, {
        incidentId: id,
        resolutionNote,
        status,
      });
      setFailure(result);
      if (!result) {
        showMessage({ title: t(`status.changed.${status}`), tone: 'success' });
      }
    },
    failure,
    nextStatus: hasSupervisorRights && nextStatus !== 'open' ? nextStatus : null,
  };
}

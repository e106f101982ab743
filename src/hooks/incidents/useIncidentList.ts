import { useMemo, useState } from 'react';

import type { IncidentUploadState } from '@/store/selectors/incidents';
import type { Incident, IncidentStatus } from '@domain';

import { useStoreSelector } from '@/hooks/app';
import { selectIncidents, selectIsOffline } from '@/store';
import { selectIncidentUploadStates } from '@/store/selectors/incidents';
import { CLOSED_INCIDENT_COUNT } from '@domain';

interface IncidentList {
  /** Present when the closed incidents in `incidents` have reached the download limit. */
  closedLimit?: number;
  /** True when the site has an incident of any status. */
  hasIncidents: boolean;
  /** The incidents that match `statusFilter`, newest first. */
  incidents: Incident[];
  isLoaded: boolean;
  isOffline: boolean;
  setStatusFilter: (status: IncidentStatus | null) => void;
  statusFilter: IncidentStatus | null;
  uploadStates: ReadonlyMap<string, IncidentUploadState>;
}

export function useIncidentList(): IncidentList {
  const allIncidents = useStoreSelector(selectIncidents);
  const [statusFilter, setStatusFilter] = useState<IncidentStatus | null>(null);
  const incidents = useMemo(
    () => allIncidents.filter(({ status }) => statusFilter === null || status === statusFilter),
    [allIncidents, statusFilter],
  );
  const closedCount = incidents.filter(({ status }) => status === 'closed').length;

  return {
    closedLimit: closedCount >= CLOSED_INCIDENT_COUNT ? CLOSED_INCIDENT_COUNT : undefined,
    hasIncidents: allIncidents.length > 0,
    incidents,
    isLoaded: useStoreSelector((state) => state.cache.loadedCollections.incidents ?? false),
    isOffline: useStoreSelector(selectIsOffline),
    setStatusFilter,
    statusFilter,
    uploadStates: useStoreSelector(selectIncidentUploadStates),
  };
}

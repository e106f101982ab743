import type { Incident } from './entities';
import type { IncidentStatus } from './enums';

import { INCIDENT_STATUSES } from './enums';

/** Returns null for `closed`, the last status. */
export function getNextIncidentStatus(status: IncidentStatus): IncidentStatus | null {
  return INCIDENT_STATUSES[INCIDENT_STATUSES.indexOf(status) + 1] ?? null;
}

/** True when `incident` counts as an active alert. */
export function isAlertIncident(incident: Incident): boolean {
  return incident.severity === 'high' && incident.status === 'open';
}

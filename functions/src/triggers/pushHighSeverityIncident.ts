import type { Incident } from '@domain';

import { isAlertIncident } from '@domain';

import type { PushContext } from '../push';

import { pushToSupervisors } from '../push';
import { runWithLease } from './runWithLease';

export async function pushHighSeverityIncident(
  context: PushContext,
  incident: Incident,
): Promise<void> {
  if (!isAlertIncident(incident)) {
    return;
  }
  const { id, reportedBy, siteId, title } = incident;
  await runWithLease(context.firestore, `incident-${id}`, () =>
    pushToSupervisors(
      context,
      { excludedUserId: reportedBy, siteId },
      { incidentId: id, kind: 'high_severity_incident', title },
    ),
  );
}

import type { Incident } from '@domain';

import { createOutboxItem, requireSessionUser } from '@/store';

import type { Services } from '../types';

import { createPhotoItems } from '../records/createPhotoItems';

/** `id` is a uuid; reporting the same id again has no effect on the server. */
export type IncidentReport = Pick<
  Incident,
  | 'category'
  | 'description'
  | 'id'
  | 'lat'
  | 'lng'
  | 'locationText'
  | 'photoKeys'
  | 'severity'
  | 'title'
>;

/** Resolves when the incident is on disk. Rejects, and records nothing, when storage fails. */
export function reportIncident(
  { clock, outbox, store }: Services,
  report: IncidentReport,
): Promise<void> {
  const { displayName, siteId, userId } = requireSessionUser(store.getState());
  const createdAt = clock.getNowMs();
  const incident: Incident = {
    ...report,
    createdAt,
    reportedBy: userId,
    reportedByName: displayName,
    siteId,
    status: 'open',
    statusHistory: [],
    updatedAt: createdAt,
  };
  const item = createOutboxItem({
    createdAt,
    id: incident.id,
    kind: 'incident',
    payload: incident,
  });
  return outbox.enqueueItems([item, ...createPhotoItems(item, incident.photoKeys)]);
}

import type { Site } from '@domain';

import type { AdminServices } from './types';

import { getReference } from '../../functions/src/records';
import { parseSite } from './fields';
import { getSite } from './getSite';

/** An undefined field keeps its value. An empty `emergencyPhone` removes the number. */
export type SiteChanges = Partial<Omit<Site, 'id'>>;

export async function updateSite(
  services: AdminServices,
  siteId: string,
  changes: SiteChanges,
): Promise<Site> {
  const storedSite = await getSite(services, siteId);
  const site = parseSite({
    emergencyPhone: changes.emergencyPhone ?? storedSite.emergencyPhone,
    id: siteId,
    maxVisitHours: changes.maxVisitHours ?? storedSite.maxVisitHours,
    name: changes.name ?? storedSite.name,
    photoRequired: changes.photoRequired ?? storedSite.photoRequired,
    timezone: changes.timezone ?? storedSite.timezone,
  });
  await getReference(services.firestore, 'sites', siteId).set(site);
  return site;
}

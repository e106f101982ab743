import type { User } from '@domain';

import type { AdminServices } from './types';

import { getSite } from './getSite';

/** A site assignment requires a staff role and an existing site. */
export async function verifyAssignment(
  services: AdminServices,
  { role, siteId }: Pick<User, 'role' | 'siteId'>,
): Promise<void> {
  if (siteId === undefined) {
    return;
  }
  if (role === undefined) {
    throw new Error(`site "${siteId}" requires a staff role; a resident belongs to units instead`);
  }
  await getSite(services, siteId);
}

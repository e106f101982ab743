import type { Site } from '@domain';

import type { AdminServices } from './types';

import { findRecord, getReference } from '../../functions/src/records';
import { parseSiteId } from './fields';

export async function getSite({ firestore }: AdminServices, siteId: string): Promise<Site> {
  const site = await findRecord(getReference(firestore, 'sites', parseSiteId(siteId)));
  if (!site) {
    throw new Error(`site "${siteId}" does not exist; list-sites prints the site ids`);
  }
  return site;
}

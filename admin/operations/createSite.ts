import type { Site } from '@domain';

import type { AdminServices } from './types';

import { getCollection } from '../../functions/src/records';
import { parseSite } from './fields';

/** `id` defaults to a generated id and `photoRequired` to false. */
export type SiteInput = Partial<Site> & Pick<Site, 'name' | 'timezone'>;

export async function createSite({ firestore }: AdminServices, input: SiteInput): Promise<Site> {
  const sites = getCollection(firestore, 'sites');
  const site = parseSite({
    ...input,
    id: input.id ?? sites.doc().id,
    photoRequired: input.photoRequired ?? false,
  });
  const reference = sites.doc(site.id);
  if ((await reference.get()).exists) {
    throw new Error(`site "${site.id}" already exists; update-site changes it`);
  }
  await reference.create(site);
  return site;
}

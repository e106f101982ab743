import type { Site } from '@domain';

import { fromDocumentData } from '@domain';

import type { AdminServices } from './types';

export async function getSite({ firestore }: AdminServices, siteId: string): Promise<Site> {
  const data = (await firestore.collection('sites').doc(siteId).get()).data();
  if (!data) {
    throw new Error(`site "${siteId}" does not exist; list-sites prints the site ids`);
  }
  return fromDocumentData<Site>(data);
}

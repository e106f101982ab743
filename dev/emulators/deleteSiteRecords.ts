import type { Firestore } from 'firebase-admin/firestore';

import type { CollectionName } from '@domain';

const SITE_COLLECTIONS: CollectionName[] = [
  'accessEvents',
  'incidents',
  'passes',
  'units',
  'visits',
];

/** The emulator scans a whole collection for each query, so leftover records slow every later run. */
export async function deleteSiteRecords(firestore: Firestore, siteId: string): Promise<void> {
  const snapshots = await Promise.all(
    SITE_COLLECTIONS.map((name) =>
      firestore.collection(name).where('siteId', '==', siteId).select().get(),
    ),
  );
  const batch = firestore.batch();
  snapshots.flatMap(({ docs }) => docs).forEach(({ ref }) => batch.delete(ref));
  await batch.commit();
}

import type { Query } from 'firebase-admin/firestore';

export const PAGE_SIZE = 1000;

/** Yields the records of `query` one page at a time. The last page may be empty. */
export async function* readPages<StoredRecord>(
  query: Query<StoredRecord>,
): AsyncGenerator<StoredRecord[]> {
  let pageQuery = query.limit(PAGE_SIZE);
  for (;;) {
    const { docs } = await pageQuery.get();
    yield docs.map((document) => document.data());
    if (docs.length < PAGE_SIZE) {
      return;
    }
    pageQuery = query.startAfter(docs[PAGE_SIZE - 1]).limit(PAGE_SIZE);
  }
}

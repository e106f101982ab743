import type { Query, QueryDocumentSnapshot } from 'firebase-admin/firestore';

const DEFAULT_PAGE_SIZE = 1000;

/** Yields the documents of `query` one page at a time. The last page may be empty. */
export async function* readPages(
  query: Query,
  pageSize = DEFAULT_PAGE_SIZE,
): AsyncGenerator<QueryDocumentSnapshot[]> {
  let pageQuery = query.limit(pageSize);
  for (;;) {
    const { docs } = await pageQuery.get();
    yield docs;
    if (docs.length < pageSize) {
      return;
    }
    pageQuery = pageQuery.startAfter(docs[pageSize - 1]);
  }
}

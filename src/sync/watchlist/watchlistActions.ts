import type { ErrorClass } from '@/data/firebase/errors';
import type { CallableRequest } from '@domain';

import { cacheRecords, evictRecords } from '@/store';

import type { Services } from '../types';

// Changes are never queued: a confirmation must mean that the other phones can receive the change.

/** Resolves to the class of the failure, or to null on success. */
export async function addWatchlistEntry(
  { server, store }: Services,
  request: CallableRequest<'addWatchlistEntry'>,
): Promise<ErrorClass | null> {
  try {
    const { entry } = await server.callFunction('addWatchlistEntry', request);
    store.dispatch(cacheRecords({ watchlistEntries: [entry] }));
    return null;
  } catch (error) {
    return server.diagnoseError(error);
  }
}

/** Resolves to the class of the failure, or to null on success. */
export async function removeWatchlistEntry(
  { server, store }: Services,
  entryId: string,
): Promise<ErrorClass | null> {
  try {
    await server.callFunction('removeWatchlistEntry', { entryId });
    store.dispatch(evictRecords({ collectionName: 'watchlistEntries', ids: [entryId] }));
    return null;
  } catch (error) {
    return server.diagnoseError(error);
  }
}

import type { HistoryCriteria } from '@/data/services/historyQuery';
import type { Page, PageCursor } from '@/data/services/queries';

import { getErrorCode } from '@/data/firebase/errors';
import { defineHistoryQuery } from '@/data/services/historyQuery';
import { fetchPage } from '@/data/services/queries';
import { requireSessionUser } from '@/store';

import type { Services } from '../types';

export async function fetchHistoryPage(
  { firebase, server, store }: Services,
  criteria: HistoryCriteria,
  cursor?: PageCursor,
): Promise<Page<'accessEvents'>> {
  const definition = defineHistoryQuery(requireSessionUser(store.getState()).siteId, criteria);
  try {
    return await fetchPage(firebase, definition, cursor);
  } catch (error) {
    // The probe switches the app to offline when the server cannot be reached.
    const serverProbe = server.probeServer();
    // Reconnecting the listeners fails a query in progress with `unavailable`.
    if (getErrorCode(error) === 'unavailable' && (await serverProbe) === null) {
      return fetchPage(firebase, definition, cursor);
    }
    throw error;
  }
}

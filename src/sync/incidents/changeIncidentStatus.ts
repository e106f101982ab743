import type { ErrorClass } from '@/data/firebase/errors';
import type { CallableRequest } from '@domain';

import { cacheRecords } from '@/store';

import type { Services } from '../types';

export type StatusChangeFailure = 'stale' | ErrorClass;

/**
 * Never queued: only the server can check whether `status` is still the next step.
 * Resolves to the failure, or to null on success. A stale change also caches the current incident.
 */
export async function changeIncidentStatus(
  { server, store }: Services,
  request: CallableRequest<'updateIncidentStatus'>,
): Promise<null | StatusChangeFailure> {
  try {
    const { incident, outcome } = await server.callFunction('updateIncidentStatus', request);
    store.dispatch(cacheRecords({ incidents: [incident] }));
    return outcome === 'stale' ? 'stale' : null;
  } catch (error) {
    return server.diagnoseError(error);
  }
}

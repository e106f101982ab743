import type { Visit } from '@domain';

import { requireSessionUser, selectInsideVisitOfPass } from '@/store';
import { parseQrPayload, parseShortCode } from '@domain';

import type { Services } from '../types';

import { validateOnline } from './validateOnline';

const SHORT_CODE_TIMEOUT_MS = 5000;

export type OpenVisitProblem = 'invalid_code' | 'no_connection' | 'not_inside';
export type OpenVisitLookup = { problem: OpenVisitProblem } | { visit: Visit };

function findVisitOfPass({ store }: Services, passId: string): OpenVisitLookup {
  const visit = selectInsideVisitOfPass(store.getState(), passId);
  return visit ? { visit } : { problem: 'not_inside' };
}

/** Ignores whether the pass is still valid, and records nothing. Only a short code needs the server. */
export async function findOpenVisit(services: Services, text: string): Promise<OpenVisitLookup> {
  const shortCode = parseShortCode(text);
  if (shortCode) {
    const result = await validateOnline(services, shortCode, SHORT_CODE_TIMEOUT_MS);
    if (result?.pass) {
      return findVisitOfPass(services, result.pass.id);
    }
    return { problem: result?.status === 'rejected' ? 'invalid_code' : 'no_connection' };
  }
  const payload = parseQrPayload(text);
  return payload?.siteId === requireSessionUser(services.store.getState()).siteId
    ? findVisitOfPass(services, payload.passId)
    : { problem: 'invalid_code' };
}

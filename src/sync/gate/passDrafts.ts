import type { Draft } from '@/store';

import { removeDraft, selectInsideVisitOfPass } from '@/store';
import { MINUTE_MS } from '@domain';

import type { Services } from '../types';

import { discardPhoto } from '../photos/discardPhoto';

const DRAFT_KEY_PREFIX = 'passResult:';
export const PASS_DRAFT_LIFETIME_MS = 15 * MINUTE_MS;

export interface PassDraftValues {
  companions: string;
  plate: string;
  savedAt: number;
  watchlistNote: string;
}

export function getPassDraftKey(passId: string): string {
  return `${DRAFT_KEY_PREFIX}${passId}`;
}

/** Discards each Pass Result draft that is too old, or whose visitor has entered since. */
export function discardStalePassDrafts(services: Services): void {
  const { clock, store } = services;
  const state = store.getState();
  const passDrafts = Object.entries(state.drafts).filter(([draftKey]) =>
    draftKey.startsWith(DRAFT_KEY_PREFIX),
  ) as [string, Draft<PassDraftValues>][];

  for (const [draftKey, { photoKeys, values }] of passDrafts) {
    const visit = selectInsideVisitOfPass(state, draftKey.slice(DRAFT_KEY_PREFIX.length));
    const hasEntered = visit !== undefined && visit.entryAt >= values.savedAt;
    if (hasEntered || clock.getNowMs() - values.savedAt > PASS_DRAFT_LIFETIME_MS) {
      photoKeys.forEach((photoKey) => discardPhoto(services, photoKey));
      store.dispatch(removeDraft(draftKey));
    }
  }
}

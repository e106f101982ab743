import type { SessionUser } from '@/store';

import { refreshIdToken } from '@/data/services/auth';
import { listenToDocument } from '@/data/services/queries';
import { cacheSite, setAccessProblem, updateSessionUser } from '@/store';
import { truncateName } from '@domain';

import type { Services } from '../types';
import type { SyncSource } from './syncSource';

export function mirrorSite({ firebase, store }: Services, { siteId }: SessionUser): SyncSource {
  return ({ onError, setIsCurrent }) =>
    listenToDocument(
      firebase,
      { collectionName: 'sites', id: siteId },
      (site) => {
        store.dispatch(cacheSite(site));
        setIsCurrent(true);
      },
      onError,
    );
}

/** Follows the user document, because a token stays valid for an hour after the account changes. */
export function mirrorAccount({ firebase, store }: Services, sessionUser: SessionUser): SyncSource {
  return ({ onError, setIsCurrent }) =>
    listenToDocument(
      firebase,
      { collectionName: 'users', id: sessionUser.userId },
      ({ disabled, displayName, role, siteId }) => {
        setIsCurrent(true);
        store.dispatch(updateSessionUser({ displayName: truncateName(displayName) }));
        if (disabled) {
          store.dispatch(setAccessProblem('account_disabled'));
        } else if (!role || siteId !== sessionUser.siteId) {
          store.dispatch(setAccessProblem('site_changed'));
        } else if (role !== sessionUser.role) {
          refreshIdToken(firebase).catch(onError);
        }
      },
      onError,
    );
}

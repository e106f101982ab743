import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';

import type { ExpectedPassSummary } from '@/components/organisms/walkIn';
import type { WalkInVisitor } from '@/store/selectors/walkIns';
import type { WatchlistEntry } from '@domain';

import { useNowMs, useStoreSelector, useTimeFormatter } from '@/hooks/app';
import { useWatchlistMatches } from '@/hooks/watchlist';
import { selectInsideVisitOfPass, selectPass, selectSite } from '@/store';
import { getPassRejectionReason, isPhotoRequired, MAX_NOTE_LENGTH } from '@domain';

export interface AdmissionChecks {
  /** Why the visitor cannot be admitted yet, as text for the guard. */
  disabledReason?: string;
  expectedPass?: ExpectedPassSummary;
  isPhotoMissing: boolean;
  watchlistMatches: WatchlistEntry[];
}

export function useAdmissionChecks(visitor: WalkInVisitor): AdmissionChecks {
  const { t } = useTranslation(['walkIn', 'watchlist']);
  const { passId, photoKey, watchlistNote = '' } = visitor;
  const nowMs = useNowMs();
  const { formatTimestamp, formatValidityWindow } = useTimeFormatter();
  const site = useStoreSelector(selectSite);
  const pass = useStoreSelector(
    (state) => (passId ? selectPass(state, passId) : undefined),
    shallowEqual,
  );
  const openVisit = useStoreSelector((state) => pass && selectInsideVisitOfPass(state, pass.id));
  const watchlistMatches = useWatchlistMatches(visitor);

  const isPhotoMissing = isPhotoRequired(site, pass) && photoKey === undefined;
  const noteLength = watchlistNote.trim().length;
  const isNoteInvalid =
    watchlistMatches.length > 0 && (noteLength === 0 || noteLength > MAX_NOTE_LENGTH);
  const noteReason = isNoteInvalid ? t('watchlist:warning.noteRequired') : undefined;

  return {
    disabledReason: isPhotoMissing ? t('form.photoRequired') : noteReason,
    expectedPass: pass && {
      insideSinceText: openVisit && formatTimestamp(openVisit.entryAt, nowMs),
      rejectionReason: getPassRejectionReason(pass, nowMs),
      type: pass.type,
      validityText: formatValidityWindow(pass, nowMs),
    },
    isPhotoMissing,
    watchlistMatches,
  };
}

import type { UseFormReturn } from 'react-hook-form';

import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { GuardDenial } from '@/components/organisms/gate';
import type { AppNavigation } from '@/navigation/routes';
import type { Scan } from '@/sync/gate/createScan';
import type { AdmissionProblem, Pass, WatchlistEntry } from '@domain';

import { useFloatingMessage } from '@/components';
import { parseVehicleValues } from '@/components/organisms/gate';
import { useRuntime, useStoreSelector } from '@/hooks/app';
import { useWatchlistMatches } from '@/hooks/watchlist';
import { selectSite } from '@/store';
import { isScanRejection } from '@/sync/gate/validationResult';
import { isPhotoRequired, MAX_NOTE_LENGTH } from '@domain';

import type { PassFormValues } from './usePassForm';

import { useFinishEntry } from './useFinishEntry';
import { usePassForm } from './usePassForm';

type AdmissionFailure = 'storage_failed' | AdmissionProblem;

export interface PassDecision {
  admitEntry(): Promise<void>;
  /** Rejects when storage fails. */
  denyEntry(denial: GuardDenial): Promise<void>;
  /** What the guard must supply before Admit. */
  disabledReason?: string;
  /** Why the last Admit recorded nothing, although the pass is valid. */
  failureMessage?: string;
  form: UseFormReturn<PassFormValues>;
  needsPhoto: boolean;
  needsWatchlistNote: boolean;
  watchlistMatches: WatchlistEntry[];
}

const FAILURE_MESSAGE_KEYS: Partial<
  Record<AdmissionFailure, 'photoRejected' | 'storageFailed' | 'watchlistRejected'>
> = {
  photo_missing: 'photoRejected',
  storage_failed: 'storageFailed',
  watchlist_match: 'watchlistRejected',
};

/** The form of Pass Result, with Admit and Deny. */
export function usePassDecision(scan: Scan, pass: Pass | undefined): PassDecision {
  const { t } = useTranslation(['gate', 'common']);
  const { device, syncNow } = useRuntime();
  const navigation = useNavigation<AppNavigation>();
  const showMessage = useFloatingMessage();
  const { confirmAdmission, returnToDashboard } = useFinishEntry();
  const site = useStoreSelector(selectSite);
  const [failure, setFailure] = useState<AdmissionFailure>();
  const { form, removeDraft } = usePassForm(pass?.id);
  const [plate, [photoKey], noteText] = useWatch({
    control: form.control,
    name: ['plate', 'photoKeys', 'watchlistNote'],
  });
  const visitorName = pass?.visitorName ?? '';
  const watchlistMatches = useWatchlistMatches({ plate, visitorName });

  // The server can report a requirement that is not cached yet.
  const needsPhoto = isPhotoRequired(site, pass) || failure === 'photo_missing';
  const needsWatchlistNote = watchlistMatches.length > 0 || failure === 'watchlist_match';
  const watchlistNote = needsWatchlistNote ? noteText.trim() : undefined;

  function getDisabledReason(): string | undefined {
    if (needsPhoto && !photoKey) {
      return t('admission.photoRequired');
    }
    if (watchlistNote === '') {
      return t('admission.watchlistNoteRequired');
    }
    const isNoteTooLong = watchlistNote !== undefined && watchlistNote.length > MAX_NOTE_LENGTH;
    return isNoteTooLong ? t('common:fields.tooLong', { max: MAX_NOTE_LENGTH }) : undefined;
  }

  function reportFailure(nextFailure: AdmissionFailure): void {
    // The screen's own error is not visible to a guard who left during Admit.
    if (!navigation.isFocused()) {
      showMessage({ description: visitorName, title: t('admission.notAdmitted'), tone: 'danger' });
    }
    if (nextFailure === 'storage_failed' || !isScanRejection(nextFailure)) {
      device.haptics.playVibration('error');
      setFailure(nextFailure);
    }
    if (nextFailure === 'watchlist_match') {
      void syncNow();
    }
  }

  const admitEntry = form.handleSubmit(async (values) => {
    const admission = await scan
      .admitEntry({ ...parseVehicleValues(values), photoKey, watchlistNote })
      .catch(() => ({ outcome: 'rejected', problem: 'storage_failed' }) as const);
    if (admission?.outcome === 'admitted') {
      removeDraft();
      confirmAdmission(visitorName);
    } else if (admission) {
      reportFailure(admission.problem);
    }
  });

  async function denyEntry(denial: GuardDenial): Promise<void> {
    if (await scan.denyEntry({ ...denial, ...parseVehicleValues(form.getValues()), photoKey })) {
      removeDraft();
      returnToDashboard({ description: visitorName, title: t('admission.denied'), tone: 'info' });
    }
  }

  return {
    admitEntry,
    denyEntry,
    disabledReason: getDisabledReason(),
    failureMessage: failure && t(`admission.${FAILURE_MESSAGE_KEYS[failure] ?? 'refused'}`),
    form,
    needsPhoto,
    needsWatchlistNote,
    watchlistMatches,
  };
}

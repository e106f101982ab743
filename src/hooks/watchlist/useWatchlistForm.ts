import type { Control } from 'react-hook-form';

import { useEffect, useRef, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';

import type { ErrorClass } from '@/data/firebase/errors';

import { useFloatingMessage } from '@/components';
import { useDraft, useRuntime } from '@/hooks/app';
import { selectWatchlistEntries } from '@/store';
import { addWatchlistEntry } from '@/sync/watchlist/watchlistActions';
import { MAX_NAME_LENGTH, MAX_NOTE_LENGTH } from '@domain';

import type { WatchlistValues } from './watchlistValues';

import { getValueProblem, normalizeWatchlistValue } from './watchlistValues';

const EMPTY_VALUES: WatchlistValues = { kind: 'name', reason: '', value: '' };

interface WatchlistForm {
  control: Control<WatchlistValues>;
  failure: ErrorClass | null;
  submitForm: () => Promise<void>;
  validateReason: (reason: string) => string | true;
  validateValue: (value: string, values: WatchlistValues) => string | true;
}

export function useWatchlistForm(onAdded: () => void): WatchlistForm {
  const { t } = useTranslation(['watchlist', 'common']);
  const runtime = useRuntime();
  const showMessage = useFloatingMessage();
  const draft = useDraft<WatchlistValues>('watchlistEntry');
  const [failure, setFailure] = useState<ErrorClass | null>(null);
  // A retry of unchanged values reuses its id, so that a lost response adds no second entry.
  const entryId = useRef<null | string>(null);
  const { control, handleSubmit, subscribe } = useForm<WatchlistValues>({
    defaultValues: draft.readDraft()?.values ?? EMPTY_VALUES,
  });

  useEffect(
    () =>
      subscribe({
        callback: ({ values }) => {
          entryId.current = null;
          draft.saveValues(values);
        },
        formState: { values: true },
      }),
    [draft, subscribe],
  );

  async function saveEntry({ kind, reason, value: text }: WatchlistValues): Promise<void> {
    const value = normalizeWatchlistValue(kind, text);
    entryId.current ??= createUuid();
    setFailure(null);
    const request = { id: entryId.current, kind, reason: reason.trim(), value };
    const errorClass = await addWatchlistEntry(runtime, request);
    setFailure(errorClass);
    if (!errorClass) {
      draft.clearDraft();
      showMessage({ description: value, title: t('add.added'), tone: 'success' });
      onAdded();
    }
  }

  return {
    control,
    failure,
    submitForm: handleSubmit(saveEntry),
    validateReason(reason) {
      const { length } = reason.trim();
      if (length > MAX_NOTE_LENGTH) {
        return t('common:fields.tooLong', { max: MAX_NOTE_LENGTH });
      }
      return length > 0 || t('add.reasonRequired');
    },
    validateValue(value, { kind }) {
      const entries = selectWatchlistEntries(runtime.store.getState());
      const problem = getValueProblem(kind, value, entries);
      if (problem === 'nameTooLong') {
        return t('common:fields.tooLong', { max: MAX_NAME_LENGTH });
      }
      return problem === null || t(`add.${problem}`);
    },
  };
}

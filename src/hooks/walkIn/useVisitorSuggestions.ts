import type { UseFormReturn } from 'react-hook-form';

import { useEffect, useMemo, useState } from 'react';
import { Keyboard } from 'react-native';

import type { AccessEvent } from '@domain';

import { useStoreSelector } from '@/hooks/app';
import { filterBySearchQuery } from '@/store';
import { selectRecentVisitors } from '@/store/selectors/manualEntry';
import { foldText } from '@domain';

import type { ManualEntryValues } from './manualEntryValues';

const MAX_SUGGESTION_COUNT = 3;
const MIN_QUERY_LENGTH = 2;

interface TypedQuery {
  fieldName: 'plate' | 'visitorName';
  text: string;
}

export interface VisitorSuggestions {
  applySuggestion(entry: AccessEvent): void;
  /** The latest entries of the matching visitors. */
  entries: AccessEvent[];
  /** The field that the guard is typing in. */
  fieldName?: TypedQuery['fieldName'];
}

export function useVisitorSuggestions({
  getValues,
  reset,
  subscribe,
}: UseFormReturn<ManualEntryValues>): VisitorSuggestions {
  const recentVisitors = useStoreSelector(selectRecentVisitors);
  const [query, setQuery] = useState<TypedQuery>();

  // Any other change of the values, such as a selected unit or a reset, ends the suggestions.
  useEffect(
    () =>
      subscribe({
        callback({ name, values }) {
          const isQueryField = name === 'plate' || name === 'visitorName';
          setQuery(isQueryField ? { fieldName: name, text: values[name] } : undefined);
        },
        formState: { values: true },
      }),
    [subscribe],
  );

  const entries = useMemo(
    () =>
      query && foldText(query.text).length >= MIN_QUERY_LENGTH
        ? filterBySearchQuery(recentVisitors, query.text).slice(0, MAX_SUGGESTION_COUNT)
        : [],
    [query, recentVisitors],
  );

  function applySuggestion(entry: AccessEvent): void {
    const { companions = 0, plate = '', unitId = '', visitorName } = entry;
    reset({ ...getValues(), companions: String(companions), plate, unitId, visitorName });
    Keyboard.dismiss();
  }

  return { applySuggestion, entries, fieldName: query?.fieldName };
}

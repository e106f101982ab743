import { useEffect, useState } from 'react';

import type { StackRoutes } from '@/navigation/routes';

import { useRuntime } from '@/hooks/app';
import { selectPass } from '@/store';
import { matchesSearchQuery } from '@domain';

import type { ManualEntryValues } from './manualEntryValues';
import type { ManualEntryForm } from './useManualEntryForm';

type Prefill = Pick<ManualEntryValues, 'passId' | 'plate' | 'unitId' | 'visitorName'>;

interface VisitorPrefill {
  /** The visitor of the route, while the form contains the draft of another visitor. */
  conflictingName?: string;
  keepEntry(): void;
  replaceEntry(): void;
}

/** Fills in the visitor that the route names. Another visitor's entry is replaced only on request. */
export function useVisitorPrefill(
  { clearForm, form: { getValues, reset } }: ManualEntryForm,
  params: StackRoutes['ManualEntry'],
): VisitorPrefill {
  const { store } = useRuntime();
  const [conflictingPrefill, setConflictingPrefill] = useState<Prefill>();

  useEffect(() => {
    const pass = selectPass(store.getState(), params?.passId ?? '');
    const { unitId = '', visitorName = '' } = pass ?? params ?? {};
    if (visitorName === '') {
      return;
    }
    const prefill = { passId: pass?.id ?? '', plate: pass?.lastPlate ?? '', unitId, visitorName };
    const values = getValues();
    if (matchesSearchQuery({ unitLabel: '', visitorName }, values.visitorName)) {
      reset({ ...values, ...prefill, plate: values.plate || prefill.plate });
    } else {
      setConflictingPrefill(prefill);
    }
  }, [getValues, params, reset, store]);

  return {
    conflictingName: conflictingPrefill?.visitorName,
    keepEntry: () => setConflictingPrefill(undefined),
    replaceEntry() {
      clearForm(conflictingPrefill);
      setConflictingPrefill(undefined);
    },
  };
}

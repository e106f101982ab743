import type { Control } from 'react-hook-form';

import { useCallback, useEffect, useRef, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';

import type { IncidentValues } from '@/components/organisms/incidents';
import type { IncidentReport } from '@/sync/incidents/reportIncident';
import type { Coordinates } from '@domain';

import { useFloatingMessage } from '@/components';
import { EMPTY_INCIDENT_VALUES } from '@/components/organisms/incidents';
import { useRuntime } from '@/hooks/app';
import { selectIsOffline } from '@/store';
import { reportIncident } from '@/sync/incidents/reportIncident';
import { normalizeLine } from '@/utils';

import type { GpsPosition } from './useGpsPosition';

import { useGpsPosition } from './useGpsPosition';
import { useIncidentDraft } from './useIncidentDraft';

interface IncidentForm {
  control: Control<IncidentValues>;
  discardForm: () => void;
  gps: GpsPosition;
  hasErrors: boolean;
  hasStorageFailed: boolean;
  isDraftRestored: boolean;
  submitForm: () => Promise<void>;
}

function createReport(values: IncidentValues): IncidentReport {
  const { category, coordinates, description, locationText, photoKeys, severity, title } = values;
  if (!category || !severity) {
    throw new Error(`category and severity must be set, received ${category} and ${severity}`);
  }
  return {
    ...coordinates,
    category,
    description: description.trim(),
    id: createUuid(),
    locationText: normalizeLine(locationText) || undefined,
    photoKeys: [...photoKeys],
    severity,
    title: normalizeLine(title),
  };
}

/** `onFinished` runs once, when the incident is on disk or the draft is discarded. */
export function useIncidentForm(onFinished: () => void): IncidentForm {
  const { t } = useTranslation('incidents');
  const runtime = useRuntime();
  const showMessage = useFloatingMessage();
  const draft = useIncidentDraft();
  const [restoredValues] = useState(draft.readDraft);
  const [hasStorageFailed, setHasStorageFailed] = useState(false);
  // The screen outlives a save by its exit animation. A press or a GPS fix in that time must not
  // report the incident again or recreate its draft.
  const isEditableRef = useRef(true);
  const { control, formState, getValues, handleSubmit, setValue, subscribe } =
    useForm<IncidentValues>({ defaultValues: restoredValues ?? EMPTY_INCIDENT_VALUES });
  const gps = useGpsPosition({
    hasInitialPosition: Boolean(restoredValues?.coordinates),
    onLocated: useCallback((value: Coordinates) => setValue('coordinates', value), [setValue]),
  });

  useEffect(
    () =>
      subscribe({
        callback: ({ values }) => isEditableRef.current && draft.saveValues(values),
        formState: { values: true },
      }),
    [draft, subscribe],
  );

  async function saveIncident(values: IncidentValues): Promise<void> {
    if (!isEditableRef.current) {
      return;
    }
    const report = createReport(values);
    isEditableRef.current = false;
    setHasStorageFailed(false);
    // Removed first, so that one write replaces the draft with the outbox item.
    draft.clearDraft();
    try {
      await reportIncident(runtime, report);
    } catch {
      isEditableRef.current = true;
      draft.saveValues(getValues());
      setHasStorageFailed(true);
      return;
    }
    const isOffline = selectIsOffline(runtime.store.getState());
    const description = isOffline ? t('form.savedOffline') : report.title;
    showMessage({ description, title: t('form.saved'), tone: 'success' });
    onFinished();
  }

  return {
    control,
    discardForm() {
      if (isEditableRef.current) {
        isEditableRef.current = false;
        draft.discardDraft();
        showMessage({ title: t('draft.discarded'), tone: 'info' });
        onFinished();
      }
    },
    gps,
    hasErrors: Object.keys(formState.errors).length > 0,
    hasStorageFailed,
    isDraftRestored: restoredValues !== undefined,
    submitForm: () => handleSubmit(saveIncident)(),
  };
}

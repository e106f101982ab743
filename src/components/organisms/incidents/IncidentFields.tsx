import type { ReactElement, ReactNode } from 'react';
import type { Control } from 'react-hook-form';

import MapPin from 'lucide-react-native/icons/map-pin';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ChoiceChips, FormTextField } from '@/components';
import { normalizeLine } from '@/utils';
import {
  INCIDENT_CATEGORIES,
  INCIDENT_SEVERITIES,
  MAX_DESCRIPTION_LENGTH,
  MAX_NAME_LENGTH,
} from '@domain';

import type { IncidentValues } from './incidentValues';

import { CATEGORY_ICONS, SEVERITY_STYLES } from './incidentStyles';

interface IncidentFieldsProps {
  control: Control<IncidentValues>;
  gpsStatus: ReactNode;
  photoField: ReactNode;
}

export function IncidentFields({
  control,
  gpsStatus,
  photoField,
}: IncidentFieldsProps): ReactElement {
  const { t } = useTranslation(['incidents', 'common']);

  function validateLength(text: string, max: number): string | true {
    return text.length <= max || t('common:fields.tooLong', { max });
  }

  function validateTitle(text: string): string | true {
    const title = normalizeLine(text);
    return title ? validateLength(title, MAX_NAME_LENGTH) : t('form.titleRequired');
  }

  return (
    <>
      <FormTextField
        control={control}
        label={t('form.title')}
        name="title"
        placeholder={t('form.titlePlaceholder')}
        returnKeyType="done"
        rules={{ validate: validateTitle }}
      />
      <Controller
        control={control}
        name="category"
        render={({ field, fieldState }) => (
          <ChoiceChips
            error={fieldState.error?.message}
            label={t('form.category')}
            onChange={field.onChange}
            options={INCIDENT_CATEGORIES.map((value) => ({
              icon: CATEGORY_ICONS[value],
              label: t(`common:incidentCategories.${value}`),
              value,
            }))}
            value={field.value ?? undefined}
          />
        )}
        rules={{ required: t('form.categoryRequired') }}
      />
      <Controller
        control={control}
        name="severity"
        render={({ field, fieldState }) => (
          <ChoiceChips
            error={fieldState.error?.message}
            hint={t('form.highSeverityHint')}
            label={t('form.severity')}
            onChange={field.onChange}
            options={INCIDENT_SEVERITIES.map((value) => ({
              icon: SEVERITY_STYLES[value].icon,
              label: t(`common:incidentSeverities.${value}`),
              value,
            }))}
            value={field.value ?? undefined}
          />
        )}
        rules={{ required: t('form.severityRequired') }}
      />
      <FormTextField
        control={control}
        isOptional
        label={t('form.description')}
        multiline
        name="description"
        placeholder={t('form.descriptionPlaceholder')}
        rules={{ validate: (text) => validateLength(text.trim(), MAX_DESCRIPTION_LENGTH) }}
      />
      {photoField}
      <FormTextField
        control={control}
        icon={MapPin}
        isOptional
        label={t('location.label')}
        name="locationText"
        placeholder={t('location.placeholder')}
        returnKeyType="done"
        rules={{ validate: (text) => validateLength(normalizeLine(text), MAX_NAME_LENGTH) }}
      />
      {gpsStatus}
    </>
  );
}

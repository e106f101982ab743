import type { ReactElement } from 'react';

import { useTranslation } from 'react-i18next';

import type { IncidentStatus } from '@domain';

import { Chip, ChipRow } from '@/components';
import { INCIDENT_STATUSES } from '@domain';

interface IncidentFilterChipsProps {
  onChange: (status: IncidentStatus | null) => void;
  /** Null selects every status. */
  value: IncidentStatus | null;
}

export function IncidentFilterChips({ onChange, value }: IncidentFilterChipsProps): ReactElement {
  const { t } = useTranslation(['incidents', 'common']);
  return (
    <ChipRow>
      {[null, ...INCIDENT_STATUSES].map((status) => (
        <Chip
          isSelected={status === value}
          key={status ?? 'all'}
          label={status ? t(`common:incidentStatuses.${status}`) : t('list.all')}
          onPress={() => onChange(status)}
          role="radio"
        />
      ))}
    </ChipRow>
  );
}

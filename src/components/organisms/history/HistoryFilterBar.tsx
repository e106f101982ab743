import type { ComponentType, ReactElement } from 'react';

import { useTranslation } from 'react-i18next';

import type { DatePickerProps } from '@/device/types';
import type { HistoryFilters } from '@/utils/historyFilters';

import { ChipRow } from '@/components';
import { MOVEMENTS, PASS_TYPES } from '@domain';

import { DateFilterChip } from './DateFilterChip';
import { FilterChip } from './FilterChip';

interface HistoryFilterBarProps {
  DatePicker: ComponentType<DatePickerProps>;
  filters: HistoryFilters;
  formatDate: (date: string) => string;
  onChange: (changes: Partial<HistoryFilters>) => void;
  todayDate: string;
}

export function HistoryFilterBar({
  DatePicker,
  filters: { dates, movement, passType },
  formatDate,
  onChange,
  todayDate,
}: HistoryFilterBarProps): ReactElement {
  const { t } = useTranslation(['history', 'common']);

  return (
    <ChipRow>
      <DateFilterChip
        DatePicker={DatePicker}
        dates={dates}
        formatDate={formatDate}
        onChange={(value) => onChange({ dates: value })}
        todayDate={todayDate}
      />
      <FilterChip
        anyLabel={t('filters.anyMovement')}
        onChange={(value) => onChange({ movement: value })}
        options={MOVEMENTS.map((value) => ({ label: t(`common:movements.${value}`), value }))}
        title={t('filters.movement')}
        value={movement}
      />
      <FilterChip
        anyLabel={t('filters.anyPassType')}
        onChange={(value) => onChange({ passType: value })}
        options={PASS_TYPES.map((value) => ({ label: t(`common:passTypes.${value}`), value }))}
        title={t('filters.passType')}
        value={passType}
      />
    </ChipRow>
  );
}

import type { ComponentType, ReactElement } from 'react';

import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { DatePickerProps } from '@/device/types';
import type { DatePreset, DateRange, HistoryFilters } from '@/utils/historyFilters';

import { ChipRow } from '@/components';
import { DATE_PRESETS, getDateRange } from '@/utils/historyFilters';
import { MOVEMENTS, PASS_TYPES } from '@domain';

import { DateRangeSheet } from './DateRangeSheet';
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
  const [isRangeSheetOpen, setIsRangeSheetOpen] = useState(false);
  const isCustomRange = typeof dates === 'object';

  function formatRange({ fromDate, toDate }: DateRange): string {
    return fromDate === toDate
      ? formatDate(fromDate)
      : `${formatDate(fromDate)} – ${formatDate(toDate)}`;
  }

  function applyRange(range: DateRange): void {
    setIsRangeSheetOpen(false);
    onChange({ dates: range });
  }

  return (
    <>
      <ChipRow>
        <FilterChip<'custom' | DatePreset>
          anyLabel={t('datePresets.any')}
          onChange={(value) =>
            value === 'custom' ? setIsRangeSheetOpen(true) : onChange({ dates: value })
          }
          options={[
            ...DATE_PRESETS.map((value) => ({ label: t(`datePresets.${value}`), value })),
            { label: t('customRange.title'), value: 'custom' },
          ]}
          title={t('filters.date')}
          value={isCustomRange ? 'custom' : dates}
          valueLabel={isCustomRange ? formatRange(dates) : undefined}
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
      {isRangeSheetOpen && (
        <DateRangeSheet
          DatePicker={DatePicker}
          initialRange={getDateRange(dates ?? 'last7Days', todayDate)}
          maxDate={todayDate}
          onApply={applyRange}
          onClose={() => setIsRangeSheetOpen(false)}
        />
      )}
    </>
  );
}

import type { ComponentType, ReactElement } from 'react';

import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { DatePickerProps } from '@/device/types';
import type { DateRange, HistoryFilters } from '@/utils/historyFilters';

import { BottomSheet, Button, Chip, OptionList } from '@/components';
import { DATE_PRESETS, getDateRange } from '@/utils/historyFilters';

import { DateRangeFields } from './DateRangeFields';

interface DateFilterChipProps {
  DatePicker: ComponentType<DatePickerProps>;
  dates: HistoryFilters['dates'];
  formatDate: (date: string) => string;
  onChange: (dates: HistoryFilters['dates']) => void;
  todayDate: string;
}

const DATE_OPTIONS = ['any', ...DATE_PRESETS, 'custom'] as const;

/** Its sheet lists the presets, and shows the date fields in their place for a custom range. */
export function DateFilterChip({
  DatePicker,
  dates,
  formatDate,
  onChange,
  todayDate,
}: DateFilterChipProps): ReactElement {
  const { t } = useTranslation('history');
  const [isOpen, setIsOpen] = useState(false);
  const [editedRange, setEditedRange] = useState<DateRange>();

  function getChipLabel(): string {
    if (typeof dates !== 'object') {
      return dates ? t(`datePresets.${dates}`) : t('filters.date');
    }
    const { fromDate, toDate } = dates;
    return fromDate === toDate
      ? formatDate(fromDate)
      : `${formatDate(fromDate)} – ${formatDate(toDate)}`;
  }

  function closeSheet(): void {
    setIsOpen(false);
    setEditedRange(undefined);
  }

  function applyDates(nextDates: HistoryFilters['dates']): void {
    closeSheet();
    onChange(nextDates);
  }

  function selectOption(option: (typeof DATE_OPTIONS)[number]): void {
    if (option === 'custom') {
      setEditedRange(getDateRange(dates ?? 'last7Days', todayDate));
    } else {
      applyDates(option === 'any' ? undefined : option);
    }
  }

  return (
    <>
      <Chip
        isDropdown
        isSelected={dates !== undefined}
        label={getChipLabel()}
        onPress={() => setIsOpen(true)}
      />
      <BottomSheet
        footer={
          editedRange && (
            <Button label={t('customRange.apply')} onPress={() => applyDates(editedRange)} />
          )
        }
        isVisible={isOpen}
        onClose={closeSheet}
        title={t(editedRange ? 'customRange.title' : 'filters.date')}
      >
        {editedRange ? (
          <DateRangeFields
            DatePicker={DatePicker}
            maxDate={todayDate}
            onChange={setEditedRange}
            range={editedRange}
          />
        ) : (
          <OptionList
            onSelect={selectOption}
            options={DATE_OPTIONS.map((value) => ({
              label: t(value === 'custom' ? 'customRange.title' : `datePresets.${value}`),
              value,
            }))}
            value={typeof dates === 'object' ? 'custom' : (dates ?? 'any')}
          />
        )}
      </BottomSheet>
    </>
  );
}
